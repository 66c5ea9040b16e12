import { type Day, monthOf } from '../day';
import type { DateOrder, PrintedDate, Readings, Sighting } from './types';

/** An impossible reading falls to the other order. */
export const readIn = (order: DateOrder, readings: Readings): Day | null =>
  readings[order] ?? readings.dayFirst ?? readings.monthFirst;

/** Day first, unless some date can only be month first and none can only be day first. */
function provenOrder(sightings: Sighting[]): DateOrder {
  const needs = (order: DateOrder, other: DateOrder) =>
    sightings.some(({ readings, shape }) => !shape.runTogether && readings[order] && !readings[other]);
  return needs('monthFirst', 'dayFirst') && !needs('dayFirst', 'monthFirst') ? 'monthFirst' : 'dayFirst';
}

const EAST_ASIAN_SCRIPT = /[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]/;

/** Gives the day that each sighting of one text means. */
export function settleOrder(text: string, sightings: Sighting[], today: Day): PrintedDate[] {
  const order = provenOrder(sightings);
  const isEastAsian = EAST_ASIAN_SCRIPT.test(text);
  const monthsAway = (day: Day) => Math.abs(monthOf(day) - monthOf(today));

  const dayOf = ({ readings, shape }: Sighting) => {
    const usual = readIn(order, readings);
    const { yearFirst } = readings;
    // East Asian packs and the six digits beside a barcode may put the year first.
    if (!yearFirst || !(isEastAsian || shape.runTogether)) return usual;
    return usual && monthsAway(usual) <= monthsAway(yearFirst) ? usual : yearFirst;
  };
  return sightings.map((sighting) => ({ ...sighting, date: dayOf(sighting), label: 'unlabelled' }));
}
