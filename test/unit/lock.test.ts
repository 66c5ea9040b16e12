import { settled, start, startWith } from '../support/services';

async function lockedApp(entries = []) {
  const app = await startWith(entries);
  await app.lock.setPin('1234');
  return app;
}

async function failFiveTimes({ lock }) {
  for (let tries = 0; tries < 5; tries++) await lock.unlock('0000');
}

async function secondsToWaitAfterRestart(phone) {
  const { lock } = await start(phone);
  await lock.load();
  return ((lock.pin.state.get().lockUntil ?? phone.uptime) - phone.uptime) / 1000;
}

test('each run of five wrong tries doubles the wait, and success resets it', async () => {
  const app = await lockedApp();
  for (const seconds of [30, 60, 120]) {
    await failFiveTimes(app);
    expect(await secondsToWaitAfterRestart(app.phone)).toBe(seconds);
    expect(await app.lock.unlock('1234')).toBe(false);
    app.phone.advanceBy(seconds * 1000);
  }
  expect(await app.lock.unlock('1234')).toBe(true);
  await failFiveTimes(app);
  expect(await secondsToWaitAfterRestart(app.phone)).toBe(30);
});

test.each([1, -1])('moving the clock by %i day leaves the wait as it was', async (days) => {
  const app = await lockedApp();
  await failFiveTimes(app);
  app.phone.advanceBy(10_000);
  app.phone.now += days * 86_400_000;
  expect(await secondsToWaitAfterRestart(app.phone)).toBe(20);
});

test('after a reboot only the time since then counts, and the old deadline is forgotten', async () => {
  const app = await lockedApp();
  const { uptime } = app.phone;
  await failFiveTimes(app);
  app.phone.uptime = 12_000;
  expect(await secondsToWaitAfterRestart(app.phone)).toBe(18);
  app.phone.uptime = uptime;
  expect(await secondsToWaitAfterRestart(app.phone)).toBe(0);
});

test('the same PIN is stored differently each time, and never in the database', async () => {
  const [one, other] = [await lockedApp(), await lockedApp()];
  const { pinHash } = JSON.parse(one.phone.security.secret);
  expect(other.phone.security.secret).not.toContain(pinHash);
  expect(one.phone.disk.bytes().includes(pinHash)).toBe(false);
});

test('with a PIN no title is in any notification or widget data, until the user says so', async () => {
  const { phone, lock } = await startWith([{}]);
  const outside = async () =>
    settled().then(() => JSON.stringify([phone.scheduler.centre.get(), phone.widget]));
  phone.advanceTo('2027-06-01 09:00');
  await lock.setPin('1234');
  expect(await outside()).not.toMatch(/laptop|warranty|expires/i);
  expect(phone.pendingTimes()).toHaveLength(2);
  await lock.hideNames(false);
  expect(await outside()).toContain('Laptop warranty');
});
