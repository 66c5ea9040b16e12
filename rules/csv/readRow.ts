import { currencyOfAmount, readOptionalAmount } from '../amount';
import { currencyNamed } from '../currency';
import { guessCategory } from '../guessCategory';
import { CATEGORIES, checkFields, type ItemFields, type Status, STATUSES } from '../item';
import type { DateOrder } from '../scan';
import type { Preferences } from '../settings';
import type { Column } from './columns';
import { readDateCell } from './dateCell';
import { unguarded } from './formulaGuard';
import { readPeriod } from './periodText';
import { cellIn, isFilled, type Sheet } from './sheet';

export type ImportedItem = ItemFields & { status: Status };

const FAULTY_COLUMNS = ['title', 'dueDate', 'currency', 'cost', 'notes'] as const;

export interface RowFault {
  reason: (typeof FAULTY_COLUMNS)[number] | 'recurrence' | 'noDate' | 'dateNumber' | 'extraCells' | 'present';
  /** The cell at fault. */
  value: string;
}

const NO_AMOUNT = /^(\D{0,4}[-–]|n\/?a|nil)$/i;

function categoryIn(cell: string, title: string) {
  const word = cell.toLowerCase();
  return CATEGORIES.find((category) => word.startsWith(category)) ?? guessCategory(`${word} ${title}`);
}

/** The sign that an unquoted comma, as in 1,299, has pushed later cells out of their columns. */
function strayCell(cells: string[], { headings, places }: Sheet): string | undefined {
  if (cells.length <= headings.length) return undefined;
  const afterCost = cells[(places.cost ?? NaN) + 1] ?? '';
  return /^\d{2,3}(\.\d+)?$/.test(afterCost) ? afterCost : cells.slice(headings.length).find(isFilled);
}

function dateFault(cell: string) {
  if (cell === '') return 'noDate';
  // 50827 may be a spreadsheet's count of days, or 05/08/27 without its first zero.
  return /^\d{5}$/.test(cell) ? 'dateNumber' : 'dueDate';
}

export function readRow(
  cells: string[],
  sheet: Sheet,
  order: DateOrder,
  preferences: Preferences,
): ImportedItem | RowFault {
  const words = (column: Column) => unguarded(cellIn(cells, sheet, column));
  const cell = (column: Column) => cellIn(cells, sheet, column).normalize('NFKC').trim();
  const extra = strayCell(cells, sheet);
  if (extra !== undefined) return { reason: 'extraCells', value: extra };

  const [, headingMark = ''] =
    /[([]\s*(?:in )?(\S{1,6})\s*[)\]]/.exec(cellIn(sheet.headings, sheet, 'cost')) ?? [];
  const usual = currencyNamed(headingMark, preferences.defaultCurrency) ?? preferences.defaultCurrency;
  const currency = cell('currency')
    ? currencyNamed(cell('currency'), usual)
    : (currencyOfAmount(cell('cost'), usual) ?? usual);

  const { fields, invalid } = checkFields({
    title: words('title'),
    category: categoryIn(cell('category'), cell('title')),
    dueDate: readDateCell(cell('dueDate'), order),
    ...readPeriod(cell('recurrence')),
    autoRenew: false,
    cost: readOptionalAmount(cell('cost').replace(NO_AMOUNT, ''), currency ?? usual),
    currency,
    notes: words('notes'),
    offsets: preferences.defaultOffsets,
    reminderTime: preferences.defaultTime,
  });
  // Any other status, such as "Valid" or "Paid", stays active: an unwanted reminder beats a missed one.
  if (fields)
    return {
      ...fields,
      status: STATUSES.find((status) => status === cell('status').toLowerCase()) ?? 'active',
    };

  const column = FAULTY_COLUMNS.find((name) => invalid.includes(name)) ?? 'recurrence';
  return { reason: column === 'dueDate' ? dateFault(cell(column)) : column, value: cell(column) };
}
