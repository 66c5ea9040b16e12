import { fireEvent, screen } from '@testing-library/react-native';
import {
  addItem,
  choose,
  expectNoText,
  expectText,
  happen,
  openAppWith,
  openRow,
  reopenApp,
  tap,
  type,
} from '../support/app';

const rowTitles = () =>
  screen.queryAllByLabelText(/, \d+ \w+ \d{4}/).map((row) => row.props.accessibilityLabel.split(',')[0]);
const RENT = { title: 'Rent', dueDate: '2027-01-31', recurrence: 'monthly', offsets: [1] };
const IN_JANUARY = { at: '2027-01-20 10:00' };

test('check 1, first open', async () => {
  await openAppWith();
  expectText('No items yet');
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Add' })]);
});

test('check 8, mark renewed', async () => {
  const phone = await openAppWith([], IN_JANUARY);
  await addItem('Rent', '31/01/2027', () => choose('Monthly'));
  await openRow('Rent');
  await tap('Mark renewed');
  await reopenApp(phone);
  await openRow('Rent');
  expectText('28 Feb 2027');
  expectText('31 Jan 2027 to 28 Feb 2027');
});

test('a double tap renews once, and Undo takes back the date, the history and the reminders', async () => {
  const phone = await openAppWith([RENT], IN_JANUARY);
  await openRow('Rent');
  const button = screen.getByRole('button', { name: 'Mark renewed' });
  fireEvent.press(button);
  expect(button).toBeDisabled();
  fireEvent.press(button);
  await happen();
  expect(phone.pendingTimes()).toEqual(['2027-02-27 09:00']);
  await tap('Undo');
  expectText('31 Jan 2027');
  expectText('Not renewed yet.');
  expect(phone.pendingTimes()).toEqual(['2027-01-30 09:00']);
});

test('Home groups by days left, and rolls over at midnight', async () => {
  const days = { Late: '2027-05-31', Now: '2027-06-01', Soon: '2027-06-09', Far: '2031-06-02' };
  const phone = await openAppWith(
    Object.entries(days)
      .map(([title, dueDate]) => ({ title, dueDate }))
      .reverse(),
  );
  expect(rowTitles()).toEqual(['Late', 'Now', 'Soon', 'Far']);
  for (const text of ['Overdue', 'Within 7 days', 'Within 30 days', 'Later', 'Today', '1 day ago', '4 years'])
    expectText(text);
  await happen(() => phone.advanceTo('2027-06-02 00:00'));
  expectNoText('Today');
  expectNoText('Within 30 days');
});

test('search covers titles and notes in any case or composition, and chips filter by category', async () => {
  await openAppWith([
    { title: 'Cafe\u0301 card' },
    { title: 'Syrup', category: 'medicine', notes: 'In the FRIDGE' },
  ]);
  type('Search', 'CAFÉ');
  expect(rowTitles()).toEqual(['Cafe\u0301 card']);
  type('Search', 'fridge');
  expect(rowTitles()).toEqual(['Syrup']);
  await choose('Warranty');
  expectText('Nothing found');
  await tap('Show all');
  await choose('Medicine');
  expect(rowTitles()).toEqual(['Syrup']);
});

test.each([
  ['Mark renewed', 'Done'],
  ['Archive', 'Archived'],
])('%s moves a one-off to %s, from where it can be made active again', async (action, shelf) => {
  const phone = await openAppWith([{}]);
  await openRow('Laptop warranty');
  await tap(action);
  expect(phone.pendingTimes()).toEqual([]);
  await tap('Back');
  expectText('Nothing coming up');
  await choose(shelf);
  await openRow('Laptop warranty');
  await tap('Make active again');
  expect(phone.pendingTimes()).toHaveLength(3);
});

test('a long list draws only its first rows', async () => {
  await openAppWith(Array.from({ length: 500 }, (_, index) => ({ title: `Item ${index}` })));
  expectText('500');
  expect(rowTitles().length).toBeLessThan(30);
});

test('Save marks each bad field, and leaving with changes asks first', async () => {
  const phone = await openAppWith();
  await addItem(' ', '31/02/2028', async () => type('Cost', '1,2,3'));
  expect(screen.getAllByRole('alert')).toHaveLength(3);
  await tap('Back');
  await happen(phone.pressBack);
  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('1,2,3');
  await tap('Back');
  await tap('Discard');
  expectText('No items yet');
});

test('the picker jumps by month and year', async () => {
  await openAppWith();
  await tap('Add');
  await tap('Pick a date');
  await tap(/choose month and year/);
  type('Year', '२०३१');
  await choose('August 2031');
  await choose('Friday, 15 August 2031');
  expect(screen.getByLabelText('Due date')).toHaveDisplayValue('15 Aug 2031');
});

test('Delete in the editor returns to Home', async () => {
  await openAppWith([{}]);
  await openRow('Laptop warranty');
  await tap('Edit');
  type('Title', 'Changed');
  await tap('Delete');
  await tap('Delete');
  expectText('No items yet');
});

test('a filter left on does not hide a new item', async () => {
  await openAppWith([{}]);
  await choose('Done');
  await addItem('Visa', '10 Aug 2027');
  expect(rowTitles()).toEqual(['Laptop warranty', 'Visa']);
});
