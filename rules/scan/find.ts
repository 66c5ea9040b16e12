import { CLAIMED, matchAt, placesOf } from './patterns';
import { CODED } from './shapes/coded';
import { NAMED } from './shapes/named';
import { PUNCTUATED, WITH_FULL_YEAR, WITH_SHORT_YEAR } from './shapes/numeric';
import type { Shape, Sighting } from './types';

/** Where two shapes fit the same digits, the earlier one has them. */
const FAMILIES = [CODED, PUNCTUATED, NAMED, WITH_FULL_YEAR, WITH_SHORT_YEAR];

function sightingsAt(places: number[], shape: Shape, text: string): Sighting[] {
  const sightings: Sighting[] = [];
  let end = 0;
  for (const start of places) {
    const match = start >= end && matchAt(shape.pattern, text, start);
    if (!match) continue;
    const [printed, first = '', second = '', third = ''] = match;
    end = start + printed.length;
    sightings.push({ start, end, shape, readings: shape.read(first, second, third) });
  }
  return sightings;
}

function claim(text: string, sightings: Sighting[]): string {
  let claimed = '';
  for (const { start, end } of sightings)
    claimed += text.slice(claimed.length, start) + CLAIMED.repeat(end - start);
  return claimed + text.slice(claimed.length);
}

/** Everything in a normalised text that has a date's shape, in reading order. */
export function findSightings(text: string): Sighting[] {
  const found: Sighting[] = [];
  let unclaimed = text;
  for (const { hint, opening, shapes } of FAMILIES) {
    let places = !hint || hint.test(unclaimed) ? placesOf(opening, unclaimed) : [];
    for (const shape of shapes) {
      if (places.length === 0) break;
      const sightings = sightingsAt(places, shape, unclaimed);
      if (sightings.length === 0) continue;
      sightings.forEach((sighting) => found.push(sighting));
      unclaimed = claim(unclaimed, sightings);
      places = places.filter((place) => unclaimed[place] !== CLAIMED);
    }
  }
  return found.sort((one, other) => one.start - other.start);
}
