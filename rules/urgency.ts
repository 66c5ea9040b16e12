export type Urgency = 'red' | 'amber' | 'grey';
export type DueGroup = 'overdue' | 'week' | 'month' | 'later';

export function urgencyOf(daysLeft: number): Urgency {
  if (daysLeft <= 0) return 'red';
  return daysLeft <= 7 ? 'amber' : 'grey';
}

export function dueGroupOf(daysLeft: number): DueGroup {
  if (daysLeft < 0) return 'overdue';
  if (daysLeft <= 7) return 'week';
  return daysLeft <= 30 ? 'month' : 'later';
}

/** A count of days in the unit people would say. It rounds down, so a date is never nearer than it reads. */
export function roughSpan(days: number): { unit: 'days' | 'months' | 'years'; count: number } {
  if (days < 100) return { unit: 'days', count: days };
  if (days < 730) return { unit: 'months', count: Math.floor(days / 30.4) };
  return { unit: 'years', count: Math.floor(days / 365) };
}
