import type { Day } from '../day';
import { type Caption, captionsBetween, touches } from './captions';
import { namesLength } from './lengths';
import type { DateLabel, PrintedDate } from './types';
import { LEADING_WORDS, THEN_DISCOUNT, TRAILING_WORDS } from './words/context';

// Distances, in characters.
const HEADER_REACH = 120;
const CAPTION_REACH = 40;
const WORD_REACH = 20;

const ALWAYS_PAST: DateLabel[] = ['made', 'issued', 'born', 'billed'];

/** Dates with no caption between them, and the captions that come before the first. */
interface Row {
  /** Where the date before this row ends. */
  from: number;
  captions: Caption[];
  dates: [PrintedDate, ...PrintedDate[]];
}

const linesBetween = (text: string, from: number, to: number): number =>
  text.slice(from, to).split('\n').length - 1;

function rowsOf(text: string, dates: PrintedDate[]): Row[] {
  const rows: Row[] = [];
  let from = 0;
  for (const [index, date] of dates.entries()) {
    const hasNeighbour = (dates[index + 1]?.start ?? Infinity) - date.end <= CAPTION_REACH;
    const reach = hasNeighbour ? HEADER_REACH : CAPTION_REACH + WORD_REACH;
    const captions = captionsBetween(text, Math.max(from, date.start - reach), date.start);
    const row = rows[rows.length - 1];
    if (row && captions.length === 0 && date.start - from <= CAPTION_REACH) row.dates.push(date);
    else rows.push({ from, captions, dates: [date] });
    from = date.end;
  }
  return rows;
}

/** One label for each date, where the captions are a header row or a column of their own. */
function headerLabels(text: string, { captions, dates }: Row): DateLabel[] | null {
  // A label said twice is a translation, or heads a column left empty.
  const distinct = captions.filter(({ label }, index) => label !== captions[index + 1]?.label);
  const header = (distinct.length < dates.length ? captions : distinct).slice(-dates.length);
  const [first, last] = [header[0], header[dates.length - 1]];
  if (!first || !last || first === last) return null;
  const sharesLineWithDate = (caption: Caption) => linesBetween(text, caption.end, dates[0].start) === 0;
  const isLifespan = ALWAYS_PAST.includes(first.label) && last.label === 'expiry';
  if (sharesLineWithDate(last) && !sharesLineWithDate(first) && !isLifespan) return null;
  return header.map(({ label }) => label);
}

/** The label of a row's first date, from its own line or just above. */
function nearestLabel(text: string, { from, captions, dates: [date] }: Row, today: Day): DateLabel {
  const near = captions.filter(({ end }) => date.start - end <= CAPTION_REACH);
  const last = near[near.length - 1];
  const named = near.filter(({ label }) => label !== 'unlabelled').pop();
  if (!named || !last || linesBetween(text, named.end, last.end) > 0) return 'unlabelled';

  const linesAbove = linesBetween(text, named.end, date.start);
  const trailsEarlierDate = linesAbove > 0 && from > 0 && linesBetween(text, from, named.start) === 0;
  if (touches(text, named, date) && !trailsEarlierDate) return named.label;

  if (named.label === 'expiry' && namesLength(text.slice(named.end, date.start))) return 'unlabelled';
  const isFuture = date.date !== null && date.date > today;
  return linesAbove > 1 || (isFuture && ALWAYS_PAST.includes(named.label)) ? 'unlabelled' : named.label;
}

/** Two like dates under one label are a beginning and an end, whichever of the two labels was lost. */
function sharedLabels(
  text: string,
  { captions, dates: [first, second] }: Row,
  label: DateLabel,
): DateLabel[] {
  const caption = captions[captions.length - 1];
  const isPair = first.date && second?.date && first.date < second.date && first.shape === second.shape;
  if (!caption || !isPair) return [label];
  const isFirstsAlone =
    linesBetween(text, caption.end, first.start) === 0 && linesBetween(text, first.end, second.start) > 0;
  if (isFirstsAlone || /[A-Z]{4}/.test(text.slice(first.end, second.start))) return [label];
  if (label === 'expiry') return ['starts', 'expiry'];
  return label === 'made' || label === 'starts' ? [label, 'expiry'] : [label];
}

function labelFromSmallWords(text: string, { start, end }: PrintedDate): DateLabel {
  const before = text.slice(Math.max(0, start - WORD_REACH), start);
  const after = text.slice(end, end + WORD_REACH);
  const found =
    TRAILING_WORDS.find(([, words]) => words.test(after)) ??
    LEADING_WORDS.find(([, words]) => words.test(before));
  return found?.[0] ?? 'unlabelled';
}

/** Gives each date the label that the words around it do. */
export function labelDates(text: string, dates: PrintedDate[], today: Day): PrintedDate[] {
  return rowsOf(text, dates).flatMap((row) => {
    const labels = headerLabels(text, row) ?? sharedLabels(text, row, nearestLabel(text, row, today));
    return row.dates.map((date, column) => {
      const label = date.shape.label ?? labels[column] ?? 'unlabelled';
      if (label === 'due' && THEN_DISCOUNT.test(text.slice(date.end, date.end + CAPTION_REACH)))
        return { ...date, label: 'discount' };
      return { ...date, label: label === 'unlabelled' ? labelFromSmallWords(text, date) : label };
    });
  });
}
