import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useTask } from '../../hooks/useTask';
import type { Item } from '../../rules/item';
import { Icon } from '../base/Icon';
import { layout } from '../base/layout';
import { Link } from '../base/Link';
import { Text } from '../base/Text';

export function UndoBar({ renewed }: { renewed: Item }) {
  const { t, format } = useWording();
  const { items } = useServices();
  const { run } = useTask();
  return (
    <View style={layout.spread}>
      <View style={[layout.row, layout.shrink]}>
        <Icon glyph="check-circle" ink="green" />
        <Text variant="label" role="status" aria-live="polite" style={layout.shrink}>
          {renewed.status === 'done'
            ? t('detail.markedDone')
            : t('detail.renewedUntil', { date: format.day(renewed.dueDate) })}
        </Text>
      </View>
      <Link label={t('detail.undo')} onPress={() => run(items.undoRenewal)} />
    </View>
  );
}
