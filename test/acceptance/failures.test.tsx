import { screen } from '@testing-library/react-native';
import { addItem, expectText, openApp, openAppWith, openRow, tap } from '../support/app';
import { startWith } from '../support/services';

const failOn = (pattern) => (sql) => {
  if (pattern.test(sql)) throw new Error('disk I/O error');
};

test('a failed write shows an error and keeps what was typed', async () => {
  const phone = await openAppWith();
  phone.disk.beforeStatement = failOn(/INSERT INTO items/);
  await addItem('Passport', '2027-09-01');
  expectText('That did not work');
  await tap('Close');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Passport');
  phone.disk.beforeStatement = () => {};
  await tap('Save');
  expectText('Later');
});

test('a database that cannot open is explained, and opens whole once it can', async () => {
  const { phone } = await startWith([{}]);
  phone.disk.beforeStatement = failOn(/./);
  await openApp(phone);
  expectText('Your items could not be opened');
  phone.disk.beforeStatement = () => {};
  await tap('Try again');
  expectText('Laptop warranty');
});

test('a database from a newer version is explained and left untouched', async () => {
  const { phone } = await startWith([{}]);
  await phone.disk.exec('INSERT INTO migrations VALUES (99)');
  const before = phone.disk.bytes();
  await openApp(phone);
  expectText('Update Dinbaki');
  expect(phone.disk.bytes().equals(before)).toBe(true);
  expect(phone.pendingTimes()).toHaveLength(3);
});

test('a crash in a screen shows a way back', async () => {
  const { phone, stored } = await startWith([{}]);
  await phone.disk.query("INSERT INTO renewals VALUES ('r', ?, 'bad', 'bad', NULL, 'INR', 'bad')", [
    stored()[0].id,
  ]);
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp(phone);
  await openRow('Laptop warranty');
  await tap('Back to Home');
  expectText('Within 30 days');
  expect(logged).toHaveBeenCalled();
  logged.mockRestore();
});
