import { StyleSheet, View } from 'react-native';
import type { Glyph } from '../../constants/glyphs';
import type { Tone } from '../../constants/palette';
import { radius, space } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { Disc } from './Disc';
import { layout } from './layout';
import { Note } from './Note';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  caption?: string;
  glyph: Glyph;
  tone?: Tone;
  chosen: boolean;
  onPress: () => void;
}

export function Tile({ label, caption, glyph, tone = 'warranty', chosen, onPress }: Props) {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[
        layout.row,
        styles.tile,
        {
          backgroundColor: chosen ? palette.chosen : palette.page,
          borderColor: chosen ? palette.tones[tone].ink : palette.page,
        },
      ]}
    >
      <Disc glyph={glyph} tone={tone} size={36} />
      <View style={layout.shrink}>
        <Text variant="label">{label}</Text>
        {caption !== undefined && <Note>{caption}</Note>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: 6,
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
  },
});
