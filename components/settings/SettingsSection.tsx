import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../base/layout';
import { Text } from '../base/Text';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={layout.stack}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {children}
    </View>
  );
}
