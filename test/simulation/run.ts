import { emptyCounts, simulateHousehold } from './household';

async function simulate(households = 1000, firstSeed = 1) {
  const counts = emptyCounts();
  for (let seed = firstSeed; seed < firstSeed + households; seed++) {
    await simulateHousehold(seed, counts).catch(({ message }) => {
      console.error(message);
      process.exitCode = 1;
    });
  }
  console.table(counts);
}

void simulate(...process.argv.slice(2).map(Number));
