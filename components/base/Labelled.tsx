import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

/** A label over a wrapping set of chips or tiles. */
export function Labelled({
  label,
  choices,
  children,
}: {
  label: string;
  choices?: boolean;
  children: ReactNode;
}) {
  return (
    <View style={layout.stack}>
      <Text variant="label">{label}</Text>
      <View role={choices ? 'radiogroup' : 'group'} aria-label={label} style={layout.wrap}>
        {children}
      </View>
    </View>
  );
}
