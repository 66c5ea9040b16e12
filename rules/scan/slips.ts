import { MONTH_MARK } from './months';
import { anyOf, matchAt, placesOf, raw } from './patterns';

const DIGIT_FOR: Record<string, string> = {
  O: '0',
  Q: '0',
  I: '1',
  L: '1',
  '|': '1',
  Z: '2',
  S: '5',
  B: '8',
};
const LOOKALIKES = Object.keys(DIGIT_FOR).join('');
const LOOKALIKE = new RegExp(`[${LOOKALIKES}]`, 'g');

export const digitsFor = (text: string): string =>
  text.replace(LOOKALIKE, (letter) => DIGIT_FOR[letter] ?? letter);

export const DIGIT_LIKE = raw`[\d${LOOKALIKES}]`;
const PAIR = anyOf(`[0-3]${DIGIT_LIKE}`, raw`[OIL|][\dOIL|]`, raw`Z\d`);
const PART = anyOf(PAIR, raw`\d`);
// Of the letters that end a word, only O may open a date: TILL5/08 is the 5th.
const FIRST_PART = anyOf(`(?<![A-Z])${PAIR}`, raw`[0-3]${DIGIT_LIKE}`, raw`O?\d`);
const LAST_DIGIT = raw`(?:\d|${DIGIT_LIKE}(?![A-Z\d]))`;
const FULL_YEAR = `[2Z][0OQ]${DIGIT_LIKE}${LAST_DIGIT}`;
const YEAR = anyOf(FULL_YEAR, `[1-4Z]${LAST_DIGIT}`);
const MARK = ' ?[/.-] ?';
const BY_NAME = '[ /.,-]{0,2}';

/** Letters become digits only inside something that already has a date's outline. */
const DATE_OUTLINE = new RegExp(
  anyOf(
    raw`(?<!\d)${FULL_YEAR}${MARK}${PART}${MARK}[0-3OIL]${LAST_DIGIT}`,
    raw`(?<!\d)${FIRST_PART}${anyOf(`${MARK}${PART}${MARK}${YEAR}`, `${BY_NAME}${MONTH_MARK}${BY_NAME}${YEAR}`, `${MARK}${FULL_YEAR}`, `/${YEAR}`)}`,
    `${MONTH_MARK}${BY_NAME}${anyOf(`${PART}${BY_NAME}${FULL_YEAR}`, YEAR)}`,
  ),
  'y',
);
const LONGEST_OUTLINE = 13;
/** A lookalike that touches a digit. Outlines are tried only around these, for speed. */
const SUSPECT = new RegExp(raw`[${LOOKALIKES}](?:\d|(?<=\d.)|[OIL][/.-]\d)`, 'g');

function repairLookalikes(text: string): string {
  let repaired = '';
  let start = 0;
  for (const suspect of placesOf(SUSPECT, text)) {
    for (start = Math.max(start, suspect - LONGEST_OUTLINE); start <= suspect; start += 1) {
      const outline = start >= repaired.length && matchAt(DATE_OUTLINE, text, start)?.[0];
      if (outline && /\d/.test(outline)) repaired += text.slice(repaired.length, start) + digitsFor(outline);
    }
  }
  return repaired + text.slice(repaired.length);
}

const NUMBER_ENDS = raw`(?![\d:]|[.,/-]\d)`;
const BEFORE_YEAR = anyOf(raw`\d[/.-]`, `${MONTH_MARK}${BY_NAME}`);
const spaceBetween = (before: string, after: string): string => `(?<=${before} )(?=${after})`;

const STRAY_SPACE = new RegExp(
  raw`(\d) (?=\d)` +
    anyOf(
      spaceBetween(`${BEFORE_YEAR}2`, raw`0[2-4]\d${NUMBER_ENDS}`),
      spaceBetween(
        raw`(?:\d[/.-]|\d${BY_NAME}${MONTH_MARK}${BY_NAME}|${MONTH_MARK}\.)20`,
        raw`[23]\d${NUMBER_ENDS}`,
      ),
      spaceBetween(`${BEFORE_YEAR}20[2-4]`, raw`\d${NUMBER_ENDS}`),
      spaceBetween(raw`\d[/.-][01]`, raw`\d[/.-]20\d\d`),
      spaceBetween(raw`(?<![\d,]|\d\.)0`, raw`[1-9][/.-](?:\d\d[/.-])?20\d\d`),
      spaceBetween(raw`20\d\d\.[01]`, raw`\d\.\d\d`),
      spaceBetween(raw`20\d\d\.\d\d\.[0-3]`, raw`\d${NUMBER_ENDS}`),
      // A month with a leading zero means that the day has two digits too.
      spaceBetween(raw`(?<![\d,]|\d\.)[1-3]`, raw`\d[/.-]0\d[/.-]20\d\d`),
    ),
  'g',
);

/** Undoes what recognisers do to digits: letters in their place, and spaces between them. */
export const repairSlips = (text: string): string => repairLookalikes(text).replace(STRAY_SPACE, '$1');
