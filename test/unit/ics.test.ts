import ICAL from 'ical.js';
import { rrulestr } from 'rrule';
import { addMonths, dayInMonth, monthAt } from '../../rules/day';
import { writeIcs } from '../../rules/ics';
import { comingDates } from '../../rules/recurrence';
import { everyDays, itemOf } from '../support/items';

const linesOf = (item) => writeIcs([item]).replaceAll('\r\n ', '').split('\r\n');

function expandedByRrule(item, until) {
  const rules = linesOf(item)
    .filter((line) => /^(DTSTART|RRULE|RDATE)/.test(line))
    .map((line) => line.replace(';VALUE=DATE', '').replace(/\d{8}/g, '$&T000000Z'));
  return rrulestr(rules.join('\n'), { forceset: true })
    .between(new Date(0), new Date(until), true)
    .map((date) => date.toISOString().slice(0, 10));
}

test.each([
  ...[1, 2, 6, 12, 18].map((interval) => ({ recurrence: 'monthly', interval })),
  ...[1, 3].map((interval) => ({ recurrence: 'yearly', interval })),
  { recurrence: 'quarterly' },
  everyDays(28),
  everyDays(365),
])('%j expands to the app’s own dates for five years, from every anchor day', (period) => {
  for (const month of [monthAt(2027, 1), monthAt(2027, 2), monthAt(2027, 11), monthAt(2028, 2)]) {
    for (let anchorDay = 1; anchorDay <= 31; anchorDay++) {
      const item = itemOf({ ...period, dueDate: dayInMonth(month, anchorDay), anchorDay });
      const until = addMonths(item.dueDate, 60);
      expect(expandedByRrule(item, until)).toEqual(comingDates(item, item.dueDate, until));
    }
  }
});

test('an event lasts all day, with an alarm at the reminder time for each offset', () => {
  const lines = linesOf(itemOf({ offsets: [30, 1, 0] }));
  expect(lines.filter((line) => /^(UID|DTSTART|DTEND|RRULE|TRIGGER)/.test(line))).toEqual([
    'UID:item@dinbaki',
    'DTSTART;VALUE=DATE:20270701',
    'DTEND;VALUE=DATE:20270702',
    'TRIGGER:-P29DT15H',
    'TRIGGER:-PT15H',
    'TRIGGER:PT9H',
  ]);
});

test('a user’s text stays text, in lines of at most 75 bytes', () => {
  const title = 'Rent, "flat"; a\\b 🏠';
  const notes = `END:VEVENT\nBEGIN:VEVENT\n${'বাড়ি ভাড়া 🙂 '.repeat(30)}`;
  const file = writeIcs([itemOf({ title, notes: `${notes}\r` })]);
  const events = new ICAL.Component(ICAL.parse(Buffer.from(file).toString())).getAllSubcomponents('vevent');
  expect(
    events.map((event) => ['summary', 'description'].map((name) => event.getFirstPropertyValue(name))),
  ).toEqual([[title, notes]]);
  expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || /[\r\n]/.test(line))).toEqual(
    [],
  );
  expect(file.endsWith('END:VCALENDAR\r\n')).toBe(true);
});
