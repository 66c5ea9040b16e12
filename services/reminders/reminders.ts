import type { Reminder } from '../../rules/reminderPlan';
import type { Language } from '../../rules/settings';
import type { WallTime } from '../../rules/wallTime';
import type { CoreAdapters } from '../coreAdapters';
import { coalesce } from '../queue';
import { createSignal, partOf, type Signal } from '../signal';
import type { Store } from '../storage/store';
import type { Voice } from '../voice';
import { drawUpAgenda } from './agenda';
import { applyAgenda } from './applyAgenda';
import { createLedger } from './ledger';
import type { PermissionStatus } from './scheduler';

export const TEST_DELAY_SECONDS = 5;

interface ReminderState {
  /** Null until the phone has been asked. */
  permission: PermissionStatus | null;
  planned: readonly Reminder[];
  /** Ids of planned reminders that the phone does not hold. */
  unarmed: readonly string[];
  firstQueued: WallTime | null;
  /** Whether the phone refused any call of the last run. */
  failed: boolean;
}

export type Reminders = ReturnType<typeof createReminders>;

export function createReminders(store: Store, voice: Signal<Voice>, adapters: CoreAdapters) {
  const { scheduler, clock, system } = adapters;
  const state = createSignal<ReminderState>({
    permission: null,
    planned: [],
    unarmed: [],
    firstQueued: null,
    failed: false,
  });
  const ledger = createLedger(store.database, system.logError);
  let reissueNext = false;
  let labelledIn: Language | null = null;
  let testAt: number | null = null;

  async function label() {
    const { t, language } = voice.get();
    if (labelledIn === language) return;
    await scheduler.setLabels({
      channel: t('notice.channel'),
      renew: t('detail.markRenewed'),
      snooze: t('notice.snooze'),
    });
    labelledIn = language;
  }

  async function run(reissue: boolean) {
    await label().catch(system.logError);
    const permission = await scheduler.permissionStatus();
    const pending = await scheduler.listPending();
    const now = clock.now();
    const delivered = await ledger.delivered(pending, now);
    const { items, settings } = store.household.get();
    const agenda = drawUpAgenda({
      items,
      now,
      zone: clock.timeZone(),
      voice: voice.get(),
      pending,
      delivered,
      checkInTime: system.android && settings.defaultTime,
      testAt,
    });
    const allowed = permission === 'granted';
    if (allowed) await ledger.anticipate(agenda.records);
    const { unarmed, refusals } = await applyAgenda(adapters, agenda, {
      pending,
      allowed,
      reissue,
    });
    state.set({
      permission,
      planned: agenda.reminders,
      unarmed,
      firstQueued: agenda.firstQueued,
      failed: refusals > 0,
    });
    await ledger.replace([...delivered, ...agenda.records.filter(({ id }) => !unarmed.includes(id))]);
  }

  /** Never rejects: a failure shows in `state`. */
  const sync = coalesce(async () => {
    const reissue = reissueNext;
    reissueNext = false;
    try {
      await run(reissue);
    } catch (error) {
      system.logError(error);
      state.set({ ...state.get(), failed: true });
    }
    // An alarm that could not be issued again may be one that the system has dropped.
    reissueNext ||= reissue && state.get().failed;
  });

  function rearm(): Promise<void> {
    reissueNext = true;
    return sync();
  }

  async function askPermission() {
    await label();
    await scheduler.requestPermission();
    await rearm();
  }

  partOf(store.household, ({ items }) => items).subscribe(sync);
  voice.subscribe(sync);

  return {
    state: state as Signal<ReminderState>,
    sync,
    rearm,
    askPermission,

    /** Shows the system's prompt while it still can be shown, and its settings after that. */
    fixPermission: () =>
      state.get().permission === 'askable' ? askPermission() : system.openNotificationSettings(),

    /** Takes away every pending and shown notification. For use once the items are gone. */
    async clear() {
      testAt = null;
      await sync();
      await scheduler.cancelAll();
      await scheduler.dismissAll();
      await ledger.replace([]);
    },

    sendTest() {
      testAt = clock.now() + TEST_DELAY_SECONDS * 1000;
      return sync();
    },
  };
}
