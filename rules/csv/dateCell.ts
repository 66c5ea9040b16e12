import type { Day } from '../day';
import { type DateOrder, readTypedDate } from '../scan';

/** As the editor reads a date, and also `Mar-28`, which is how a spreadsheet saves 03/2028. */
export const readDateCell = (cell: string, order: DateOrder): Day | null =>
  readTypedDate(cell.trim().replace(/^([a-z]{3,4})-(\d\d)$/i, '$1 20$2'), order);
