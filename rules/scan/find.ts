import { CLAIMED } from './patterns';
import { CODED_SHAPES } from './shapes/coded';
import { NAMED_SHAPES } from './shapes/named';
import { LOOSE_SHAPES, PUNCTUATED_SHAPES } from './shapes/numeric';
import type { Sighting } from './types';

/** Where two shapes fit the same digits, the earlier one has them. */
const SHAPES = [...CODED_SHAPES, ...PUNCTUATED_SHAPES, ...NAMED_SHAPES, ...LOOSE_SHAPES];

/** Everything in a normalised text that has a date's shape, in reading order. */
export function findSightings(text: string): Sighting[] {
  const sightings: Sighting[] = [];
  let unclaimed = text;
  for (const shape of SHAPES) {
    let passed = '';
    for (let match = shape.pattern.exec(unclaimed); match; match = shape.pattern.exec(unclaimed)) {
      const [printed, first = '', second = '', third = ''] = match;
      const start = match.index;
      sightings.push({
        start,
        end: start + printed.length,
        shape,
        readings: shape.read(first, second, third),
      });
      passed += unclaimed.slice(passed.length, start) + CLAIMED.repeat(printed.length);
    }
    if (passed === '') continue;
    unclaimed = passed + unclaimed.slice(passed.length);
    if (!/\d/.test(unclaimed)) break;
  }
  return sightings.sort((one, other) => one.start - other.start);
}
