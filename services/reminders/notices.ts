import type { Wording } from '../../i18n/wording';
import type { Category } from '../../rules/item';
import { type Reminder, reminderId } from '../../rules/reminderPlan';
import { renewsItself } from '../../rules/renewal';
import type { Voice } from '../voice';
import type { Notice } from './scheduler';

const VERBS = {
  warranty: 'expires',
  subscription: 'renews',
  insurance: 'renewalDue',
  document: 'expires',
  medicine: 'expires',
  other: 'due',
} as const satisfies Record<Category, string>;

function sentenceFor({ item, dueDate }: Reminder, daysLeft: number, { t, format, hideNames }: Voice): string {
  const ownVerb = renewsItself(item) ? 'autoRenews' : VERBS[item.category];
  const verb = hideNames ? 'due' : ownVerb;
  const date = format.day(dueDate);
  if (daysLeft < 0) return t(`notice.${verb}.past`, { date });
  if (daysLeft === 0) return t(`notice.${verb}.today`, { date });
  if (daysLeft === 1) return t(`notice.${verb}.tomorrow`, { date });
  return t(`notice.${verb}.ahead`, { days: daysLeft, date });
}

/** `daysLeft` counts from the day that the notice appears. */
export function reminderNotice(reminder: Reminder, fireAt: number, daysLeft: number, voice: Voice): Notice {
  const { item, dueDate, wall } = reminder;
  return {
    id: reminderId(reminder),
    title: voice.hideNames ? voice.t('notice.hiddenTitle') : item.title,
    body: sentenceFor(reminder, daysLeft, voice),
    fireAt,
    subject: { itemId: item.id, dueDate, wall, revision: item.updatedAt },
  };
}

export function appNotice(id: 'checkIn' | 'test', fireAt: number, { t }: Wording): Notice {
  return { id, title: t(`notice.${id}.title`), body: t(`notice.${id}.body`), fireAt, subject: null };
}
