import { type Day, firstDayOf, lastDayOf, type Month } from './day';
import type { Category, Item } from './item';
import { comingDates } from './recurrence';

export interface DueDay {
  items: Item[];
  categories: Category[];
}

/** The days of a month on which active items fall due, later repeats included. */
export function dueDaysIn(items: readonly Item[], month: Month): Map<Day, DueDay> {
  const [first, last] = [firstDayOf(month), lastDayOf(month)];
  const days = new Map<Day, DueDay>();
  for (const item of items) {
    if (item.status !== 'active') continue;
    for (const day of comingDates(item, first, last)) {
      const due = days.get(day) ?? { items: [], categories: [] };
      days.set(day, due);
      due.items.push(item);
      if (!due.categories.includes(item.category)) due.categories.push(item.category);
    }
  }
  return days;
}
