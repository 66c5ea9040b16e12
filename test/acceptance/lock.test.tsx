import { screen } from '@testing-library/react-native';
import { createPhone } from '../fakes/phone';
import {
  enterPin,
  expectNoText,
  expectText,
  happen,
  openApp,
  openAppWith,
  openTab,
  reopenApp,
  tap,
  type,
} from '../support/app';
import { startWith } from '../support/services';

async function phoneWithPin(entries = [{}]) {
  const { phone, lock, reminders } = await startWith(entries);
  await lock.setPin('1234');
  await reminders.sync();
  return phone;
}

async function unlockedApp(entries?) {
  const phone = await openApp(await phoneWithPin(entries));
  await enterPin('1234');
  return phone;
}

test('check 9, PIN lockout', async () => {
  const phone = await openAppWith([{}]);
  await openTab('Settings');
  await tap('Set PIN');
  await enterPin('1234');
  await enterPin('1234');
  expect(phone.security.isSwitcherBlank).toBe(true);
  await reopenApp(phone);
  for (let tries = 0; tries < 5; tries++) await enterPin('9999');

  expectText(/Try again in 30 s/);
  await happen(() => phone.advanceBy(29_000));
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  await happen(() => phone.advanceBy(1000));
  await enterPin('1234');
  expectText('Laptop warranty');
});

test('nothing is drawn before the PIN, and the tap that started the app waits behind it', async () => {
  const phone = await phoneWithPin();
  phone.advanceTo('2027-06-01 09:00');
  phone.scheduler.tap(phone.scheduler.shown[0], 'renew');
  await openApp(phone);
  expect(screen.queryAllByText(/Laptop/, { includeHiddenElements: true })).toHaveLength(0);
  expect(phone.pendingTimes()).toHaveLength(2);
  expectText('Enter your PIN to finish that');
  expect(phone.scheduler.shown).toHaveLength(1);
  await enterPin('1234');
  expectText('Marked as done.');
  expect(phone.scheduler.shown).toEqual([]);
});

test('leaving locks over dialogs; a link waits, and a half-typed item survives both', async () => {
  const phone = await unlockedApp();
  await tap('Add');
  type('Title', 'Half typ');
  await tap('Pick a date');
  await happen(() => phone.setPresence('background'));
  await happen(() => phone.setPresence('active'));
  expectNoText('Pick a date');
  await enterPin('1234');
  await tap('Cancel');

  await happen(() => phone.setPresence('background'));
  await happen(() => phone.openLink(phone.widget[0].content.rows[0].link));
  expect(screen.queryAllByText('Details', { includeHiddenElements: true })).toHaveLength(0);
  await enterPin('1234');
  expectText('Details');
  await tap('Back');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half typ');
});

test.each([
  [119, 'Export CSV'],
  [121, 'Enter your PIN'],
])('after %i s at a share sheet, the app shows %s', async (seconds, text) => {
  const phone = await unlockedApp();
  phone.files.whileSharing = async () => phone.setPresence('background');
  await openTab('Settings');
  await tap('Export CSV');
  expectNoText('Export CSV');
  await happen(() => phone.advanceBy(seconds * 1000));
  await happen(() => phone.setPresence('active'));
  expectText(text);
});

test('changing and removing the PIN need the current one', async () => {
  const phone = await unlockedApp();
  await openTab('Settings');
  await tap('Change PIN');
  for (const pin of ['1234', '567890', '567891']) await enterPin(pin);
  expectText('The two did not match. Start again.');
  for (const pin of ['567890', '567890']) await enterPin(pin);
  await tap('Remove PIN');
  await enterPin('1234');
  expectText('Wrong PIN. Try again.');
  await enterPin('567890');
  expectText('Set PIN');
  expect(phone.security).toMatchObject({ secret: null, isSwitcherBlank: false });
  expect(phone.scheduler.pending[0].title).toBe('Laptop warranty');
});

test('a fingerprint unlocks once it is switched on, and only the right one', async () => {
  const phone = await unlockedApp();
  phone.security.finger = 'wrong';
  await openTab('Settings');
  await tap('Fingerprint or face unlock', 'switch');
  await reopenApp(phone);
  await tap('Fingerprint or face unlock');
  expectText('Enter your PIN');
  phone.security.finger = 'right';
  await tap('Fingerprint or face unlock');
  expectText('Laptop warranty');
});

test('a secure store that cannot be read keeps the app locked', async () => {
  const phone = await phoneWithPin();
  phone.security.isUnreadable = true;
  await openApp(phone);
  expectText('The lock could not be checked');
  phone.security.isUnreadable = false;
  await tap('Try again');
  expectText('Enter your PIN');
});

test('a PIN left in the keychain by an earlier install is cleared', async () => {
  const { security } = await phoneWithPin();
  await openApp(Object.assign(await createPhone(), { security }));
  expectText('No items yet');
});

test('Forgot PIN erases everything, down to the bytes of the database', async () => {
  const phone = await phoneWithPin();
  phone.advanceTo('2027-06-01 09:00');
  await openApp(phone);
  const { sweeps } = phone.files;
  await tap('Forgot PIN');
  await tap('Erase all data');
  await tap('Erase');

  expectText('No items yet');
  expect(phone.scheduler.centre.get()).toMatchObject({ pending: [], shown: [] });
  expect(phone.security.secret).toBeNull();
  expect(phone.widget[0].content).toMatchObject({ rows: [], nothingDue: 'Nothing due.' });
  expect(phone.files.sweeps).toBe(sweeps + 1);
  expect(await phone.disk.query('SELECT name FROM settings UNION SELECT id FROM reminders')).toEqual([]);
  expect(phone.disk.bytes().includes('Laptop')).toBe(false);
});
