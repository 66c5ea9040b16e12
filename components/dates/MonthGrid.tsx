import { View } from 'react-native';
// The package's root would also bundle its agenda, timeline and list views.
import Calendar from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars/src/types';
import { requiredContext } from '../../context/requiredContext';
import { useWording } from '../../context/wording';
import type { DueDay } from '../../rules/calendar';
import { addDays, type Day, firstDayOf, type Month } from '../../rules/day';
import { layout } from '../base/layout';
import { Text } from '../base/Text';
import { DayTile } from './DayTile';

export interface GridProps {
  month: Month;
  today: Day;
  chosen: Day | null;
  dueDays?: ReadonlyMap<Day, DueDay>;
  onChoose: (day: Day) => void;
}

const A_SUNDAY = '2023-01-01';
const WEEK = Array.from({ length: 7 }, (_, index) => addDays(A_SUNDAY, index));
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1.5 };
const FLUSH = { paddingLeft: 0, paddingRight: 0 };

// The library decides for itself when a day needs drawing again, so tiles read their state from context.
const [GridContext, useGrid] = requiredContext<GridProps>('MonthGrid');

function GridDay({ date }: { date?: DateData }) {
  const { today, chosen, dueDays, onChoose } = useGrid();
  if (!date) return null;
  const day = date.dateString;
  return (
    <DayTile
      day={day}
      isToday={day === today}
      isChosen={day === chosen}
      categories={dueDays?.get(day)?.categories ?? []}
      onPress={onChoose}
    />
  );
}

function Weekdays() {
  const { format } = useWording();
  return (
    <View aria-hidden style={[layout.row, { gap: 0 }]}>
      {WEEK.map((day) => (
        <Text key={day} variant="column" ink="quiet" centred style={layout.fill}>
          {format.weekday(day)}
        </Text>
      ))}
    </View>
  );
}

export function MonthGrid(props: GridProps) {
  return (
    <GridContext value={props}>
      {/* Keyed by month, because the library would announce a change of month in English. */}
      <Calendar
        key={props.month}
        current={firstDayOf(props.month)}
        hideExtraDays
        customHeader={Weekdays}
        dayComponent={GridDay}
        theme={THEME}
        style={FLUSH}
      />
    </GridContext>
  );
}
