import type { Day } from '../day';

/** What the paper calls a date. `other` is any label that rules it out as the due date. */
export type DateLabel =
  'expiry' | 'due' | 'made' | 'issued' | 'born' | 'starts' | 'billed' | 'discount' | 'other' | 'unlabelled';

export interface FoundDate {
  date: Day;
  label: DateLabel;
}

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The day that the same digits give in each order; null where there is no such day. */
export interface Readings extends Record<DateOrder, Day | null> {
  yearFirst?: Day | null;
}

/** One way of printing a date. */
export interface Shape {
  pattern: RegExp;
  read: (first: string, second: string, third: string) => Readings;
  /** A `clear` shape is always a date, a `likely` one may be a code, and a `faint` one needs a label. */
  evidence: 'clear' | 'likely' | 'faint';
  monthOnly?: boolean;
  /** As in `03/28` and `Aug 15`. */
  yearMayBeDay?: boolean;
  /** Digits that could as well be one number, as in `150827`, `0328` and `03.28`. */
  runTogether?: boolean;
  /** Mended from a recogniser's damage. Typed, the same text is a mistake. */
  damaged?: boolean;
  /** For dates whose position or symbol says what they are. */
  label?: DateLabel;
}

/** Shapes that are tried only where their opening matches, which saves a pass over the text for each. */
export interface ShapeFamily {
  /** A quicker test than the opening, which most texts fail. */
  hint?: RegExp;
  opening: RegExp;
  shapes: Shape[];
}

/** Positions are in the normalised text. */
export interface Span {
  start: number;
  end: number;
}

/** A stretch of text that looks like a date. */
export interface Sighting extends Span {
  shape: Shape;
  readings: Readings;
}

/** A sighting with its order settled. One without a day, such as a birth in 1985, still takes up its label. */
export interface PrintedDate extends Span {
  shape: Shape;
  date: Day | null;
  label: DateLabel;
}
