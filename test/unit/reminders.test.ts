import { addDays } from '../../rules/day';
import { fieldsOf, rupees } from '../support/items';
import { settled, start, startWith } from '../support/services';

const daily = (count) =>
  Array.from({ length: count }, (_, index) => ({
    title: `Item ${index}`,
    dueDate: addDays('2027-06-10', index),
    offsets: [0],
  }));
const bodies = (notices) => notices.map(({ body }) => body);

test('the soonest 60 are armed, the last asks for the app to be opened, and opening tops them up', async () => {
  const { phone } = await startWith(daily(70));
  expect(phone.scheduler.pending).toHaveLength(60);
  expect(bodies(phone.scheduler.pending).filter((body) => body.includes('Open Dinbaki'))).toEqual([
    phone.scheduler.pending[59].body,
  ]);
  phone.advanceTo('2027-06-19 12:00');
  await start(phone);
  expect(phone.scheduler.pending.at(-1)).toMatchObject({
    title: 'Item 69',
    body: 'Expires today, 18 Aug 2027',
  });
});

test('an edit touches only that item’s reminders', async () => {
  const { phone, items, stored, reminders } = await startWith(daily(70));
  const { id } = stored()[5];
  phone.scheduler.calls = [];
  await items.edit(id, { offsets: [2] });
  await reminders.sync();
  expect(phone.scheduler.calls).toEqual([
    { name: 'cancel', id: `${id}:2027-06-15:0` },
    { name: 'schedule', id: `${id}:2027-06-15:2` },
  ]);
});

test('a nearer reminder displaces the farthest', async () => {
  const { phone, add } = await startWith(daily(70));
  phone.scheduler.calls = [];
  await add({ title: 'Near', dueDate: '2027-06-02', offsets: [0] });
  expect([phone.scheduler.pending[0].title, phone.scheduler.pending[59].title]).toEqual(['Near', 'Item 58']);
  expect(phone.scheduler.calls.map(({ name }) => name)).toEqual(['cancel', 'schedule', 'schedule']);
});

test('a refused call spares the others and is retried on the next open', async () => {
  const { phone, add, reminders } = await startWith([]);
  phone.scheduler.refuses = ({ id }) => id.endsWith(':7');
  await add({});
  expect(phone.pendingTimes()).toHaveLength(2);
  expect(reminders.state.get().failed).toBe(true);
  phone.scheduler.refuses = () => false;
  await start(phone);
  expect(phone.pendingTimes()).toHaveLength(3);
});

test('saving neither waits for the scheduler nor fails with it', async () => {
  const { phone, items, stored } = await startWith([]);
  phone.scheduler.beforeListing = () => new Promise(() => {});
  await items.add([fieldsOf()]);
  await items.add([fieldsOf()]);
  expect(stored()).toHaveLength(2);
});

test('runs never overlap', async () => {
  const { phone, reminders } = await startWith([{}]);
  let running = 0;
  const overlaps = [];
  phone.scheduler.beforeListing = async () => {
    overlaps.push(running++);
    await settled();
    running--;
  };
  await Promise.all([reminders.rearm(), settled().then(reminders.rearm), reminders.sync()]);
  expect(overlaps).toEqual([0, 0]);
});

test('alarms that were dropped but are still listed are armed again on open', async () => {
  const { phone } = await startWith([{}]);
  phone.scheduler.dropAlarms();
  await start(phone);
  phone.advanceTo('2027-07-01 00:00');
  expect(phone.scheduler.deliveries).toHaveLength(3);
});

test('of the reminders held up, the latest is shown on open, counted from today, and only once', async () => {
  const { phone } = await startWith([{}]);
  phone.scheduler.lateByMs = 90 * 24 * 3_600_000;
  phone.advanceTo('2027-06-27 10:00');
  await start(phone);
  await start(phone);
  expect(bodies(phone.scheduler.deliveries)).toEqual(['Expires in 4 days, on 1 Jul 2027']);
  expect(phone.pendingTimes()).toEqual(['2027-06-30 09:00']);
});

test.each([
  ['west does not repeat', 'Asia/Kolkata', '2027-06-01 10:00', 'Europe/London'],
  ['east does not lose', 'Europe/London', '2027-06-01 08:30', 'Asia/Kolkata'],
])('flying %s the day’s reminder', async (_, from, landing, to) => {
  const { phone } = await startWith([{}], { zone: from });
  phone.advanceTo(landing);
  phone.zone = to;
  await start(phone);
  expect(phone.pendingTimes()).toEqual(['2027-06-24 09:00', '2027-06-30 09:00']);
  expect(bodies(phone.scheduler.deliveries)).toEqual(['Expires in 30 days, on 1 Jul 2027']);
});

test('Android gets one check-in at day 75, within the 60, and only for a reminder beyond it', async () => {
  const { phone, add } = await startWith([{}], { android: true });
  expect(phone.pendingTimes()).toHaveLength(3);
  await add(...Array.from({ length: 30 }, () => ({ dueDate: '2028-06-01' })));
  expect(phone.pendingTimes()).toHaveLength(60);
  expect(
    phone.scheduler.pending.filter(({ subject }) => !subject).map(({ fireAt }) => phone.local(fireAt)),
  ).toEqual(['2027-08-15 09:00']);
});

test('an automatic item left for months has rolled on, logged each renewal and reminded meanwhile', async () => {
  const { phone } = await startWith([
    { dueDate: '2027-06-05', recurrence: 'monthly', autoRenew: true, cost: rupees(649), offsets: [1] },
  ]);
  phone.advanceTo('2027-08-20 10:00');
  expect(phone.scheduler.deliveries.map(({ subject }) => subject.dueDate)).toEqual([
    '2027-06-05',
    '2027-07-05',
    '2027-08-05',
  ]);
  await start(phone);
  const { stored, store } = await start(phone);
  expect(stored()[0].dueDate).toBe('2027-09-05');
  expect(await store.renewalsOf(stored()[0].id)).toMatchObject(
    ['08', '07', '06'].map((month) => ({ previousDue: `2027-${month}-05`, cost: 64900 })),
  );
});

test('a charge whose reminder was held up is still reported after the item has moved on', async () => {
  const { phone } = await startWith([{ recurrence: 'monthly', autoRenew: true, offsets: [1] }]);
  phone.scheduler.dropAlarms();
  phone.advanceTo('2027-07-02 10:00');
  await start(phone);
  expect(bodies(phone.scheduler.deliveries)).toEqual(['Renewed automatically on 1 Jul 2027']);
});

test('without permission, no alarm is left at the old zone’s time', async () => {
  const { phone } = await startWith([{}], { zone: 'Europe/London' });
  phone.scheduler.set({ permission: 'denied' });
  phone.zone = 'Asia/Kolkata';
  await start(phone);
  expect(phone.pendingTimes()).toEqual([]);
});
