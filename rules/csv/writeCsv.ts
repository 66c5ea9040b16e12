import { unparse } from 'papaparse';
import { amountText } from '../amount';
import type { Item } from '../item';
import { COLUMNS } from './columns';
import { guarded } from './formulaGuard';
import { periodText } from './periodText';

const BYTE_ORDER_MARK = '\ufeff';

export function writeCsv(items: readonly Item[]): string {
  const rows = items.map((item) => {
    const cells = {
      ...item,
      title: guarded(item.title),
      recurrence: periodText(item),
      cost: amountText(item.cost, item.currency),
      notes: guarded(item.notes),
    };
    return COLUMNS.map((column) => cells[column]);
  });
  // Semicolons and tabs are quoted too, since a spreadsheet may split on them and run what follows.
  return `${BYTE_ORDER_MARK}${unparse([[...COLUMNS], ...rows], { quotes: (cell: string) => /[;\t]/.test(cell) })}\r\n`;
}
