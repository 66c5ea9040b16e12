import { screen } from '@testing-library/react-native';
import { createPhone } from '../fakes/phone';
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
  reopenApp,
  tap,
  type,
} from '../support/app';

test('check 2, default reminders', async () => {
  const phone = await openAppWith();
  await addItem('Laptop warranty', '01/07/2027');
  expect(phone.pendingTimes()).toEqual(['2027-06-01 09:00', '2027-06-24 09:00', '2027-06-30 09:00']);
  expect(phone.scheduler.pending[1]).toMatchObject({
    title: 'Laptop warranty',
    body: 'Expires in 7 days, on 1 Jul 2027',
  });
});

test('check 2, default reminders, once 09:00 has passed', async () => {
  const phone = await openAppWith([], { at: '2027-06-01 09:01' });
  await addItem('Laptop warranty', '01/07/2027');
  expect(phone.pendingTimes()).toEqual(['2027-06-24 09:00', '2027-06-30 09:00']);
});

test('check 3, closed-app reminder', async () => {
  const phone = await openAppWith();
  await addItem('Eye drops', '2 Jun 2027', async () => {
    await tap(/^Reminder time/);
    type('Hour (0–23)', '8');
    type('Minute', '2');
    await tap('Set time');
  });
  screen.unmount();

  phone.advanceTo('2027-06-01 08:01');
  expect(phone.scheduler.shown).toEqual([]);
  phone.advanceTo('2027-06-01 08:02');
  expect(phone.scheduler.shown).toMatchObject([
    { title: 'Eye drops', body: 'Expires tomorrow, on 2 Jun 2027' },
  ]);

  phone.scheduler.tap(phone.scheduler.shown[0]);
  await openApp(phone);
  expectText('Mark renewed');
  expectText('Eye drops');
});

test('check 4, custom offsets', async () => {
  const phone = await openAppWith([{}]);
  await openRow('Laptop warranty');
  await tap('Edit');
  for (const offset of ['30 days', '7 days', '1 day']) await tap(`Remove: ${offset} before`);
  await tap('New reminder');
  type('Days before', '14');
  await tap('Add');
  await tap('New reminder');
  await tap('On the day');
  await tap('Save');
  expect(phone.pendingTimes()).toEqual(['2027-06-17 09:00', '2027-07-01 09:00']);
  expectText('Within 30 days');
});

test('check 12, language', async () => {
  const phone = await openAppWith([{}]);
  await openTab('Settings');
  await choose('বাংলা');
  await openTab('হোম');
  expectText('30 দিনের মধ্যে');
  expectText('1 জুলাই 2027');
  expect(phone.scheduler.pending[1].body).toBe('7 দিন পরে মেয়াদ শেষ, 1 জুলাই 2027 তারিখে'.normalize());
  expect(phone.widget[0].content).toMatchObject({
    heading: 'দিন বাকি',
    rows: [{ date: '1 জুলাই 2027', daysLeft: '30 দিন' }],
  });
  expect(phone.scheduler.centre.get().labels.channel).toBe('রিমাইন্ডার');
});

test('the notification of a deleted item opens Home', async () => {
  const phone = await openAppWith([{}]);
  await happen(() => phone.advanceTo('2027-06-01 09:00'));
  await openRow('Laptop warranty');
  await tap('Delete');
  await tap('Delete');
  expect(phone.pendingTimes()).toEqual([]);
  await openTab('Settings');
  await happen(() => phone.scheduler.tap(phone.scheduler.shown[0]));
  expectText('No items yet');
});

test('a refusal at the first Save keeps the item and shows the banner until it is fixed', async () => {
  const phone = await createPhone();
  phone.scheduler.set({ permission: 'askable' });
  phone.scheduler.answerToPrompt = 'denied';
  await openApp(phone);
  expectNoText(/Notifications are off/);
  expect(await phone.scheduler.permissionStatus()).toBe('askable');

  await addItem('Passport', '2027-09-01');
  expectText('Passport');
  await tap('Turn on');
  expect(phone.openedPages).toEqual(['notifications']);

  phone.scheduler.set({ permission: 'granted' });
  await happen(() => phone.setPresence('active'));
  expectNoText(/Notifications are off/);
  expect(phone.pendingTimes()).toHaveLength(3);
});

test('Android 14 is asked for exact alarms once, after the first Save', async () => {
  const phone = await openAppWith([], { android: true });
  await addItem('Passport', '2027-07-01');
  await tap('Open settings');
  expect(phone.openedPages).toEqual(['exactAlarms']);
  await reopenApp(phone);
  await addItem('Visa', '2027-07-02');
  expectNoText('Get reminders on the minute');
});

test('the editor says when no reminder would fire, and offers one on the day', async () => {
  const phone = await openAppWith([], { at: '2027-06-01 20:00' });
  await addItem('Gas bill', '2/6/27', async () => {
    expectText('No reminder will fire for this date.');
    await tap('Remind me on the day');
    expectText('You will be reminded on 2 Jun 2027, at 9:00 AM.');
  });
  expect(phone.pendingTimes()).toEqual(['2027-06-02 09:00']);
});

test('Detail marks the reminders beyond the 60 as queued', async () => {
  const nearer = Array.from({ length: 20 }, (_, index) => ({ title: `Near ${index}` }));
  await openAppWith([...nearer, { title: 'Far', dueDate: '2028-01-01' }]);
  type('Search', 'far');
  await openRow('Far');
  expect(screen.getAllByText('Queued')).toHaveLength(3);
});

test('new defaults apply to new items only', async () => {
  const phone = await openAppWith([{ offsets: [30] }]);
  await openTab('Settings');
  await tap('Remove: 30 days before');
  await tap('Remove: 7 days before');
  await tap(/^Reminder time/);
  await choose('6:00 PM');
  await tap('Set time');
  await openTab('Home');
  await addItem('Visa', '10 Aug 2027');
  expect(phone.pendingTimes()).toEqual(['2027-06-01 09:00', '2027-08-09 18:00']);
});

test('Home points out reminders that fell due while the app was closed', async () => {
  const phone = await openAppWith([{}, { title: 'Passport', dueDate: '2030-01-01' }]);
  screen.unmount();
  phone.advanceTo('2027-06-25 10:00');
  await openApp(phone);
  expectText('1 reminder fell due while you were away');
  await tap('Dismiss');
  await reopenApp(phone);
  expectNoText(/while you were away/);
});
