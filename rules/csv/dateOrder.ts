import { westernDigits } from '../digits';
import type { DateOrder } from '../scan';
import { cellIn, type Sheet } from './sheet';

const NUMERIC_DATE = /^\D*(\d{1,2})[\s/.-]+(\d{1,2})[\s/.-]+\d{2}/;

/** Day first, unless the date column proves otherwise. */
export function dateOrderOf(sheet: Sheet): { order: DateOrder; hasNumericDates: boolean; isMixed: boolean } {
  const dates = sheet.rows.flatMap(({ cells }) => {
    const parts = NUMERIC_DATE.exec(westernDigits(cellIn(cells, sheet, 'dueDate')));
    return parts ? { first: Number(parts[1]), second: Number(parts[2]) } : [];
  });
  const mustBeDay = (number: number, other: number) => number > 12 && number <= 31 && other <= 12;
  const provesDayFirst = dates.some(({ first, second }) => mustBeDay(first, second));
  const provesMonthFirst = dates.some(({ first, second }) => mustBeDay(second, first));
  return {
    order: provesMonthFirst && !provesDayFirst ? 'monthFirst' : 'dayFirst',
    hasNumericDates: dates.length > 0,
    isMixed: provesDayFirst && provesMonthFirst,
  };
}
