import { parse } from 'date-fns/parse';
import { bn } from 'date-fns/locale/bn';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { type Day, dayFromParts } from '../day';
import { westernDigits } from '../digits';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The one date that a typed field or a spreadsheet cell holds, or null. */
export function readTypedDate(text: string, order: DateOrder = 'dayFirst'): Day | null {
  const words = westernDigits(text)
    .replace(/अक्टू\S*/, '10')
    .trim()
    .replace(/[\s/.,-]+/g, ' ');
  const numeric = order === 'dayFirst' ? ['d M', 'M d'] : ['M d', 'd M'];
  const patterns = [...numeric, 'd MMMM', 'MMMM d'].flatMap((start) => [`${start} yy`, `${start} yyyy`]);
  for (const locale of [enUS, hi, bn]) {
    for (const pattern of [...patterns, 'yyyy M d']) {
      const date = parse(words, pattern, new Date(2050, 0), { locale });
      const day = dayFromParts(date.getFullYear(), date.getMonth() + 1, date.getDate());
      if (day) return day;
    }
  }
  return null;
}
