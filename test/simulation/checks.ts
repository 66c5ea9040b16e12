import assert from 'node:assert/strict';
import { localTime, remindersOf, shift } from './model';

const STORED = [
  'title',
  'dueDate',
  'anchorDay',
  'status',
  'offsets',
  'reminderTime',
  'snoozedUntil',
  'cost',
  'notes',
  'renewals',
];
const SCRIPTS = { en: /^[A-Z]/, hi: /[क-ह]/, bn: /[ক-হ]/ };
const ASKS_TO_OPEN = /Open Dinbaki to|ऐप खोलें|অ্যাপটি খুলুন/;

const timeOf = ({ subject }) => localTime(subject.wall * 60_000, 'UTC');
const keyOf = (notice) => `${timeOf(notice)} ${notice.subject.itemId} ${notice.subject.dueDate}`;
const dueBetween = (items, from, to) =>
  items
    .flatMap((item) => remindersOf(item, from, shift(to.slice(0, 10), Math.max(0, ...item.offsets))))
    .filter(({ time }) => time <= to);

/** Also gives new items in the model the ids that the app chose. */
export async function checkNothingLost(world) {
  const rows = await world.phone.disk.query(
    'SELECT *, (SELECT count(*) FROM renewals WHERE itemId = items.id) AS renewals FROM items',
  );
  const summary = (items) =>
    items
      .map((item) => STORED.map((field) => item[field]).join('|'))
      .sort()
      .join('\n');
  assert.equal(
    summary(rows.map((row) => ({ ...row, offsets: JSON.parse(row.offsets) }))),
    summary(world.items),
  );
  for (const item of world.items) item.id ??= rows.find(({ title }) => title === item.title).id;
}

export function checkSoonestArmed(world) {
  const { pending, dropped } = world.phone.scheduler.centre.get();
  assert.equal(dropped.length, 0, 'a dropped alarm was not armed again');

  // Hours that come round again after a flight west are left to the check on doubles.
  const from = world.latestLocalTime;
  const yearAhead = shift(world.today(), 365);
  const armed = new Map(
    pending
      .filter((notice) => notice.subject && timeOf(notice) > from)
      .map((notice) => [keyOf(notice), notice]),
  );
  const armedUntil = pending.length === 60 ? timeOf([...armed.values()].at(-1)) : '9999';

  const required = world.items.flatMap((item) => remindersOf(item, from, yearAhead));
  for (const { key, time } of required)
    assert(armed.has(key) || world.shownKeys.has(key) || time >= armedUntil, `${key} is not armed`);

  const known = new Map(required.map((reminder) => [reminder.key, reminder]));
  for (const [key, notice] of armed) {
    const reminder = known.get(key) ?? wanted(world, notice);
    assert.equal(notice.title, reminder?.item.title, `${key} is armed but stale`);
    assert.equal(localTime(notice.fireAt, world.phone.zone), reminder.time);
    assert.match(notice.body, SCRIPTS[world.language]);
  }
}

const chargedFor = ({ items, today }, { subject }) =>
  items.find(({ id, autoRenew }) => id === subject.itemId && autoRenew && subject.dueDate < today());

function wanted({ items }, notice) {
  const item = items.find(({ id }) => id === notice.subject.itemId);
  const key = keyOf(notice);
  return item && remindersOf(item, '', notice.subject.dueDate).find((reminder) => reminder.key === key);
}

/** Checks what has been shown since the last call, and that all that fell due between two local times has been. */
export function checkDeliveries(world, from, to) {
  const { phone, counts, shownKeys } = world;
  const deliveries = phone.scheduler.deliveries.splice(0).filter(({ subject }) => subject);

  for (const notice of deliveries) {
    const key = keyOf(notice);
    counts.delivered++;
    assert(!shownKeys.has(key), `${key} was shown twice`);
    shownKeys.add(key);
    if (ASKS_TO_OPEN.test(notice.body)) world.toldToOpenAt = timeOf(notice);

    const isCatchUp =
      notice.fireAt === world.openedAt && timeOf(notice) <= localTime(notice.fireAt, phone.zone);
    const isOnTime = isCatchUp || localTime(notice.fireAt, world.knownZone) === timeOf(notice);
    const owner = wanted(world, notice)?.item ?? (isCatchUp && chargedFor(world, notice));
    if (isOnTime && owner?.title === notice.title) continue;
    assert(world.isBehind, `${key} was stale or at the wrong time`);
    counts.staleWhileBehind++;
  }

  for (const { key, time, item } of from < to ? dueBetween(world.items, from, to) : []) {
    const isCoveredByCatchUp = deliveries.some(
      ({ subject, fireAt }) => subject.itemId === item.id && fireAt === world.openedAt,
    );
    if (shownKeys.has(key) || isCoveredByCatchUp) continue;
    const excuse = Object.entries({
      missedWithoutPermission: world.wasDenied,
      missedWhenDropped: world.wereDropped,
      missedAfterAskingToOpen: world.toldToOpenAt && time >= world.toldToOpenAt,
      missedWhileBehind: world.isBehind,
    }).find(([, applies]) => applies);
    assert(excuse, `${key} was missed`);
    counts[excuse[0]]++;
  }
}
