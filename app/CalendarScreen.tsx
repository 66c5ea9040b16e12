import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AddButton } from '../components/base/AddButton';
import { Chip } from '../components/base/Chip';
import { Note } from '../components/base/Note';
import { Panel } from '../components/base/Panel';
import { TabScreen } from '../components/base/TabScreen';
import { MonthCalendar } from '../components/dates/MonthCalendar';
import { GroupHeading, ItemList } from '../components/items/ItemList';
import { space } from '../constants/theme';
import { useWording } from '../context/wording';
import { useFocusedItems } from '../hooks/useFocusedItems';
import { useOpenItem } from '../hooks/useOpenItem';
import { useToday } from '../hooks/useToday';
import { dueDaysIn } from '../rules/calendar';
import { type Day, firstDayOf, type Month, monthOf } from '../rules/day';
import type { Item } from '../rules/item';

const DueCalendar = memo(function DueCalendar({ items }: { items: readonly Item[] }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const openItem = useOpenItem();
  const today = useToday();
  const [view, setView] = useState<{ month?: Month; day?: Day }>({});
  const { month = monthOf(today) } = view;
  const dueDays = useMemo(() => dueDaysIn(items, month), [items, month]);
  const chosen =
    view.day ?? (month === monthOf(today) ? today : ([...dueDays.keys()].sort()[0] ?? firstDayOf(month)));
  const rows = dueDays.get(chosen)?.items ?? [];

  return (
    <TabScreen
      title={t('tabs.Calendar')}
      action={<Chip glyph="today" label={t('span.today')} onPress={() => setView({})} />}
    >
      <ItemList
        rows={rows}
        pickedBy={chosen}
        rowsInSight={4}
        onOpen={openItem}
        header={
          <>
            <Panel style={styles.month}>
              <MonthCalendar
                month={month}
                today={today}
                chosen={chosen}
                dueDays={dueDays}
                onMonthChange={(next) => setView({ month: next })}
                onChoose={(day) => setView({ month, day })}
              />
            </Panel>
            <GroupHeading label={format.longDay(chosen)} count={rows.length} />
          </>
        }
        empty={<Note>{t('calendar.nothingDue')}</Note>}
      />
      <AddButton onPress={() => navigation.navigate('Editor', { dueDate: chosen })} />
    </TabScreen>
  );
});

export function CalendarScreen() {
  return <DueCalendar items={useFocusedItems()} />;
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: space.xs, paddingTop: 0, paddingBottom: space.xs },
});
