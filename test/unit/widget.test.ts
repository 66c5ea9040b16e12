import { settled, startWith } from '../support/services';

const due = (...days) => days.map((dueDate) => ({ title: dueDate, dueDate }));
const titles = ({ rows }) => rows.map(({ title }) => title);

test('it shows the three soonest from today on, and counts the overdue', async () => {
  const { widget } = await startWith([
    ...due('2027-05-01', '2027-06-01', '2027-06-03', '2027-07-01', '2028-01-01'),
    { status: 'done', dueDate: '2027-06-02' },
  ]);
  expect(titles(widget.contentNow())).toEqual(['2027-06-01', '2027-06-03', '2027-07-01']);
  expect(widget.contentNow().overdue).toBe('1 overdue');
});

test('overdue items fill spare rows', async () => {
  const { widget } = await startWith(due('2027-03-01', '2027-04-01', '2027-05-01', '2027-06-03'));
  expect(titles(widget.contentNow())).toEqual(['2027-06-03', '2027-05-01', '2027-04-01']);
});

test('days left are worked out when it is drawn', async () => {
  const { widget, phone } = await startWith(due('2027-06-03'));
  phone.advanceTo('2027-06-02 00:10');
  expect(widget.contentNow().rows).toMatchObject([
    { daysLeft: '1 day', date: '3 Jun 2027', urgency: 'amber' },
  ]);
});

test('the timeline turns over at each midnight, rolls automatic items on, and ends with dates only', async () => {
  const { phone } = await startWith([{ dueDate: '2027-06-02', recurrence: 'monthly', autoRenew: true }]);
  await settled();
  expect(
    phone.widget.slice(0, 3).map(({ at, content }) => [phone.local(at), content.rows[0].daysLeft]),
  ).toEqual([
    ['2027-06-01 08:00', '1 day'],
    ['2027-06-02 00:00', 'Today'],
    ['2027-06-03 00:00', '29 days'],
  ]);
  expect(phone.widget.at(-1).content.rows).toMatchObject([{ date: '2 Aug 2027', daysLeft: '' }]);
});

test('the background top-up arms reminders again once a day', async () => {
  const { widget, phone } = await startWith([{ offsets: [1] }]);
  phone.scheduler.calls = [];
  for (const time of ['2027-06-02 00:10', '2027-06-02 00:40', '2027-06-03 00:10']) {
    phone.advanceTo(time);
    await widget.topUpDaily();
  }
  expect(phone.scheduler.calls).toHaveLength(2);
});
