import type { ItemFields } from '../item';
import type { DateOrder } from '../scan';
import type { Preferences } from '../settings';
import { periodText } from './periodText';
import { type ImportedItem, readRow, type RowFault } from './readRow';
import type { Sheet } from './sheet';

export interface ImportPlan {
  toAdd: ImportedItem[];
  skipped: (RowFault & { row: number })[];
}

type Likeness = (item: ItemFields) => string;
const titleOf: Likeness = ({ title }) => title.normalize('NFC').toLowerCase();
const titleAndDate: Likeness = (item) => `${item.dueDate} ${titleOf(item)}`;
/** Finds a repeating item again after renewals have moved its date on. */
const titleAndPeriod: Likeness = (item) =>
  item.recurrence === 'none' ? titleAndDate(item) : `${periodText(item)} ${item.cost} ${titleOf(item)}`;
const inFull: Likeness = (item) => `${titleAndDate(item)}\n${item.cost} ${item.notes}`;

/** Each existing item accounts for one row, the likest, so that true twins in a file both arrive, once. */
function alreadyPresent(arriving: readonly ItemFields[], existing: readonly ItemFields[]): Set<ItemFields> {
  const paired = new Set<ItemFields>();
  for (const likeness of [inFull, titleAndDate, titleAndPeriod]) {
    const unpaired = new Map<string, ItemFields[]>();
    for (const item of existing.filter((each) => !paired.has(each))) {
      const key = likeness(item);
      if (!unpaired.get(key)?.push(item)) unpaired.set(key, [item]);
    }
    for (const item of arriving) {
      const twin = !paired.has(item) && unpaired.get(likeness(item))?.pop();
      if (twin) paired.add(item).add(twin);
    }
  }
  return paired;
}

export function planImport(
  sheet: Sheet,
  order: DateOrder,
  existing: readonly ItemFields[],
  preferences: Preferences,
): ImportPlan {
  const results = sheet.rows.map(({ number, cells }) => ({
    row: number,
    read: readRow(cells, sheet, order, preferences),
  }));
  const present = alreadyPresent(
    results.flatMap(({ read }) => ('reason' in read ? [] : read)),
    existing,
  );
  const plan: ImportPlan = { toAdd: [], skipped: [] };
  for (const { row, read } of results) {
    if ('reason' in read) plan.skipped.push({ row, ...read });
    else if (present.has(read)) plan.skipped.push({ row, reason: 'present', value: read.title });
    else plan.toAdd.push(read);
  }
  return plan;
}
