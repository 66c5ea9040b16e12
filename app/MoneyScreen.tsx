import { memo, useCallback } from 'react';
import { Page } from '../components/base/Page';
import { TabScreen } from '../components/base/TabScreen';
import { HistoryWarning } from '../components/items/HistoryWarning';
import { ItemCounts } from '../components/money/ItemCounts';
import { SpendingCards } from '../components/money/SpendingCards';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import { useFocusedItems } from '../hooks/useFocusedItems';
import { useLoaded } from '../hooks/useLoaded';
import { useToday } from '../hooks/useToday';
import { monthOf } from '../rules/day';
import type { Item } from '../rules/item';

const MoneyPage = memo(function MoneyPage({ items }: { items: readonly Item[] }) {
  const { t } = useWording();
  const { money } = useServices();
  const thisMonth = monthOf(useToday());
  const load = useCallback(() => money.recordsFrom(thisMonth), [money, thisMonth]);
  const { value: records, error, retry } = useLoaded(load, items);

  return (
    <TabScreen title={t('tabs.Money')}>
      <Page>
        {error !== undefined && <HistoryWarning onRetry={retry} />}
        {records && <SpendingCards {...records} thisMonth={thisMonth} />}
        {records && items.length > 0 && <ItemCounts items={items} />}
      </Page>
    </TabScreen>
  );
});

export function MoneyScreen() {
  return <MoneyPage items={useFocusedItems()} />;
}
