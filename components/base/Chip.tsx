import { StyleSheet, View } from 'react-native';
import type { Glyph } from '../../constants/glyphs';
import { radius, space, TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, the chip is one of a set of choices; left out, it is a button. */
  chosen?: boolean;
  caption?: string;
  glyph?: Glyph;
  endGlyph?: Glyph;
  spokenAs?: string;
  resting?: boolean;
}

export function Chip({ label, onPress, chosen, caption, glyph, endGlyph, spokenAs, resting }: Props) {
  const palette = usePalette();
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      resting={resting}
      aria-label={spokenAs}
      onPress={onPress}
      style={[
        layout.row,
        styles.chip,
        {
          backgroundColor: chosen ? palette.sky : palette.panel,
          borderColor: chosen ? palette.strong : palette.edge,
        },
      ]}
    >
      {glyph && <Icon glyph={glyph} size={18} />}
      <View style={layout.shrink}>
        <Text variant="label">{label}</Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
      {endGlyph && <Icon glyph={endGlyph} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE + space.s,
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.hero + space.xs,
    borderWidth: 1,
  },
});
