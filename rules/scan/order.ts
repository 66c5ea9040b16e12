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
const LONGEST_SHELF_LIFE_MONTHS = 60;

/** Gives the day that each sighting of one text means. */
export function settleOrder(text: string, sightings: Sighting[], today: Day): PrintedDate[] {
  const order = provenOrder(sightings);
  const isEastAsian = EAST_ASIAN_SCRIPT.test(text);
  const hasBarcode = text.includes('GTIN');
  const monthsAway = (day: Day | null) => (day ? Math.abs(monthOf(day) - monthOf(today)) : Infinity);

  return sightings.map(({ start, end, shape, readings }) => {
    const usual = readIn(order, readings);
    const { yearFirst = null } = readings;
    // East Asian packs put the year first, and so do the six digits that go with a barcode.
    const mayBeYearFirst =
      isEastAsian || (shape.runTogether && (hasBarcode || monthsAway(usual) > LONGEST_SHELF_LIFE_MONTHS));
    const date = mayBeYearFirst && monthsAway(yearFirst) < monthsAway(usual) ? yearFirst : usual;
    return { start, end, shape, date, label: 'unlabelled' };
  });
}
