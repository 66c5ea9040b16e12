import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Glyph } from '../../constants/glyphs';
import type { Tone } from '../../constants/palette';
import { Disc } from './Disc';
import { layout } from './layout';
import { Note } from './Note';
import { Text } from './Text';

export interface PointProps {
  glyph: Glyph;
  tone?: Tone;
  label: string;
  detail?: string;
  end?: ReactNode;
}

/** A disc beside a label and a line of detail. */
export function Point({ glyph, tone = 'warranty', label, detail, end }: PointProps) {
  return (
    <View style={[layout.row, { gap: 12 }]}>
      <Disc glyph={glyph} tone={tone} />
      <View style={layout.fill}>
        <Text variant="emphasis" ink={tone === 'red' ? 'red' : 'strong'}>
          {label}
        </Text>
        {detail !== undefined && <Note>{detail}</Note>}
      </View>
      {end}
    </View>
  );
}
