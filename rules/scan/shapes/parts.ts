import { anyOf, CLOCK, raw } from '../patterns';
import type { Shape, ShapeFamily } from '../types';

export const DAY = raw`([0-3]?\d)`;
export const PADDED_DAY = raw`([0-3]\d)`;
export const PADDED_MONTH = '(0[1-9]|1[0-2])';
/** Wider than the supported years, so that no part of `12 Mar 1985` is read as another date. */
export const FULL_YEAR = raw`((?:19|20|21)\d\d)`;
export const SUPPORTED_YEAR = raw`(20\d\d|2100)`;
export const SHORT_YEAR = raw`(\d\d)`;

/** Not the tail of a longer number, code, price or time. */
export const STARTS_NUMBER = raw`(?<!\d|\d[/.,:-])`;
export const NO_DIGIT_BEFORE = raw`(?<!\d)`;
/** Recognisers drop the space before a time. */
export const NO_DIGIT_AFTER = raw`(?:(?!\d)|(?=\d\d:\d\d))`;

/** In `15/08/2110:48` the year is 21. */
export const NOT_AN_HOUR = raw`(?!:\d\d(?!:))`;

const UNIT = anyOf(
  'MG',
  'MCG',
  'ML',
  'GMS?',
  'KG',
  'KCAL',
  'KJ',
  'KWH',
  'MM',
  'CM',
  'TAB(?:LET)?S?',
  'CAPS?',
  'PCS',
  'UNITS',
  '[AP]M',
);
/** Not the head of a longer number, code, price, time or quantity. */
export const ENDS_NUMBER = anyOf(raw`(?=[/.,-]${CLOCK})`, raw`(?!\d|[/.,:-]\d| ?%| ?${UNIT}(?![A-Z]))`);

type Traits = Pick<Shape, 'monthOnly' | 'yearMayBeDay' | 'runTogether' | 'damaged' | 'label'>;
export const DAMAGED: Traits = { damaged: true };
export const MONTH_ONLY: Traits = { monthOnly: true };
export const MONTH_AND_TWO_DIGITS: Traits = { monthOnly: true, yearMayBeDay: true };

export const shape = (
  evidence: Shape['evidence'],
  source: string,
  read: Shape['read'],
  traits?: Traits,
): Shape => ({
  evidence,
  pattern: new RegExp(source, 'y'),
  read,
  ...traits,
});

export const family = (opening: string, shapes: Shape[], hint?: RegExp): ShapeFamily => ({
  hint,
  opening: new RegExp(opening, 'g'),
  shapes,
});
