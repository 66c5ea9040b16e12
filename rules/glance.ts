import type { Day } from './day';
import { bySoonest, type Item } from './item';
import { rollForward } from './renewal';

const ROWS = 3;

/**
 * The three soonest items due on `day` or later, with the most recently overdue filling spare rows.
 * `items` must be soonest first.
 */
export function glanceAt(items: readonly Item[], day: Day): { rows: Item[]; overdueCount: number } {
  const coming: Item[] = [];
  const overdue: Item[] = [];
  let notYetDue = 0;
  for (const stored of items) {
    if (stored.status !== 'active') continue;
    if (stored.dueDate >= day && ++notYetDue > ROWS) break;
    const { item } = rollForward(stored, day);
    (item.dueDate < day ? overdue : coming).push(item);
  }
  return {
    rows: [...coming.sort(bySoonest), ...overdue.reverse()].slice(0, ROWS),
    overdueCount: overdue.length,
  };
}
