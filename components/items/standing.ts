import type { Tone } from '../../constants/palette';
import type { Wording } from '../../i18n/wording';
import type { Item } from '../../rules/item';
import { urgencyOf } from '../../rules/urgency';

/** How an item stands, in words and colour: its days left, or that it is done or archived. */
export function standingOf(
  { status }: Item,
  daysLeft: number,
  { t, format }: Wording,
): { label: string; tone: Tone } {
  if (status === 'active') return { label: format.daysLeft(daysLeft), tone: urgencyOf(daysLeft) };
  return { label: t(`status.${status}`), tone: status === 'done' ? 'green' : 'grey' };
}

export function dateAndCost(
  { dueDate, cost, currency }: Pick<Item, 'dueDate' | 'cost' | 'currency'>,
  { format }: Wording,
): string {
  return cost === null ? format.day(dueDate) : `${format.day(dueDate)} · ${format.money(cost, currency)}`;
}
