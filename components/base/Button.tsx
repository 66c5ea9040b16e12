import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Glyph } from '../../constants/glyphs';
import type { Ink, Palette } from '../../constants/palette';
import { radius, space, TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Kind = 'filled' | 'outlined' | 'gold' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: Kind;
  glyph?: Glyph;
  pill?: boolean;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  resting?: boolean;
  style?: StyleProp<ViewStyle>;
}

const looks = (palette: Palette): Record<Kind, { fill: string; border?: string; ink: Ink }> => ({
  filled: { fill: palette.action, ink: 'onAction' },
  outlined: { fill: palette.panel, border: palette.action, ink: 'action' },
  gold: { fill: palette.gold, ink: 'onGold' },
  danger: { fill: palette.tones.red.tint, ink: 'red' },
});

export function Button({
  label,
  onPress,
  kind = 'filled',
  glyph,
  pill,
  small,
  busy,
  disabled,
  resting,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const { fill, border = fill, ink } = looks(palette)[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      resting={resting}
      aria-busy={busy}
      style={[
        layout.row,
        styles.button,
        small && styles.small,
        pill && styles.pill,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={kind === 'filled' ? palette.onAction : palette.action} />
      ) : (
        glyph && <Icon glyph={glyph} ink={ink} size={small ? 20 : 24} />
      )}
      <Text variant={small ? 'emphasis' : 'button'} ink={ink} centred style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: 56,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  small: { minHeight: TOUCH_SIZE },
  pill: { borderRadius: radius.full },
});
