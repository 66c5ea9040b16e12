import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { layout } from './layout';

const CoveredContext = createContext(false);

export const useIsCovered = () => useContext(CoveredContext);

/** Keeps screen readers and keyboards out of content while something else is drawn over it. */
export function Covered({ when, children }: { when: boolean; children: ReactNode }) {
  return (
    <View style={layout.fill} collapsable={false} aria-hidden={when}>
      <CoveredContext value={useIsCovered() || when}>{children}</CoveredContext>
    </View>
  );
}
