import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCooldown } from '../../hooks/useCooldown';
import { useSoleAttempt } from '../../hooks/useTask';
import type { Item } from '../../rules/item';
import { Icon } from '../base/Icon';
import { layout } from '../base/layout';
import { Link } from '../base/Link';
import { Text } from '../base/Text';

export function UndoBar({ renewed }: { renewed: Item }) {
  const { t, format } = useWording();
  const { items } = useServices();
  const run = useSoleAttempt();
  const [resting] = useCooldown({ fromMount: true });
  const outcome =
    renewed.status === 'done'
      ? t('detail.markedDone')
      : t('detail.renewedUntil', { date: format.day(renewed.dueDate) });
  useAnnouncement(outcome);
  return (
    <View style={layout.spread}>
      <View style={[layout.row, layout.shrink]}>
        <Icon glyph="check-circle" ink="green" />
        <Text variant="label" role="status" style={layout.shrink}>
          {outcome}
        </Text>
      </View>
      <Link resting={resting} label={t('detail.undo')} onPress={() => run(items.undoRenewal)} />
    </View>
  );
}
