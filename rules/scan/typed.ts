import type { Day } from '../day';
import { westernDigits } from '../digits';
import { captionsBetween, touches } from './captions';
import { findSightings } from './find';
import { MONTH_MARK } from './months';
import { normalise } from './normalise';
import { readIn } from './order';
import { anyOf, CLOCK, raw } from './patterns';
import type { DateOrder, Sighting } from './types';

const SECONDS = raw`(?::\d\d(?:[.,]\d{1,9})?)?`;
const ZONE = raw`(?: ?(?:GMT|UTC)?[+-]\d\d(?::?\d\d)?(?![\d/.-]))?`;
const TIME = new RegExp(
  raw`T?(?<![\d:])${anyOf(`${CLOCK}${SECONDS}${ZONE}`, raw`(?<= )\d\d? ?[AP]M\b`)}`,
  'gi',
);
const FULL_STOP = /(?<=\d{4})[.।]$/;
const PART_OF_A_DATE = new RegExp(raw`\d|${MONTH_MARK}`);

/** A month with anything unexplained beside it may be a date half typed, as in `2027-08-`. */
function isComplete(text: string, sighting: Sighting): boolean {
  const { shape, start, end } = sighting;
  if (shape.damaged) return false;
  if (!shape.monthOnly) return true;
  if (end < text.length) return false;
  if (start === 0) return !shape.yearMayBeDay;
  const caption = captionsBetween(text, 0, start).pop();
  return (
    caption !== undefined &&
    touches(text, caption, sighting) &&
    (!shape.yearMayBeDay || caption.label === 'expiry')
  );
}

/** The one date that a typed field or a spreadsheet cell holds, or null. `order` settles only `03/04/2027`. */
export function readTypedDate(typed: string, order: DateOrder = 'dayFirst'): Day | null {
  const text = normalise(westernDigits(typed).replace(TIME, ' ')).trim().replace(FULL_STOP, '');
  let day: Day | null = null;
  let from = 0;
  for (const sighting of findSightings(text)) {
    const reading = readIn(order, sighting.readings);
    if (!reading || (day && day !== reading) || !isComplete(text, sighting)) return null;
    if (PART_OF_A_DATE.test(text.slice(from, sighting.start))) return null;
    day = reading;
    from = sighting.end;
  }
  return PART_OF_A_DATE.test(text.slice(from)) ? null : day;
}
