import type { Draft } from './draft';
import type { Category } from './item';

type Repeats = Partial<Pick<Draft, 'recurrence' | 'recurrenceDays' | 'interval'>>;

const everyDays = (days: number): Repeats => ({ recurrence: 'customDays', recurrenceDays: String(days) });
const everyMonths = (months: number): Repeats => ({ recurrence: 'monthly', interval: String(months) });
const everyYears = (years: number): Repeats => ({ recurrence: 'yearly', interval: String(years) });

const template = (category: Category, offsets: number[], repeats?: Repeats) =>
  ({ category, offsets, recurrence: 'none', interval: '1', ...repeats }) satisfies Partial<Draft>;

/** A template never holds a date: that has to come from the user's own paper. */
export const TEMPLATES = {
  recharge28: template('subscription', [3, 1, 0], everyDays(28)),
  recharge84: template('subscription', [7, 1, 0], everyDays(84)),
  streaming: template('subscription', [3, 1], everyMonths(1)),
  freeTrial: template('subscription', [3, 1, 0]),
  motorInsurance: template('insurance', [30, 7, 1], everyYears(1)),
  pollutionCertificate: template('document', [14, 7, 1], everyMonths(6)),
  lifePremium: template('insurance', [30, 7, 1, 0], everyYears(1)),
  healthCover: template('insurance', [60, 30, 7, 1], everyYears(1)),
  passport: template('document', [365, 270, 210, 30], everyYears(10)),
  drivingLicence: template('document', [180, 60, 30, 7]),
  applianceWarranty: template('warranty', [30, 7, 1]),
  medicine: template('medicine', [30, 7, 0]),
};

export type TemplateName = keyof typeof TEMPLATES;
