import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { Glyph } from '../../constants/glyphs';
import { colourOf, type Ink } from '../../constants/palette';
import { usePalette } from '../../context/palette';

export function Icon({ glyph, ink = 'strong', size = 24 }: { glyph: Glyph; ink?: Ink; size?: number }) {
  return <MaterialIcons aria-hidden name={glyph} size={size} color={colourOf(usePalette(), ink)} />;
}
