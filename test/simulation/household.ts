import assert from 'node:assert/strict';
import { createPhone } from '../fakes/phone';
import { createRandom } from '../support/random';
import { ACTIONS } from './actions';
import { checkDeliveries, checkNothingLost, checkSoonestArmed } from './checks';
import { localTime, rolled } from './model';
import { idle, launch } from './process';

const ZONES = ['Asia/Kolkata', 'Asia/Dhaka', 'Europe/London', 'Pacific/Honolulu', 'Pacific/Auckland'];
const MINUTE_MS = 60_000;
const DAY_MINUTES = 1440;

/** "Behind" is from a kill or a refused call until the next open, when the app cannot have finished its work. */
export const emptyCounts = () => ({
  households: 0,
  opens: 0,
  changes: 0,
  kills: 0,
  refusedCalls: 0,
  zoneChanges: 0,
  delivered: 0,
  missedWithoutPermission: 0,
  missedWhenDropped: 0,
  missedAfterAskingToOpen: 0,
  missedWhileBehind: 0,
  staleWhileBehind: 0,
});

function passTime(world, advance) {
  const from = world.latestLocalTime;
  advance();
  const to = localTime(world.phone.now, world.knownZone);
  checkDeliveries(world, from, to);
  world.latestLocalTime = from > to ? from : to;
}

/** Does one thing in the app, sometimes with the system refusing calls or killing the process on the way. */
async function attempt(world, run, { perform, isOpening, items = world.items, language = world.language }) {
  const { phone, random, counts } = world;
  const services = await run.services;
  const { commits, listings } = run;
  const refusalShare = random.chance(0.04) ? 0.3 : 0;
  const { refusedCalls } = counts;
  phone.scheduler.refuses = () => random.chance(refusalShare) && ++counts.refusedCalls > 0;
  run.stepsToLive = random.chance(0.08) ? random.between(0, random.pick([8, 16, 70])) : Infinity;

  let isAcknowledged = false;
  await Promise.race([perform(services).then(() => (isAcknowledged = true)), idle()]);
  await idle();
  if (run.isDead) {
    counts.kills++;
    await run.end();
  }

  const isSaved = isAcknowledged || run.commits > commits;
  const isBehind =
    run.isDead || counts.refusedCalls > refusedCalls || (world.isBehind && run.listings === listings);
  if (isSaved) Object.assign(world, { items, language });
  world.isBehind ||= isBehind;
  // The hours that a flight east has skipped.
  passTime(world, () => (world.knownZone = phone.zone));

  if (isAcknowledged || (isSaved && isOpening))
    world.items = world.items.map((item) => rolled(item, world.today()));
  Object.assign(world, { isBehind, wasDenied: phone.scheduler.centre.get().permission !== 'granted' });
  if (!run.isDead || world.items.some(({ id }) => !id)) await checkNothingLost(world);
  if (world.isBehind || world.wasDenied) return;
  Object.assign(world, { wereDropped: false, toldToOpenAt: null });
  checkSoonestArmed(world);
}

async function visit(world) {
  const { phone, random, counts } = world;
  const run = launch(phone);
  counts.opens++;
  world.openedAt = phone.now;
  await attempt(world, run, { perform: ({ catchUp }) => catchUp(), isOpening: true });
  for (let left = random.between(0, 3); left > 0 && !run.isDead; left--) {
    counts.changes++;
    await attempt(world, run, random.pick(Object.values(ACTIONS))(world));
  }
  await run.end();
  assert.equal(
    phone.errors
      .splice(0)
      .filter(({ message }) => !message.startsWith('The system refused'))
      .join(),
    '',
  );
}

function stayAway(world) {
  const { phone, random, counts } = world;
  if (random.chance(world.wasDenied ? 0.5 : 0.02)) {
    phone.scheduler.set({ permission: world.wasDenied ? 'granted' : random.pick(['denied', 'channelOff']) });
    world.wasDenied = true;
  }
  if (random.chance(0.03)) {
    phone.scheduler.dropAlarms();
    world.wereDropped = true;
  }
  if (random.chance(0.1)) {
    phone.zone = random.pick(ZONES.filter((zone) => zone !== phone.zone));
    counts.zoneChanges++;
  }
  const longestDays = random.chance(0.02) ? 450 : random.pick([0.5, 0.5, 3, 10, 30]);
  passTime(world, () => phone.advanceBy(random.between(1, longestDays * DAY_MINUTES) * MINUTE_MS));
}

/** Three years of one household. Throws at the first broken promise. */
export async function simulateHousehold(seed, counts) {
  const random = createRandom(seed);
  const phone = await createPhone({ zone: random.pick(ZONES), android: random.chance(0.5) });
  const world = {
    phone,
    random,
    counts,
    items: [],
    language: 'en',
    serial: 0,
    shownKeys: new Set(),
    knownZone: phone.zone,
    latestLocalTime: localTime(phone.now, phone.zone),
    today: () => localTime(phone.now, phone.zone).slice(0, 10),
  };
  let mostPending = 0;
  phone.scheduler.centre.subscribe(
    () => (mostPending = Math.max(mostPending, phone.scheduler.pending.length)),
  );

  try {
    for (const end = phone.now + 3 * 365 * DAY_MINUTES * MINUTE_MS; phone.now < end; stayAway(world))
      await visit(world);
    assert(mostPending <= 60, `${mostPending} were pending at once`);
    counts.households++;
  } catch (error) {
    throw new Error(`Household ${seed}, ${localTime(phone.now, phone.zone)}: ${error.message}`, {
      cause: error,
    });
  } finally {
    phone.disk.close();
  }
}
