import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { AddButton } from '../components/base/AddButton';
import { Explainer } from '../components/base/Explainer';
import { layout } from '../components/base/layout';
import { Page } from '../components/base/Page';
import { TabScreen } from '../components/base/TabScreen';
import { CalendarAndBell } from '../components/drawings/CalendarAndBell';
import { BackupNudge } from '../components/files/BackupNudge';
import { ItemFilters } from '../components/items/ItemFilters';
import { NextUpHero } from '../components/items/ItemHero';
import { ItemList } from '../components/items/ItemList';
import { AwayNote } from '../components/reminders/AwayNote';
import { ReminderWarning } from '../components/reminders/ReminderWarning';
import { useWording } from '../context/wording';
import { useItems } from '../hooks/useHousehold';
import { useItemFilter } from '../hooks/useItemFilter';
import { useOpenItem } from '../hooks/useOpenItem';
import { useToday } from '../hooks/useToday';
import type { Item } from '../rules/item';
import { isFiltering, listItems, NO_FILTER } from '../rules/itemList';

function HomeList({ items, onAdd }: { items: readonly Item[]; onAdd: () => void }) {
  const { t } = useWording();
  const today = useToday();
  const openItem = useOpenItem();
  const [filter, setFilter] = useItemFilter(items);
  const rows = useMemo(() => listItems(items, filter, today), [items, filter, today]);
  const isFiltered = isFiltering(filter);
  const next = !isFiltered && items.find(({ status, dueDate }) => status === 'active' && dueDate >= today);
  const showAll = () => setFilter(NO_FILTER);

  return (
    <>
      <ItemList
        rows={rows}
        pickedBy={filter}
        rowsInSight={8}
        onOpen={openItem}
        header={
          <View style={layout.stack}>
            <ReminderWarning />
            {!isFiltered && <AwayNote onOpen={openItem} />}
            {!isFiltered && <BackupNudge />}
            {next && <NextUpHero item={next} today={today} onOpen={openItem} />}
            <ItemFilters filter={filter} onChange={setFilter} />
          </View>
        }
        empty={
          isFiltered ? (
            <Explainer
              title={t('home.noMatchTitle')}
              text={t('home.noMatchText')}
              link={{ label: t('home.showAll'), onPress: showAll }}
            />
          ) : (
            <Explainer title={t('home.noneActiveTitle')} text={t('home.noneActiveText')} />
          )
        }
      />
      <AddButton onPress={onAdd} />
    </>
  );
}

export function HomeScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const items = useItems();
  const add = () => navigation.navigate('Editor');
  return (
    <TabScreen title={t('common.appName')}>
      {items.length > 0 ? (
        <HomeList items={items} onAdd={add} />
      ) : (
        <Page>
          <ReminderWarning />
          <Explainer
            drawing={<CalendarAndBell />}
            title={t('home.emptyTitle')}
            text={t('home.emptyText')}
            button={{ glyph: 'add', label: t('common.add'), onPress: add }}
          />
        </Page>
      )}
    </TabScreen>
  );
}
