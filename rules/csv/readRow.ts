import { currencyOfAmount, readOptionalAmount } from '../amount';
import { currencyNamed } from '../currency';
import { guessCategory } from '../guessCategory';
import { CATEGORIES, type ItemFields, itemFieldsSchema, type Status, STATUSES } from '../item';
import { type DateOrder, readTypedDate } from '../scan';
import type { Preferences } from '../settings';
import type { Column } from './columns';
import { unguarded } from './formulaGuard';
import { readPeriod } from './periodText';
import { cellIn, isFilled, type Sheet } from './sheet';

export type ImportedItem = ItemFields & { status: Status };

const FAULTY_COLUMNS = ['title', 'dueDate', 'currency', 'cost', 'notes'] as const;

export interface RowFault {
  reason: (typeof FAULTY_COLUMNS)[number] | 'recurrence' | 'noDate' | 'extraCells' | 'present';
  /** The cell at fault. */
  value: string;
}

const NO_AMOUNT = /^\s*(-|–|n\/?a|nil)\s*$/i;

function categoryIn(cell: string, title: string) {
  const word = cell.trim().toLowerCase();
  return CATEGORIES.find((category) => word.startsWith(category)) ?? guessCategory(`${word} ${title}`);
}

export function readRow(
  cells: string[],
  sheet: Sheet,
  order: DateOrder,
  preferences: Preferences,
): ImportedItem | RowFault {
  const cell = (column: Column) => cellIn(cells, sheet, column);
  // An unquoted comma, as in 1,299, has pushed the later cells out of their columns.
  const extra = cells.slice(sheet.headings.length).find(isFilled);
  if (extra !== undefined) return { reason: 'extraCells', value: extra };

  const [, headingMark = ''] =
    /[([]\s*(?:in )?(\S{1,6})\s*[)\]]/.exec(cellIn(sheet.headings, sheet, 'cost')) ?? [];
  const usual = currencyNamed(headingMark, preferences.defaultCurrency) ?? preferences.defaultCurrency;
  const currency = isFilled(cell('currency'))
    ? currencyNamed(cell('currency').trim(), usual)
    : (currencyOfAmount(cell('cost'), usual) ?? usual);

  const { data, error } = itemFieldsSchema.safeParse({
    title: unguarded(cell('title')),
    category: categoryIn(cell('category'), cell('title')),
    dueDate: readTypedDate(cell('dueDate'), order),
    ...readPeriod(cell('recurrence')),
    autoRenew: false,
    cost: readOptionalAmount(cell('cost').replace(NO_AMOUNT, ''), currency ?? usual),
    currency,
    notes: unguarded(cell('notes')),
    offsets: preferences.defaultOffsets,
    reminderTime: preferences.defaultTime,
  });
  // Any other status, such as "Valid" or "Paid", stays active: an unwanted reminder beats a missed one.
  if (data)
    return {
      ...data,
      status: STATUSES.find((status) => status === cell('status').trim().toLowerCase()) ?? 'active',
    };

  const column =
    FAULTY_COLUMNS.find((name) => error.issues.some(({ path }) => path[0] === name)) ?? 'recurrence';
  return { reason: column === 'dueDate' && !isFilled(cell(column)) ? 'noDate' : column, value: cell(column) };
}
