import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';

/** Keeps screen readers out of content while something else is drawn over it. */
export function Covered({ when, children }: { when: boolean; children: ReactNode }) {
  return (
    <View style={layout.fill} collapsable={false} aria-hidden={when}>
      {children}
    </View>
  );
}
