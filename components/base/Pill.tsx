import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/palette';
import { radius, space } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.pill, { backgroundColor: usePalette().tones[tone].tint }]}>
      <Text variant="label" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.full },
});
