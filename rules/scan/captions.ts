import { anyOf, INDIC_LETTER, raw } from './patterns';
import type { DateLabel, Span } from './types';
import { DATE_WORD, ENGLISH_LABELS, GLUED_LABEL, UNTIL } from './words/english';
import { HINDI_AND_BENGALI_LABELS, INDIC_DATE_WORD } from './words/indic';

/** The words of a label, where they stand in the text. A bare "Date" is `unlabelled`. */
export interface Caption extends Span {
  label: DateLabel;
}

const LABELS = [...ENGLISH_LABELS, ...HINDI_AND_BENGALI_LABELS].map(([label]) => label);
const groupEach = (lists: [DateLabel, string[]][]): string =>
  anyOf(...lists.map(([, phrases]) => `(${phrases.join('|')})`));

const PHRASE = anyOf(
  `(?=[A-Z]|1S)${groupEach(ENGLISH_LABELS)}`,
  `(?=${INDIC_LETTER})${groupEach(HINDI_AND_BENGALI_LABELS)}`,
);
const ANY_DATE_WORD = anyOf(DATE_WORD, INDIC_DATE_WORD);
const LINK_WORD = anyOf(
  ANY_DATE_WORD,
  UNTIL,
  'ON',
  'BY',
  'TO',
  'IS',
  'BEFORE',
  'AFTER',
  'MONTH',
  'की',
  'करने',
);
/** Trying every phrase at every letter is slow, so inside a word only the commonly glued ones are tried. */
const OPENING = anyOf(raw`\b(?=[A-Z1])`, `(?=${anyOf(GLUED_LABEL, INDIC_LETTER)})`);
const CAPTION = new RegExp(
  OPENING +
    anyOf(
      `(?:DATE (?:OF )??)?${PHRASE}(?: ${LINK_WORD}(?![A-Z]{2})){0,3}`,
      `${ANY_DATE_WORD}(?![A-Z]{2})`,
    ).replace(/ \??/g, raw`[\s.]{0,2}`),
  'g',
);

export function captionsBetween(text: string, from: number, to: number): Caption[] {
  const stretch = text.slice(from, to);
  const captions: Caption[] = [];
  for (let match = CAPTION.exec(stretch); match; match = CAPTION.exec(stretch)) {
    const label = LABELS[match.slice(1).findIndex(Boolean)] ?? 'unlabelled';
    captions.push({ label, start: from + match.index, end: from + CAPTION.lastIndex });
  }
  return captions;
}

const PUNCTUATION = raw`[\s.,:;/=*'()|>-]{0,6}`;
const ASIDE = anyOf(raw`\([A-Z/. -]{1,12}\)`, '[DMY/.-]{4,10}', '[A-Z]');
const NOTHING_SAID = new RegExp(`^${PUNCTUATION}${ASIDE}?${PUNCTUATION}$`);

/** Whether only punctuation, a stray letter or an aside such as `(MM/YY)` parts a caption from a date. */
export const touches = (text: string, caption: Span, date: Span): boolean =>
  NOTHING_SAID.test(text.slice(caption.end, date.start));
