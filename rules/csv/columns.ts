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

/** What people call each column, surest first: beside "Expiry", a plain "Date" is probably the day of purchase. */
const NAMES: Record<Column, RegExp[]> = {
  title: [
    /^title$/,
    /^(item|product|subscription|service|medicine|document|policy)s?(name|title)?$/,
    /^(name|what|नाम|आइटम|নাম|আইটেম)$/,
    /^(description|particulars)$/,
  ],
  category: [/^(category|श्रेणी|বিভাগ)$/, /^(type|kind|प्रकार|ধরন)$/],
  dueDate: [
    /^duedate$/,
    /^(dateof|next|warranty)?(due|exp(iry|ires?|iration)?|renew(al|s)?|valid(till|until|upto|to|thru)|deadline|ends?)(date|on|by)?$/,
    /^(next(payment|billing|bill)(date)?|validity|lastdate)$|^(एक्सपायरी|आख़?िरीतारीख|अंतिमतिथि|देयतिथि|শেষতারিখ|মেয়াদ)/,
    /^(date|तारीख़?|दिनांक|तिथि|তারিখ)$/,
  ],
  recurrence: [/^(recurrence|repeats?|frequency|(billing)?(cycle|period))$/],
  cost: [/^(cost|amount(due)?|amt|रकम|राशि|खर्च|খরচ|পরিমাণ)$/, /^(premium|fees?|price|कीमत|দাম)$/],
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

/** Null unless the row names both a title and a date column. */
export function placesIn(row: readonly string[]): Places | null {
  const names = row.map(plainName);
  const places: Places = {};
  for (const column of COLUMNS) {
    const taken = Object.values(places);
    places[column] = NAMES[column]
      .map((form) => names.findIndex((name, place) => form.test(name) && !taken.includes(place)))
      .find((place) => place >= 0);
  }
  return places.title === undefined || places.dueDate === undefined ? null : places;
}
