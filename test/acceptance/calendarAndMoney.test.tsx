import { screen } from '@testing-library/react-native';
import {
  addItem,
  choose,
  expectNoText,
  expectText,
  happen,
  openAppWith,
  openRow,
  openTab,
  reopenApp,
  tap,
  type,
} from '../support/app';
import { everyDays, rupees } from '../support/items';

test('check 7, monthly total', async () => {
  await openAppWith();
  await openTab('Money');
  expectText('Add a cost to an item to see spending.');
  await openTab('Home');
  for (const [period, cost] of [
    ['Monthly', '300'],
    ['Yearly', '1200'],
  ]) {
    await addItem(`Paid ${period}`, '15/07/2027', async () => {
      await choose('Subscription');
      await choose(period);
      type('Cost', cost);
    });
  }
  await openTab('Money');
  for (const text of ['₹400', 'INR', '₹4,800']) expectText(text);
});

test('this month’s spend stays after a payment, against a budget that is kept', async () => {
  const bills = [
    { title: 'Power', recurrence: 'monthly', cost: rupees(500) },
    { title: 'Visa', dueDate: '2027-07-15', cost: rupees(200) },
    { title: 'Domain', recurrence: 'yearly', cost: 1000, currency: 'JPY' },
  ];
  const phone = await openAppWith(bills, { at: '2027-07-01 10:00' });
  await openTab('Money');
  expectNoText(/left$/);
  await happen(() => type('Budget', '875'));
  await reopenApp(phone);
  await openRow('Power');
  await tap('Mark renewed');
  await tap('Back');
  await openTab('Money');
  expectText('Close to the limit: ₹175 left');
  await choose('July 2027: ₹700');
  expectText('1 Jul 2027 · ₹500 · Paid');
  await choose('JPY');
  expectText('¥83');
});

test('the calendar shows later repeats, opens an item, and starts one on the chosen day', async () => {
  await openAppWith([{ title: 'Recharge', category: 'subscription', ...everyDays(28) }]);
  const dottedDays = () => screen.queryAllByRole('radio', { name: /2027, Subscription/ });
  await openTab('Calendar');
  expect(dottedDays()).toHaveLength(0);
  await tap('Next month');
  expect(dottedDays()).toHaveLength(2);
  await choose('Thursday, 29 July 2027, Subscription');
  await openRow('Recharge');
  expectText('Every 28 days');
  await tap('Back');
  await tap('Add');
  expect(screen.getByLabelText('Due date')).toHaveDisplayValue('29 Jul 2027');
  await tap('Back');
  await tap('Today');
  expectText('Tuesday, 1 June 2027');
});
