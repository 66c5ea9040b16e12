import { readDateCell } from './dateCell';

export const COLUMNS = [
  'title',
  'category',
  'dueDate',
  'recurrence',
  'cost',
  'currency',
  'status',
  'notes',
] as const;

export type Column = (typeof COLUMNS)[number];

/** Where each column stands in a row. */
export type Places = Partial<Record<Column, number>>;

const THING = '(item|product|appliance|device|subscription|service|medicine|document|policy|bill|plan|app)s?';
const PRICE = /^(price|कीमत|দাম)$/;
const ABOUT_PURCHASES = /purchase|bought|warranty|खरीद|वारंटी|কেনা/;

/**
 * What people call each column, surest first: beside "Expiry", a plain "Date" is probably the day of purchase.
 * A heading goes to the first column here that wants it.
 */
const NAMES: Record<Column, RegExp[]> = {
  dueDate: [
    /^duedate$/,
    /^(dateof|next)?(due|exp(iry|ires?|iration)?|renew(al|s)?|valid(till|until|upto|to|thru)|deadline|ends?)(date|dt|on|by)?$/,
    /^(?!lastrenew|prev).*(due|expir|renew(?!ed)|til|upto|before|useby|next|validity|lastdate|end(s|date|$))/,
    /एक्सपायरी|आख़?िरी|अंतिम|देय|শেষ|মে.{2}াদ/,
    /^(date|तारीख़?|दिनांक|तिथि|তারিখ)$/,
  ],
  title: [
    /^title$/,
    new RegExp(`^(items?|${THING}(name|title)|nameof(the)?${THING})$`),
    /^(name|what|नाम|आइटम|নাম|আইটেম)$/,
    new RegExp(`^${THING}$`),
    /^(description|particulars)$/,
  ],
  category: [/^(category|श्रेणी|किसतरहका|বিভাগ|কীধরনের)$/, /^(type|kind|प्रकार|ধরন)$/],
  recurrence: [/^(recurrence|repeats?|frequency|(billing|renewal)?(cycle|period)|कितनीबार|কতঘনঘন)$/],
  cost: [/^(cost|amount(due)?|amt|रकम|राशि|खर्च|খরচ|পরিমাণ)$/, /^(premium|fees?)$/, PRICE],
  currency: [/^(currency|मुद्रा|মুদ্রা)$/],
  status: [/^status$/],
  notes: [/^(notes?|remarks?|comments?|नोट|নোট|মন্তব্য)$/, /^(description|details)$/],
};

const LONGEST_HEADING = 60;

const plainName = (heading: string): string =>
  heading
    .trim()
    .slice(0, LONGEST_HEADING)
    .normalize('NFC')
    .toLowerCase()
    .replace(/[([].*|[\s_.:*'"-]/g, '');

const holdsDates = (rows: readonly string[][], place: number): boolean =>
  rows.some((cells) => readDateCell(cells[place] ?? '', 'dayFirst'));

/** Null unless the row names both a title and a date column. The rows `below` tell dates from, say, an amount "Due". */
export function placesIn(row: readonly string[], below: readonly string[][]): Places | null {
  const plain = row.map(plainName);
  // In a list of purchases the price has been paid, and is not an amount due.
  const names = ABOUT_PURCHASES.test(plain.join()) ? plain.map((name) => name.replace(PRICE, '')) : plain;
  const places: Places = {};
  for (const column of Object.keys(NAMES) as Column[]) {
    const taken = Object.values(places);
    const fitting = NAMES[column].flatMap((form) =>
      names.flatMap((name, place) => (form.test(name) && !taken.includes(place) ? place : [])),
    );
    places[column] = fitting.find((place) => column !== 'dueDate' || holdsDates(below, place)) ?? fitting[0];
  }
  return places.title === undefined || places.dueDate === undefined ? null : places;
}
