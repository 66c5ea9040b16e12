import { findDates } from '../../../rules/scan';

export const TODAY = '2027-01-07';

export const chosenIn = (text) => findDates(text, TODAY).chosen;
export const daysIn = (text) => findDates(text, TODAY).dates.map(({ date }) => date);
export const labelsIn = (text) =>
  findDates(text, TODAY)
    .dates.map(({ label }) => label)
    .join(' ');
