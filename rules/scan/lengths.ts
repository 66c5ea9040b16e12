import { addDays, addMonths, type Day, LAST_YEAR, lastDayOf, monthOf, yearOf } from '../day';
import { memoize } from '../memoize';
import { anyOf, raw } from './patterns';
import type { DateLabel, FoundDate, PrintedDate } from './types';

const NUMBER_WORDS: [number, string][] = [
  [24, 'TWENTY[ -]?FOUR'],
  [36, 'THIRTY[ -]?SIX'],
  [30, 'THIRTY'],
  [60, 'SIXTY'],
  [90, 'NINETY'],
  [18, 'EIGHTEEN|अठारह|আঠারো'],
  [15, 'FIFTEEN'],
  [12, 'TWELVE|बारह|বারো'],
  [11, 'ELEVEN'],
  [10, 'TEN|दस|দশ'],
  [9, 'NINE|नौ|নয'],
  [8, 'EIGHT'],
  [7, 'SEVEN'],
  [6, 'SIX|छह|छः|ছয'],
  [5, 'FIVE|पांच|पाँच|পাঁচ'],
  [4, 'FOUR|चार|চার'],
  [3, 'THREE|तीन|তিন'],
  [2, 'TWO|दो|দুই'],
  [1, 'ONE|एक|এক'],
];
const NUMBERS = NUMBER_WORDS.map(([value, words]) => ({ value, pattern: new RegExp(`^(?:${words})$`) }));

const YEARS = 'YEARS?|YRS?|वर्ष|साल|বছর';
const MONTHS = 'M[O0]NTHS?|MTHS?|महीन|माह|মাস';
const WEEKS = 'WEEKS?|सप्ताह|সপ্তাহ';
const DAYS = 'DAYS?|दिन(?!ां)|দিন';
const UNIT = new RegExp(`(${YEARS})|(${MONTHS})|(${WEEKS})|${DAYS}`, 'g');
/** Whether the words name a length, as those between "Validity" and a date may. */
export const namesLength = (words: string): boolean => words.search(UNIT) >= 0;

const COUNT = new RegExp(
  raw`((?<![\d/]|\d\.)\d{1,3}(?:\.5)?|${NUMBER_WORDS.map(([, words]) => words).join('|')})(?: ?\([\dA-Z -]{1,12}\))?[\s-]?$`,
);

/** How far from a length its purpose is looked for, in characters. */
const REACH = 40;
const FEW_WORDS = raw`[^\d]{0,24}`;
const WARRANTY = anyOf('WARRANT', 'GUARANT', 'वारंटी', 'गारंटी', 'ওযারেন্টি', 'গ্যারান্টি');
const VALIDITY = anyOf('VALID', 'POLICY (?:TERM|PERIOD)', 'TENURE', 'वैध', 'अवधि', 'মেযাদ', 'বৈধ');
const SHELF_LIFE = anyOf(
  raw`(?:BEST|USED?|CONSUMED?)\s?(?:BEFORE|BY|WITHIN)`,
  'SHELF.?LIFE',
  raw`EXP(?:IR|\b)`,
  'निर्माण',
  'पैकिंग',
  'উৎপাদন',
);
const FROM_MAKING = `(?:FROM|AFTER|OF)${FEW_WORDS}${anyOf('MF[GD]', 'MANUF', 'PACK', 'PK[DG]')}`;
const NO_KNOWN_START = /OPEN|RECONSTITUT|RETURN|EXCHANGE|REFUND|खोलने|খোলার/;

interface Purpose {
  before: RegExp;
  after: RegExp;
  /** The labels of the dates that it may run from, the likeliest first. */
  from: DateLabel[];
}

const purpose = (before: string, after: string, from: DateLabel[]): Purpose => ({
  before: new RegExp(`${before}${FEW_WORDS}$`),
  after: new RegExp(raw`^[^\d\n]{0,24}\n?${after}`),
  from,
});

const PURPOSES = [
  purpose(anyOf(WARRANTY, VALIDITY), anyOf(WARRANTY, VALIDITY), [
    'starts',
    'billed',
    'issued',
    'unlabelled',
    'made',
  ]),
  purpose(SHELF_LIFE, FROM_MAKING, ['made', 'starts', 'issued', 'billed', 'unlabelled']),
];

/** Only a date that has come can start a length without being labelled as its start. */
function startFor({ from }: Purpose, dates: PrintedDate[], today: Day): PrintedDate | undefined {
  const possible = dates.filter(({ date, label }) => date && (label !== 'unlabelled' || date <= today));
  return from.map((wanted) => possible.find(({ label }) => label === wanted)).find(Boolean);
}

function endOf({ date, shape }: PrintedDate, printedCount: string, unit: RegExpExecArray): Day | null {
  const count = NUMBERS.find(({ pattern }) => pattern.test(printedCount))?.value ?? Number(printedCount);
  if (!date || count === 0) return null;
  const [, years, months, weeks] = unit;
  const end =
    years || months
      ? addMonths(date, Math.floor(count * (years ? 12 : 1)))
      : addDays(date, Math.floor(count * (weeks ? 7 : 1)));
  if (yearOf(monthOf(end)) > LAST_YEAR) return null;
  return shape.monthOnly && (years || months) ? lastDayOf(monthOf(end)) : end;
}

/** The expiries that a start and a length give, as in "best before 18 months from mfg". A printed one overrules them. */
export function workedOutExpiries(text: string, dates: PrintedDate[], today: Day): FoundDate[] {
  if (dates.length === 0 || dates.some(({ date, label }) => date && label === 'expiry')) return [];
  const startOf = memoize((each: Purpose) => startFor(each, dates, today) ?? null);
  const expiries: FoundDate[] = [];
  for (let unit = UNIT.exec(text); unit; unit = UNIT.exec(text)) {
    const lead = text.slice(Math.max(0, unit.index - REACH), unit.index);
    const count = COUNT.exec(lead);
    if (!count?.[1]) continue;
    const before = lead.slice(0, count.index);
    const after = text.slice(UNIT.lastIndex, UNIT.lastIndex + REACH);
    if (NO_KNOWN_START.test(`${before.split(/[.\n]/).pop()} ${after.split(/[.\n]/)[0]}`)) continue;
    const stated = PURPOSES.find((each) => each.before.test(before) || each.after.test(after));
    const start = stated && startOf(stated);
    const date = start && endOf(start, count[1], unit);
    if (date) expiries.push({ date, label: 'expiry' });
  }
  return expiries;
}
