import type { CoreAdapters } from './coreAdapters';
import { createItems, type Items } from './items';
import { type Absence, createAbsence } from './reminders/absence';
import { createReminders, type Reminders } from './reminders/reminders';
import type { Unsubscribe } from './signal';
import type { Store } from './storage/store';
import { createSurroundings, nextMidnight, type Surroundings } from './surroundings';

/** The items and their reminders, on which every other service is built. */
export interface Core extends Surroundings {
  store: Store;
  items: Items;
  reminders: Reminders;
  absence: Absence;
  /** Brings the day, the automatic renewals and the phone's alarms up to now. */
  catchUp: () => Promise<void>;
  /** Catches up now, on every resume and at every midnight, for as long as the screens are up. */
  keepCurrent: () => Unsubscribe;
}

export function createCore(store: Store, adapters: CoreAdapters): Core {
  const { clock, system } = adapters;
  const surroundings = createSurroundings(store, adapters);
  const items = createItems(store, adapters);
  const reminders = createReminders(store, surroundings.voice, adapters);
  const absence = createAbsence(store, clock);

  async function rollOver() {
    surroundings.reread();
    // Reminders are armed even if the renewals cannot be stored; the next open tries those again.
    await items.rollAutomaticRenewals().catch(system.logError);
  }

  function keepCurrent() {
    let stopWaiting: Unsubscribe | undefined;
    const refresh = async (afterAbsence: boolean) => {
      stopWaiting?.();
      stopWaiting = clock.wakeAt(nextMidnight(clock), () => void refresh(false));
      // First, while automatic items still stand at the dates that they were reminded of.
      if (afterAbsence) absence.end().catch(system.logError);
      await rollOver();
      await reminders.rearm();
    };
    const stopListening = system.onPresence((presence) => {
      if (presence === 'active') void refresh(true);
      if (presence === 'background') absence.begin().catch(system.logError);
    });
    void refresh(true);
    return () => {
      stopListening();
      stopWaiting?.();
    };
  }

  return {
    store,
    ...surroundings,
    items,
    reminders,
    absence,
    catchUp: () => rollOver().then(reminders.rearm),
    keepCurrent,
  };
}
