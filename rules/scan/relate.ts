import type { Day } from '../day';
import { anyOf, raw } from './patterns';
import type { PrintedDate } from './types';

const LONGEST_RANGE_GAP = 60;
const TIME_OF_DAY = new RegExp(
  anyOf(
    raw`\d\d?[:.]\d\d(?::\d\d)?`,
    raw`\d{1,4} ?(?=H|[AP]M)`,
    raw`MID[ -]?NIGHT`,
    'NOON',
    'HOURS',
    'HRS?',
    raw`[AP]\.?M`,
    'O[FN]',
    'THE',
    'AT',
    'DATE',
    'DT',
    'मध्यरात्रि',
    'তারিখ',
    raw`[\s.,:()]`,
  ),
  'g',
);
const RANGE_WORD = new RegExp(
  `^-?${anyOf('-', '~', 'T[O0]', 'TILL', 'UNTIL', 'UPTO', 'THROUGH', 'THRU', 'से', 'থেকে', 'হতে')}-?$`,
);
const RECEIPT_WORD = /INVOICE|RECEIPT|BILL|TOTAL|CASH|रसीद|बिल|রসিদ|বিল|মেমো/;

function isRange(text: string, first: PrintedDate, second: PrintedDate): boolean {
  if (second.start - first.end > LONGEST_RANGE_GAP || !second.date) return false;
  if (first.date && first.date >= second.date) return false;
  return RANGE_WORD.test(text.slice(first.end, second.start).replace(TIME_OF_DAY, ''));
}

function labelRanges(text: string, dates: PrintedDate[], today: Day): void {
  const due = dates.find(({ label }) => label === 'due')?.date;
  dates.forEach((last, index) => {
    const first = dates[index - 1];
    if (!first || !isRange(text, first, last)) return;
    // A period that ends before the bill is due is the one being billed.
    if (first.label === 'other' || (due && last.date && last.date < due && last.date < today)) {
      first.label = last.label = 'other';
    } else {
      last.label = first.label === 'due' ? 'due' : 'expiry';
      if (first.label !== 'made') first.label = 'starts';
    }
  });
}

/** Nothing expires before it is made, so such a stamp was recognised out of order. */
function untangleStamp(dates: PrintedDate[]): void {
  const stamp = dates.filter(({ label }) => label === 'made' || label === 'expiry');
  const made = stamp.find(({ label }) => label === 'made');
  const expiry = stamp.find(({ label }) => label === 'expiry');
  if (stamp.length === 2 && made?.date && expiry?.date && made.date > expiry.date) {
    made.label = 'expiry';
    expiry.label = 'made';
  }
}

/** A receipt seldom names its date: it is the first one that has come. */
function labelPurchase(text: string, dates: PrintedDate[], today: Day): void {
  if (dates.some(({ label }) => label === 'billed')) return;
  const first = dates.find(
    ({ date, label, shape }) => label === 'unlabelled' && date && date <= today && !shape.monthOnly,
  );
  if (first && RECEIPT_WORD.test(text)) first.label = 'billed';
}

/** Corrects labels by how the dates stand to each other and to the kind of paper. */
export function relateDates(text: string, dates: PrintedDate[], today: Day): PrintedDate[] {
  const related = dates.map((date) => ({ ...date }));
  labelRanges(text, related, today);
  untangleStamp(related);
  labelPurchase(text, related, today);
  return related;
}
