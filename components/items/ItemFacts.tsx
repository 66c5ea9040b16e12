import { View } from 'react-native';
import { useWording } from '../../context/wording';
import { type Day, daysBetween } from '../../rules/day';
import type { Item } from '../../rules/item';
import { roughSpan } from '../../rules/urgency';
import { Fact } from '../base/Fact';
import { layout } from '../base/layout';
import { Panel } from '../base/Panel';
import { Pill } from '../base/Pill';
import { Text } from '../base/Text';

export function ItemFacts({ item, today }: { item: Item; today: Day }) {
  const { t, format } = useWording();
  const daysLeft = daysBetween(today, item.dueDate);
  const isRoundedAbove = item.status === 'active' && roughSpan(Math.abs(daysLeft)).unit !== 'days';
  return (
    <Panel style={layout.stack}>
      <Fact label={t('editor.dueDate')} value={format.day(item.dueDate)} />
      {isRoundedAbove && (
        <Fact label={t(daysLeft < 0 ? 'detail.daysOver' : 'detail.daysLeft')} value={Math.abs(daysLeft)} />
      )}
      <Fact label={t('editor.repeats')} value={format.period(item)} />
      {item.cost !== null && <Fact label={t('editor.cost')} value={format.money(item.cost, item.currency)} />}
      {item.autoRenew && (
        <View style={layout.wrap}>
          <Pill label={t('editor.autoRenew')} tone="green" />
        </View>
      )}
      {item.notes !== '' && (
        <View>
          <Text ink="quiet">{t('editor.notes')}</Text>
          <Text selectable>{item.notes}</Text>
        </View>
      )}
    </Panel>
  );
}
