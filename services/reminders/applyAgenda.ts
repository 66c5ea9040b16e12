import { MAX_PENDING } from '../../rules/reminderPlan';
import type { CoreAdapters } from '../coreAdapters';
import type { Agenda } from './agenda';
import type { Notice } from './scheduler';

/** Android deletes an alarm that is set again just as its time passes, so one this close is left alone. */
const IMMINENT_MS = 5000;

interface Circumstances {
  pending: readonly Notice[];
  allowed: boolean;
  /** Issues unchanged notices too, since Android lists alarms that it has dropped. */
  reissue: boolean;
}

const isSame = (a: Notice, b: Notice): boolean =>
  a.fireAt === b.fireAt &&
  a.title === b.title &&
  a.body === b.body &&
  a.subject?.revision === b.subject?.revision;

/** Makes the phone match the agenda. Returns the ids it could not hand over, and how many calls were refused. */
export async function applyAgenda(
  { scheduler, clock, system }: CoreAdapters,
  { notices, late }: Agenda,
  { pending, allowed, reissue }: Circumstances,
): Promise<{ unarmed: string[]; refusals: number }> {
  const held = new Map(pending.map((notice) => [notice.id, notice]));
  const unarmed: string[] = [];
  let refusals = 0;

  const attempt = <Result>(call: Promise<Result>) =>
    call.catch((error: unknown) => {
      refusals++;
      system.logError(error);
      return 'refused' as const;
    });
  const cancel = async (id: string) => {
    if ((await attempt(scheduler.cancel(id))) !== 'refused') held.delete(id);
  };

  const toShow = allowed ? late : [];
  const wanted = new Set([...notices, ...toShow].map(({ id }) => id));
  for (const { id } of pending) {
    if (!wanted.has(id)) await cancel(id);
  }

  for (const notice of toShow) {
    if ((await attempt(scheduler.present(notice))) !== 'refused') held.delete(notice.id);
  }

  for (const notice of notices) {
    const existing = held.get(notice.id);
    const isCurrent = existing !== undefined && isSame(existing, notice);
    if (isCurrent && (!reissue || notice.fireAt - clock.now() < IMMINENT_MS)) continue;
    const hasRoom = existing !== undefined || held.size < MAX_PENDING;
    if (allowed && hasRoom && (await attempt(scheduler.schedule(notice))) === 'scheduled') {
      held.set(notice.id, notice);
    } else if (!isCurrent) {
      unarmed.push(notice.id);
      if (existing) await cancel(notice.id);
    }
  }
  return { unarmed, refusals };
}
