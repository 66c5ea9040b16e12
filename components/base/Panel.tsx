import type { Ref } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { layout } from './layout';
import { Text } from './Text';

/** The look of a card, for those that are tapped as well as those that are not. */
export function useCardStyle(): StyleProp<ViewStyle> {
  const { panel, hairline } = usePalette();
  return [styles.card, { backgroundColor: panel, borderColor: hairline }];
}

export function Panel({ title, style, children, ...rest }: ViewProps & { title?: string; ref?: Ref<View> }) {
  return (
    <View style={[useCardStyle(), layout.roomy, style]} {...rest}>
      {title !== undefined && (
        <Text role="heading" variant="group">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, borderRadius: radius.card, borderWidth: 1 },
});
