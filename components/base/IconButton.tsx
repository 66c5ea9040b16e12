import { StyleSheet } from 'react-native';
import type { Glyph } from '../../constants/glyphs';
import { radius, TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface Props {
  glyph: Glyph;
  label: string;
  onPress: () => void;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ glyph, label, onPress, filled, disabled }: Props) {
  const { sky } = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[layout.centre, styles.button, filled && { backgroundColor: sky }]}
    >
      <Icon glyph={glyph} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radius.full },
});
