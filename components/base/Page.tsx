import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useGutter } from '../../hooks/useGutter';
import { layout } from './layout';

/** The scrolling body of a screen. */
export function Page({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.roomy, styles.content, { paddingHorizontal: useGutter() }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.l },
});
