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
const USUAL_SLIPS: Lookalikes = { O: '0', S: '5', B: '8', G: '6', L: '1I', I: 'L' };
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

/** Two letters that still name one month. Not MA or JU, which name two, nor NO, which comes before numbers. */
const REMNANTS = [
  'JA|AN',
  'FE|EB',
  'MR|AR',
  'AP|PR',
  'MY|AY',
  'JN|UN',
  'JL|UL',
  'AU|UG',
  'SE|EP',
  'OC|CT',
  'NV|OV',
  'DE|EC',
];

/** A short name that has lost a letter or gained a space. */
const brokenName = (index: number): string =>
  `(?<![A-Z])${anyOf([...(ENGLISH[index] ?? '').slice(0, 3)].join(' ?'), REMNANTS[index] ?? '')}`;

/** The labels that recognisers glue to a month, perhaps with a full stop read as a letter. */
const STAMP = anyOf(
  'XP',
  'EX',
  'E[A-Z]P',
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

function marker(names: string[], around: (name: string) => string): (text: string) => string {
  const pattern = new RegExp(around(`(${names.join('|')})`), 'g');
  const months = names.map((name) => new RegExp(`^(?:${name})$`));
  const markOf = (name: string) =>
    String.fromCharCode(MARK_BEFORE_JANUARY + 1 + months.findIndex((month) => month.test(name)));
  return (text) =>
    text.replace(pattern, (match, name: string) => match.slice(0, -name.length) + markOf(name));
}

/** Checked after the name, since a pattern that opens with plain letters is much faster. */
const STARTED_WORD = raw`(?<![A-Z]\1)`;
/** Before a full year any letters may touch a month, unless they make a name such as KUMAR. */
const GLUED_WITH_FULL_YEAR = raw`(?<!UMAR|[AN]JAN|RJUN|[NO]MAY)(?=[ ./-]?(?:\d\d[ ,./-]{0,2})?20\d\d)`;
/** One letter before a digit may be a digit misread, as in `FEBZ027`. */
const ENDS_WORD = raw`(?![A-Z](?!\d))`;

// Each month's name becomes one character, so that no later pattern has to list the names.
const markPlain = marker(
  spelledWith(USUAL_SLIPS),
  (name) => `${name}${ENDS_WORD}${anyOf(STARTED_WORD, GLUED_WITH_FULL_YEAR)}`,
);
const markStamped = marker(
  spelledWith(STAMP_SLIPS).map((name, index) => `${name}|${brokenName(index)}`),
  (name) => raw`${STAMP}[A-Z.: ]{0,2}?${name}(?=[\s.,/'-]{0,2}\d[\dO])`,
);

export const markEnglishMonths = (text: string): string => markStamped(markPlain(text));
export const markIndicMonths = marker(
  HINDI_AND_BENGALI,
  (name) => `(?<!${INDIC_LETTER})${name}(?!${INDIC_LETTER})`,
);
