import bn from '../../i18n/locales/bn.json';
import en from '../../i18n/locales/en.json';
import hi from '../../i18n/locales/hi.json';
import { wordingFor } from '../../i18n/wording';
import { addMonths, monthOf } from '../../rules/day';
import { CATEGORIES } from '../../rules/item';
import { readTypedDate } from '../../rules/scan';
import { LANGUAGES, languageToSpeak } from '../../rules/settings';
import { startWith } from '../support/services';

const NATIVE_DIGIT = /[०-९০-৯]/;
const ONE_DAY_EACH_MONTH = Array.from({ length: 12 }, (_, index) => addMonths('2027-01-15', index));

const entriesOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

const placeholdersOf = (strings) =>
  Object.fromEntries(
    entriesOf(strings)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key.replace(/_other$/, ''), (text.match(/{{\w+}}/g) ?? []).sort()]),
  );

test.each([
  ['Hindi', hi],
  ['Bengali', bn],
])('%s has every English string, with the same placeholders and no native digits', (_, strings) => {
  expect(placeholdersOf(strings)).toEqual(placeholdersOf(en));
  expect(JSON.stringify(strings)).not.toMatch(NATIVE_DIGIT);
});

describe.each(LANGUAGES)('in %s', (language) => {
  const { format } = wordingFor(language);

  test('dates, times and spans have Western digits', () => {
    const dates = ONE_DAY_EACH_MONTH.flatMap((day) => [
      format.day(day),
      format.longDay(day),
      format.month(monthOf(day)),
    ]);
    expect([...dates, format.time('21:05'), ...[-3, 1, 200, 4000].map(format.daysLeft)].join()).not.toMatch(
      NATIVE_DIGIT,
    );
  });

  test('the editor reads back each date that it prints', () => {
    expect(ONE_DAY_EACH_MONTH.map((day) => readTypedDate(format.day(day)))).toEqual(ONE_DAY_EACH_MONTH);
  });

  test('notifications are whole sentences with Western digits', async () => {
    const { phone, store, reminders } = await startWith(
      CATEGORIES.map((category) => ({ category, offsets: [7, 1, 0] })),
    );
    await store.changeSettings({ language });
    await reminders.sync();
    expect(phone.scheduler.pending).toHaveLength(18);
    for (const { body } of phone.scheduler.pending) {
      expect(body).toContain(format.day('2027-07-01'));
      expect(body).not.toMatch(NATIVE_DIGIT);
    }
  });
});

test('the system language is the first of the phone’s that the app speaks', () => {
  expect(languageToSpeak('system', ['ta', 'bn', 'en'])).toBe('bn');
  expect(languageToSpeak('system', ['ta'])).toBe('en');
  expect(languageToSpeak('hi', ['bn'])).toBe('hi');
});
