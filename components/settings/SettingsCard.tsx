import { View } from 'react-native';
import type { Glyph } from '../../constants/glyphs';
import type { Tone } from '../../constants/palette';
import { Disc } from '../base/Disc';
import { Icon } from '../base/Icon';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { useCardStyle } from '../base/Panel';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  label: string;
  detail?: string;
  disabled?: boolean;
  onPress: () => void;
}

export function SettingsCard({ glyph, tone = 'warranty', label, detail, disabled, onPress }: Props) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onPress()}
      style={[useCardStyle(), layout.roomyRow]}
    >
      <Disc glyph={glyph} tone={tone} />
      <View style={layout.fill}>
        <Text variant="emphasis" ink={tone === 'red' ? 'red' : 'strong'}>
          {label}
        </Text>
        {detail !== undefined && <Note>{detail}</Note>}
      </View>
      <Icon glyph="chevron-right" ink="quiet" />
    </Touchable>
  );
}
