import { Icon } from '../base/Icon';
import { useCardStyle } from '../base/Panel';
import { Point, type PointProps } from '../base/Point';
import { Touchable } from '../base/Touchable';

export function SettingsCard({ onPress, ...point }: PointProps & { onPress: () => void }) {
  return (
    <Touchable
      aria-label={point.label}
      accessibilityHint={point.detail}
      onPress={onPress}
      style={useCardStyle()}
    >
      <Point {...point} end={<Icon glyph="chevron-right" ink="quiet" />} />
    </Touchable>
  );
}
