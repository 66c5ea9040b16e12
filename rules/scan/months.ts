import { anyOf, INDIC_LETTER, raw } from './patterns';

const ENGLISH = [
  'JAN(?:UARY)?',
  'FEB(?:RUARY)?',
  'MAR(?:CH)?',
  'APR(?:IL)?',
  'MAY',
  'JUNE?',
  'JULY?',
  'AUG(?:UST)?',
  'SEP(?:TEMBER|T)?',
  'OCT(?:OBER)?',
  'NOV(?:EMBER)?',
  'DEC(?:EMBER)?',
];

const HINDI_AND_BENGALI = [
  'जन(?:वरी)?|জানু(?:যার[িী])?',
  'फर(?:वरी)?|ফেব(?:্রু(?:যার[িী])?)?',
  'मार्च|মার্চ',
  'अप्र[ैे]ल?|এপ্রিল?',
  'मई|মে',
  'जून|জুন',
  'जुल(?:ाई?)?|জুল(?:াই)?',
  'अग(?:स्त)?|(?:আগ|অগা?)(?:[সষ]্ট)?',
  'सित(?:ंबर|म्बर|ं)?|সেপ(?:্ট(?:েম্বর|ে)?)?',
  'अक्[टत][ूु](?:बर)?|অক্টো(?:বর)?',
  'नव(?:ंबर|म्बर|ं)?|নভে(?:ম্বর)?',
  'दिस(?:ंबर|म्बर|ं)?|ডিসে(?:ম্বর)?',
];

type Lookalikes = Record<string, string>;
const USUAL_SLIPS: Lookalikes = { O: '0', S: '5', B: '8', G: '6', L: '1I', I: '1L' };
// These make real words, such as MAX and JAM, so they count only straight after a stamp.
const STAMP_SLIPS: Lookalikes = {
  ...USUAL_SLIPS,
  A: '4',
  C: 'GO0',
  D: 'O0',
  E: 'F',
  G: '6C',
  J: 'I',
  M: 'NH',
  N: 'MH',
  O: '0QD',
  P: 'F',
  R: 'BK',
  T: 'I',
  U: 'VO',
  V: 'UY',
  Y: 'XV',
};

const spelledWith = (slips: Lookalikes): string[] =>
  ENGLISH.map((name) => name.replace(/[A-Z]/g, (letter) => `[${letter}${slips[letter] ?? ''}]`));

/** The labels that recognisers glue to a month, perhaps with a full stop read as a letter. */
const STAMP = anyOf(
  'XP',
  'EXPIRY',
  'EXPIRES',
  'MF[GD]',
  'PKD',
  'DT',
  'DATE',
  'USE ?BY',
  'BEST ?BY',
  'BEFORE',
  'BBE?',
  'END',
  'TILL',
  'UPTO',
);
const MARK_BEFORE_JANUARY = 0xe000;

/** Matches the one character that stands for a month's name in normalised text. */
export const MONTH_MARK = raw`[\ue001-\ue00c]`;

/** The month of the year, from its mark or its digits. */
export const monthNumber = (month: string): number =>
  month.charCodeAt(0) > MARK_BEFORE_JANUARY ? month.charCodeAt(0) - MARK_BEFORE_JANUARY : Number(month);

function marker(before: string, names: string[], after: string): (text: string) => string {
  const pattern = new RegExp(`(${before})(${names.join('|')})${after}`, 'g');
  const months = names.map((name) => new RegExp(`^(?:${name})$`));
  const markOf = (name: string) =>
    String.fromCharCode(MARK_BEFORE_JANUARY + 1 + months.findIndex((month) => month.test(name)));
  return (text) => text.replace(pattern, (_, lead: string, name: string) => lead + markOf(name));
}

const NAME_ENDING = anyOf('UMAR', '[AN]JAN', 'RJUN', '[NO]MAY');
const THEN_FULL_YEAR = raw`(?=[ ./-]?(?:\d\d[ ,./-]{0,2})?20\d\d)`;

const MARKERS = [
  marker('(?<![A-Z])', spelledWith(USUAL_SLIPS), raw`(?![A-Z]{2}|[A-Z]\D|[A-Z]$)`),
  marker(`${STAMP}[A-Z.: ]{0,2}?`, spelledWith(STAMP_SLIPS), raw`(?=[\s.,/'-]{0,2}\d[\dO])`),
  // Any letters may be glued before a month and a full year, unless they make a name such as KUMAR.
  marker(`(?!${NAME_ENDING})[A-Z]`, ENGLISH, THEN_FULL_YEAR),
  marker(`(?=${INDIC_LETTER})(?<!${INDIC_LETTER})`, HINDI_AND_BENGALI, `(?!${INDIC_LETTER})`),
];

/** Replaces each month's name with its mark, so that no later pattern has to list the names. */
export const markMonths = (text: string): string => MARKERS.reduce((marked, mark) => mark(marked), text);
