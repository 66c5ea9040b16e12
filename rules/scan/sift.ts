import { type Day, monthOf } from '../day';
import { captionsBetween, touches } from './captions';
import { raw } from './patterns';
import type { DateLabel, Sighting } from './types';
import { LEADING_WORDS, NUMBER_NAME } from './vocabulary';

const CAPTION_REACH = 40;
const YEARS_BACK = 10;
const YEARS_AHEAD = 20;

const AFTER_NUMBER_NAME = new RegExp(raw`${NUMBER_NAME}[ .:#-]{0,4}(?:\n: ?)?$`);
const INSIDE_CODE = /[A-Z]\d{0,6}[/-]?$/;
const JOINS_PAIR = /^[\s,/&-]{0,3}(?:TO\s?)?$/;
const HAS_WORD = /[A-Z\u0900-\u09ff]/;
/** The labels of dates that are commonly printed without a day. */
const MONTHLY_LABELS: DateLabel[] = ['expiry', 'made', 'starts'];

function isInLivingYears({ readings }: Sighting, today: Day): boolean {
  return [readings.dayFirst, readings.monthFirst, readings.yearFirst].some((day) => {
    const years = day ? (monthOf(day) - monthOf(today)) / 12 : Infinity;
    return years >= -YEARS_BACK && years <= YEARS_AHEAD;
  });
}

function isDate(text: string, sighting: Sighting, previous: Sighting | undefined, today: Day): boolean {
  const { shape, start, readings } = sighting;
  // A machine-readable birth has no century, so one in the future was in the 1900s.
  if (shape.label === 'born') return readings.dayFirst !== null && readings.dayFirst <= today;
  if (shape.evidence === 'clear') return true;

  const isPlausible = isInLivingYears(sighting, today);
  if (!isPlausible && (shape.evidence === 'faint' || shape.yearMayBeDay)) return false;

  const from = Math.max(previous?.end ?? 0, start - CAPTION_REACH);
  const lead = text.slice(from, start);
  if (previous?.shape === shape && JOINS_PAIR.test(lead)) return true;
  if (
    shape.evidence === 'likely' &&
    isPlausible &&
    !AFTER_NUMBER_NAME.test(lead) &&
    !isInsideCode(text, sighting, lead)
  )
    return true;
  if (!HAS_WORD.test(lead)) return false;

  const caption = captionsBetween(text, from, start).pop();
  if (!caption)
    return !shape.runTogether && !shape.yearMayBeDay && LEADING_WORDS.some(([, word]) => word.test(lead));
  if (!shape.yearMayBeDay) return touches(text, caption, sighting);
  if (!MONTHLY_LABELS.includes(caption.label)) return false;
  // Strips print their labels in one column and the stamp in another.
  return touches(text, caption, sighting) || !(shape.runTogether || AFTER_NUMBER_NAME.test(lead));
}

/** Letters are often glued to `15.08.27`, but before bare or hyphenated digits they make a code. */
const isInsideCode = (text: string, { start, end }: Sighting, lead: string): boolean =>
  INSIDE_CODE.test(lead) && /^[\d-]*$/.test(text.slice(start, end));

/** Drops the sightings that are phone, batch or other numbers. */
export function siftDates(text: string, sightings: Sighting[], today: Day): Sighting[] {
  const dates: Sighting[] = [];
  for (const sighting of sightings) {
    if (isDate(text, sighting, dates[dates.length - 1], today)) dates.push(sighting);
  }
  return dates;
}
