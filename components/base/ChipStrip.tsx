import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useGutter } from '../../hooks/useGutter';
import { layout } from './layout';

/** A line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipStrip({ children }: { children: ReactNode }) {
  const gutter = useGutter();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { marginHorizontal: -gutter }]}
      contentContainerStyle={[layout.row, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
});
