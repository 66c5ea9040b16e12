import { View } from 'react-native';
import type { Glyph } from '../../constants/glyphs';
import type { Tone } from '../../constants/palette';
import { radius } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { Icon } from './Icon';
import { layout } from './layout';

export function Disc({ glyph, tone, size = 44 }: { glyph: Glyph; tone: Tone; size?: number }) {
  const { tint } = usePalette().tones[tone];
  return (
    <View
      style={[layout.centre, { width: size, height: size, borderRadius: radius.full, backgroundColor: tint }]}
    >
      <Icon glyph={glyph} ink={tone} size={Math.max(20, size / 2)} />
    </View>
  );
}
