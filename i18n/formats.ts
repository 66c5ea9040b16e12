import { format } from 'date-fns/format';
import { bn } from 'date-fns/locale/bn';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import type { TFunction } from 'i18next';
import { type Day, firstDayOf, type Month, toDate } from '../rules/day';
import { memoize } from '../rules/memoize';
import type { Period } from '../rules/recurrence';
import type { Language } from '../rules/settings';
import { roughSpan } from '../rules/urgency';
import { dayOfWall, type TimeOfDay, timeOfWall, type WallTime } from '../rules/wallTime';
import { formatMoney, roughAmount } from './money';

const DATE_LOCALES = { en: enUS, hi, bn };

// Hindi and Bengali name the part of the day; their words for AM and PM are bookish.
const DAY_PARTS = [
  [4, 'smallHours'],
  [12, 'morning'],
  [16, 'midday'],
  [18, 'afternoon'],
  [20, 'evening'],
] as const;

export type Formats = ReturnType<typeof createFormats>;

export function createFormats(language: Language, t: TFunction) {
  const locale = DATE_LOCALES[language];
  // Patterns are spelled out, because the locales' own ones print native digits.
  const dayAs = (pattern: string) => memoize((day: Day) => format(toDate(day), pattern, { locale }));
  const monthAs = (pattern: string) => {
    const formatDay = dayAs(pattern);
    return (month: Month) => formatDay(firstDayOf(month));
  };
  // Nobody shortens a month's name in everyday Hindi or Bengali.
  const day = dayAs(language === 'en' ? 'd MMM yyyy' : 'd MMMM yyyy');
  const time = (timeOfDay: TimeOfDay) => {
    const hour = Number(timeOfDay.slice(0, 2));
    const [, part = 'night'] = DAY_PARTS.find(([until]) => hour < until) ?? [];
    return t(`clock.${part}`, { time: `${hour % 12 || 12}${timeOfDay.slice(2)}` });
  };

  return {
    day,
    longDay: dayAs('EEEE, d MMMM yyyy'),
    weekday: dayAs('EEE'),
    month: monthAs('LLLL yyyy'),
    shortMonth: monthAs('LLL'),
    time,
    moment: (wall: WallTime) => `${day(dayOfWall(wall))}, ${time(timeOfWall(wall))}`,
    money: formatMoney,

    roughMoney(amount: number, currency: string): string {
      const { figure, unit } = roughAmount(amount, currency);
      return unit ? t(`amount.${unit}`, { figure }) : figure;
    },

    /** "Today", "3 days", "4 years", "2 days ago". */
    daysLeft(days: number): string {
      if (days === 0) return t('span.today');
      const { unit, count } = roughSpan(Math.abs(days));
      const span = t(`span.${unit}`, { count });
      return days < 0 ? t('span.ago', { span }) : span;
    },

    months: (count: number): string =>
      count % 12 === 0 ? t('span.years', { count: count / 12 }) : t('span.months', { count }),

    offset: (days: number): string =>
      days === 0 ? t('offsets.onTheDay') : t('offsets.before', { count: days }),

    period({ recurrence, recurrenceDays, interval }: Period): string {
      if (recurrence === 'customDays') return t('period.days', { count: recurrenceDays ?? 1 });
      if (recurrence === 'monthly' && interval > 1) return t('period.months', { count: interval });
      if (recurrence === 'yearly' && interval > 1) return t('period.years', { count: interval });
      return t(`recurrence.${recurrence}`);
    },
  };
}
