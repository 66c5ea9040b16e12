import { screen } from '@testing-library/react-native';
import {
  addItem,
  choose,
  expectNoText,
  expectText,
  happen,
  openApp,
  openAppWith,
  openRow,
  openTab,
  tap,
  type,
} from '../support/app';
import { everyDays, rupees } from '../support/items';
import { startWith } from '../support/services';

async function openRenewal(item) {
  const phone = await openAppWith([{ title: 'Pack', ...item }], { at: '2027-06-15 10:00' });
  await openRow('Pack');
  await tap('Renew with changes');
  return phone;
}

test('a late recharge counts from today, and a different amount leaves the cost alone', async () => {
  await openRenewal({ dueDate: '2027-06-10', ...everyDays(28), cost: rupees(299) });
  expectNoText('Skip missed periods');
  await choose(/Count from today/);
  type('Amount paid', '349');
  await tap('Renew');
  for (const text of ['10 Jun 2027 to 13 Jul 2027', '₹349', '₹299', 'Undo']) expectText(text);
});

test('skipping missed periods logs one renewal', async () => {
  await openRenewal({ dueDate: '2027-01-31', recurrence: 'monthly' });
  await choose(/Skip missed periods/);
  await tap('Renew');
  expectText('31 Jan 2027 to 30 Jun 2027');
  expect(screen.getAllByText(/^Recorded on/)).toHaveLength(1);
});

test('a one-off stays active with a scanned new date', async () => {
  const phone = await openRenewal({});
  phone.camera.printed = 'Date of expiry 14/06/2037';
  await tap('Renew');
  expectText(/Enter a date/);
  for (const step of ['Scan date', 'Take photo', 'Use 14 Jun 2037', 'Renew']) await tap(step);
  expectText('Renewed. Next due 14 Jun 2037.');
});

test('a finished one-off offers the next one, without a date; Duplicate keeps the date', async () => {
  await openAppWith([{ notes: 'Blue folder' }]);
  await openRow('Laptop warranty');
  await tap('Mark renewed');
  for (const [action, dueDate] of [
    ['Add the next one', ''],
    ['Duplicate', '1 Jul 2027'],
  ]) {
    await tap(action);
    expectText('New item');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Blue folder');
    expect(screen.getByLabelText('Due date')).toHaveDisplayValue(dueDate);
    await tap('Back');
  }
});

test('a template fills category, period and offsets, and leaves the date and a typed title', async () => {
  const phone = await openAppWith();
  await addItem('Mine', '1 Jan 2030', () => choose('Passport'));
  expect(phone.pendingTimes()).toEqual(
    ['2029-01-01', '2029-04-06', '2029-06-05', '2029-12-02'].map((day) => `${day} 09:00`),
  );
  await openRow('Mine');
  expectText('Document');
  expectText('Every 10 years');
});

test('three staged reminders cannot renew three times', async () => {
  const phone = await openAppWith([{ recurrence: 'yearly' }]);
  await happen(() => phone.advanceTo('2027-06-30 12:00'));
  expect(phone.scheduler.shown).toHaveLength(3);
  for (const notice of phone.scheduler.shown) await happen(() => phone.scheduler.tap(notice, 'renew'));
  expectText('Renewed. Next due 1 Jul 2028.');
});

test.each([['Mark renewed'], ['Edit', 'Save']])(
  'Remind me tomorrow adds one reminder, which %s clears',
  async (...steps) => {
    const phone = await openAppWith([{ offsets: [30] }]);
    await happen(() => phone.advanceTo('2027-06-01 09:30'));
    await happen(() => phone.scheduler.tap(phone.scheduler.shown[0], 'snooze'));
    expect(phone.pendingTimes()).toEqual(['2027-06-02 09:00']);
    expect(phone.scheduler.pending[0].body).toBe('Expires in 29 days, on 1 Jul 2027');
    for (const step of steps) await tap(step);
    expect(phone.pendingTimes()).toEqual([]);
  },
);

test('saving an open editor does not take back a renewal made meanwhile', async () => {
  const phone = await openAppWith([{ recurrence: 'yearly' }]);
  await openRow('Laptop warranty');
  await tap('Edit');
  type('Title', 'Laptop cover');
  await happen(() => phone.advanceTo('2027-06-01 09:00'));
  await happen(() => phone.scheduler.tap(phone.scheduler.shown[0], 'renew'));
  await tap('Back');
  await tap('Save');
  expectText('Laptop cover');
  expectText('1 Jul 2028');
});

test('Reminder check shows how far reminders reach, sends a test within the 60, and opens Android’s pages', async () => {
  const { phone, store } = await startWith(Array(21).fill({}), { android: true });
  await store.changeSettings({ permissionsAsked: true });
  await openApp(phone);
  await openTab('Settings');
  await tap('Reminder check');
  expectText('1 Jun 2027, 9:00 AM · Laptop warranty');
  expectText('Scheduled up to 30 Jun 2027');
  await tap('Send a test notification');
  expect(phone.pendingTimes()).toHaveLength(60);
  await happen(() => phone.advanceBy(5000));
  expect(phone.scheduler.shown).toMatchObject([{ title: 'Test reminder' }]);
  for (const page of ['Exact alarms', 'Battery saver', 'Pause app activity if unused']) await tap(page);
  expect(phone.openedPages).toEqual(['exactAlarms', 'batterySaver', 'unusedApps']);
});

test('a new date must be later than the present one', async () => {
  await openRenewal({});
  type('New date', '1 Jun 2027');
  await tap('Renew');
  expectText('Enter a date after 1 Jul 2027.');
});

test('saving an edit reached from a notification leads back to the half-typed item under it', async () => {
  const phone = await openAppWith([{}]);
  await tap('Add');
  type('Title', 'Half typ');
  await happen(() => phone.advanceTo('2027-06-01 09:00'));
  await happen(() => phone.scheduler.tap(phone.scheduler.shown[0]));
  for (const step of ['Edit', 'Save', 'Back']) await tap(step);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half typ');
});
