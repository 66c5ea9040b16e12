import { type Day, monthOf } from '../day';
import { captionsBetween, touches } from './captions';
import { matchAt, raw } from './patterns';
import type { DateLabel, Sighting } from './types';
import { LEADING_WORDS, NUMBER_NAME } from './words/context';

/** How far from a sighting its context is read, in characters. */
const REACH = 40;

const AFTER_NUMBER_NAME = new RegExp(raw`(?<=${NUMBER_NAME}[ .:#-]{0,4}(?:\n: ?)?)`, 'y');
const INSIDE_CODE = /[A-Z]\d{0,6}[/-]?$/;
const JOINS_PAIR = /^[\s,/&-]{0,3}(?:TO\s?)?$/;
const ENDS_IN_WORD = /[A-Z@#\u0900-\u09ff]\D{0,6}$/;
/** The labels of dates that are commonly printed without a day. */
const MONTHLY_LABELS: DateLabel[] = ['expiry', 'made', 'starts'];

function fallsWithin({ readings }: Sighting, today: Day, fromYears: number, toYears: number): boolean {
  return Object.values(readings).some((day: Day | null) => {
    const years = day ? (monthOf(day) - monthOf(today)) / 12 : Infinity;
    return years >= fromYears && years <= toYears;
  });
}

const isNamedNumber = (text: string, { start }: Sighting): boolean =>
  matchAt(AFTER_NUMBER_NAME, text, start) !== null;

/** Letters are often glued to `15.08.27`, but before bare or hyphenated digits they make a code. */
const isInsideCode = (text: string, { start, end }: Sighting, lead: string): boolean =>
  INSIDE_CODE.test(lead) && /^[\d-]*$/.test(text.slice(start, end));

function isLabelled(text: string, sighting: Sighting, lead: string): boolean {
  const { runTogether, yearMayBeDay } = sighting.shape;
  // Strips print their labels in one column and `03/28` in another.
  const mayStandApart = yearMayBeDay && !runTogether;
  if (!mayStandApart && !ENDS_IN_WORD.test(lead)) return false;
  if (!runTogether && LEADING_WORDS.some(([, word]) => word.test(lead))) return true;

  const caption = captionsBetween(text, sighting.start - lead.length, sighting.start).pop();
  if (!caption || (yearMayBeDay && !MONTHLY_LABELS.includes(caption.label))) return false;
  return touches(text, caption, sighting) || (mayStandApart === true && !isNamedNumber(text, sighting));
}

function isDate(text: string, sighting: Sighting, previous: Sighting | undefined, today: Day): boolean {
  const { shape, start, readings } = sighting;
  // A machine-readable birth has no century, so one in the future was in the 1900s.
  if (shape.label === 'born') return readings.dayFirst !== null && readings.dayFirst <= today;
  if (shape.evidence === 'clear') return true;

  const isPlausible = fallsWithin(sighting, today, -10, 20);
  if (!isPlausible && (shape.evidence === 'faint' || shape.yearMayBeDay)) return false;

  const lead = text.slice(Math.max(previous?.end ?? 0, start - REACH), start);
  if (previous?.shape === shape && JOINS_PAIR.test(lead)) return true;
  const needsNoLabel =
    shape.evidence === 'likely' &&
    isPlausible &&
    !isNamedNumber(text, sighting) &&
    !isInsideCode(text, sighting, lead);
  return needsNoLabel || isLabelled(text, sighting, lead);
}

const EXPIRY_WORD = /EXP(?![EOLR][A-Z])|BEST ?B|USE ?B/;
const MADE_WORD = /MF[GD]|PKD/;
const WORD = /[A-Z]{3}|N[O0]\b|[\u0900-\u09ff]/;

/** A pack's stamp often has no label, or one too far off or too garbled to read. */
function isBareStamp(text: string, sighting: Sighting, isPack: boolean): boolean {
  const { start, end, shape } = sighting;
  if ((shape.runTogether && shape.monthOnly) || isNamedNumber(text, sighting)) return false;
  if (isPack && !shape.runTogether) return true;
  const before =
    text
      .slice(Math.max(0, start - REACH), start)
      .split('\n')
      .pop() ?? '';
  const after = text.slice(end, end + REACH).split('\n')[0] ?? '';
  const isOneOfSeveralGroups = /\d $/.test(before) || /^ \d{3}/.test(after);
  return !isOneOfSeveralGroups && !WORD.test(`${before} ${after}`);
}

/** Drops the sightings that are phone, batch or other numbers. */
export function siftDates(text: string, sightings: Sighting[], today: Day): Sighting[] {
  const dates: Sighting[] = [];
  for (const sighting of sightings) {
    if (isDate(text, sighting, dates[dates.length - 1], today)) dates.push(sighting);
  }
  if (
    dates.length === sightings.length ||
    dates.length > 1 ||
    dates.some((date) => fallsWithin(date, today, 0, 100))
  )
    return dates;

  // With at most a past date so far, a doubtful one within a shelf life is worth offering.
  const isPack = EXPIRY_WORD.test(text) || (dates.length > 0 && MADE_WORD.test(text));
  if (dates.length > 0 && !isPack) return dates;
  return sightings.filter(
    (sighting) =>
      dates.includes(sighting) || (fallsWithin(sighting, today, 0, 4) && isBareStamp(text, sighting, isPack)),
  );
}
