import { westernDigits } from '../digits';
import { type Period, takesInterval } from '../recurrence';

export function periodText({ recurrence, recurrenceDays, interval }: Period): string {
  if (recurrence === 'customDays') return `customDays:${recurrenceDays}`;
  return takesInterval(recurrence) && interval > 1 ? `${recurrence}:${interval}` : recurrence;
}

/** Our own forms and everyday ones, without their spaces and punctuation. */
const FORMS: [form: RegExp, recurrence: Period['recurrence'], times?: number][] = [
  [/^(|none|no|never|na|once|one(time|off)|doesnotrepeat|(सिर्फ़?)?एकबार|(শুধু)?একবার)$/, 'none'],
  [/^(quarter(ly)?|तिमाही|ত্রৈমাসিক|তিনমাস)$/, 'quarterly'],
  [/^(month(ly|s)?|मासिक|महीन[ाे]|মাস(িক|ে)?)$/, 'monthly'],
  [/^(halfyearly|semiannual(ly)?|छमाही)$/, 'monthly', 6],
  [/^(year(ly|s)?|annual(ly)?|साल(ाना)?|वार्षिक|বছর|বার্ষিক)$/, 'yearly'],
  [/^(customdays|days?|daily|दिन|দিন)$/, 'customDays'],
  [/^(week(ly|s)?|साप्ताहिक|সাপ্তাহিক)$/, 'customDays', 7],
  [/^fortnightly$/, 'customDays', 14],
];

/** `monthly:6`, `Every 28 days`, `Half-yearly`; null for anything else. */
export function readPeriod(cell: string): Period | null {
  const text = westernDigits(cell).toLowerCase();
  const word = text.replace(/\d+/, '').replace(/every|per|हर|में|প্রতি|অন্তর|[\s:/_-]|\.$/g, '');
  const [, recurrence, times = 1] = FORMS.find(([form]) => form.test(word)) ?? [];
  const number = /\d+/.exec(text)?.[0];
  const takesNumber = recurrence !== 'none' && recurrence !== 'quarterly';
  if (!recurrence || (number ? !takesNumber : word === 'customdays')) return null;
  const count = times * Number(number ?? 1);
  return recurrence === 'customDays'
    ? { recurrence, recurrenceDays: count, interval: 1 }
    : { recurrence, recurrenceDays: null, interval: count };
}
