import { useCallback } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useDayFormat } from '../../hooks/useDayFormat';
import { useLoaded } from '../../hooks/useLoaded';
import type { Item } from '../../rules/item';
import { FirstFew } from '../base/FirstFew';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { Panel } from '../base/Panel';
import { Text } from '../base/Text';
import { HistoryWarning } from './HistoryWarning';

export function RenewalHistory({ item }: { item: Item }) {
  const { t, format } = useWording();
  const { store } = useServices();
  const formatDayOf = useDayFormat();
  const {
    value: events,
    error,
    retry,
  } = useLoaded(
    useCallback(() => store.renewalsOf(item.id), [store, item.id]),
    item,
  );

  if (error) return <HistoryWarning onRetry={retry} />;
  return (
    <Panel title={t('detail.history')} style={layout.stack}>
      {events?.length === 0 && <Note>{t('detail.noHistory')}</Note>}
      <FirstFew of={events ?? []}>
        {({ id, previousDue, newDue, cost, currency, at }) => (
          <View key={id}>
            <Text>{t('detail.moved', { from: format.day(previousDue), to: format.day(newDue) })}</Text>
            <View style={layout.spread}>
              <Note>{t('detail.recordedOn', { date: formatDayOf(Date.parse(at)) })}</Note>
              {cost !== null && <Text variant="label">{format.money(cost, currency)}</Text>}
            </View>
          </View>
        )}
      </FirstFew>
    </Panel>
  );
}
