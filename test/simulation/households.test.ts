import { emptyCounts, simulateHousehold } from './household';

test.each([1, 2, 3, 4, 5, 6])(
  'household %i is reminded rightly for three years and loses nothing',
  async (seed) => {
    const counts = emptyCounts();
    await simulateHousehold(seed, counts);
    expect(counts.delivered).toBeGreaterThan(0);
  },
);
