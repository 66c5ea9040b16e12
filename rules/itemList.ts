import { type Day, daysBetween } from './day';
import { westernDigits } from './digits';
import type { Category, Item, Status } from './item';
import { type DueGroup, dueGroupOf } from './urgency';

export interface ItemFilter {
  query: string;
  category: Category | null;
  status: Status;
}

export interface Heading {
  id: DueGroup | Exclude<Status, 'active'>;
  count: number;
}

export const NO_FILTER: ItemFilter = { query: '', category: null, status: 'active' };

export const isFiltering = ({ query, category, status }: ItemFilter): boolean =>
  query.trim() !== '' || category !== null || status !== 'active';

const comparable = (text: string): string => westernDigits(text.normalize('NFC').toLowerCase());
const searchTexts = new WeakMap<Item, string>();

function mentions(item: Item, words: string[]): boolean {
  const text = searchTexts.get(item) ?? comparable(`${item.title}\n${item.notes}`);
  searchTexts.set(item, text);
  return words.every((word) => text.includes(word));
}

/** The matching items, each group led by its heading. `items` must be soonest first. */
export function listItems(items: readonly Item[], filter: ItemFilter, today: Day): (Heading | Item)[] {
  const words = comparable(filter.query).split(/\s+/).filter(Boolean);
  const rows: (Heading | Item)[] = [];
  let heading: Heading | undefined;
  for (const item of items) {
    if (item.status !== filter.status || (filter.category && item.category !== filter.category)) continue;
    if (words.length > 0 && !mentions(item, words)) continue;
    const group = item.status === 'active' ? dueGroupOf(daysBetween(today, item.dueDate)) : item.status;
    if (heading?.id !== group) {
      heading = { id: group, count: 0 };
      rows.push(heading);
    }
    heading.count++;
    rows.push(item);
  }
  return rows;
}
