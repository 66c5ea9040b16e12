import { screen } from '@testing-library/react-native';
import { choose, expectNoText, expectText, happen, openAppWith, openTab, tap, type } from '../support/app';

const numbered = (count) => Array.from({ length: count }, (_, index) => ({ title: `Item ${index}` }));

async function saveBackup(passphrase, repeated = passphrase) {
  type('Passphrase', passphrase);
  type('Repeat passphrase', repeated);
  await tap('Save backup');
}

test('a backup needs a passphrase of eight characters, twice', async () => {
  const phone = await openAppWith([{}]);
  await openTab('Settings');
  await tap('Backup');
  await saveBackup('1234567');
  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  await saveBackup('12345678', '12345679');
  expect(screen.getByRole('alert')).toHaveTextContent('The two do not match.');
  expect(phone.files.saved).toEqual([]);
});

test('the nudge comes 30 days after a change, can be dismissed, and ends with a backup', async () => {
  const phone = await openAppWith(numbered(5));
  const returnAt = (time) => happen(() => [phone.advanceTo(time), phone.setPresence('active')]);
  await returnAt('2027-06-30 08:00');
  expectNoText('Time for a backup');
  await returnAt('2027-07-01 08:00');
  await tap('Not now');
  expectNoText('Time for a backup');
  await returnAt('2027-08-01 08:00');
  await tap(/Time for a backup/);
  await saveBackup('12345678');
  await tap('Close');
  await returnAt('2027-12-01 08:00');
  expectNoText('Time for a backup');
  await openTab('Settings');
  expectText('Last made on 1 Aug 2027');
});

test('an export with nothing in it says so', async () => {
  const phone = await openAppWith([{ status: 'done' }]);
  await openTab('Settings');
  await tap('Export ICS');
  expectText('There are no active items.');
  expect(phone.files.shared).toEqual([]);
});

test('the import preview shows the date order, which can be switched, and the rows left out', async () => {
  const phone = await openAppWith();
  phone.files.toPick = Buffer.from('name,expiry\nCafé,1/2/28', 'latin1');
  await openTab('Settings');
  await tap('Import CSV');
  expectText(/save it as “CSV UTF-8”/);
  phone.files.toPick = 'name,expiry\nCar,01/02/2028\nGas,soon\nVisa,03/04/2028';
  await tap('Choose another file');
  expectText('1 Feb 2028');
  expectText(/^Row 3: “soon” is not a date/);
  await choose('Month first');
  await tap('Import 2 items');
  expectText('Later');
  expectText('2 Jan 2028');
  expect(phone.pendingTimes()).toHaveLength(6);
});
