import { hasReminderBetween } from '../../rules/reminderPlan';
import { wallTimeAt } from '../../rules/wallTime';
import type { DueItem } from '../items';
import type { Clock } from '../phone';
import { createSignal, type Signal } from '../signal';
import type { Store } from '../storage/store';
import { wallNow } from '../surroundings';

export type Absence = ReturnType<typeof createAbsence>;

/** Notes the items whose reminders fell while the app was closed, since a phone that was off drops them. */
export function createAbsence(store: Store, clock: Clock) {
  const reminded = createSignal<readonly DueItem[]>([]);
  const markSeen = () => store.changeSettings({ lastSeenAt: clock.now() });

  return {
    reminded: reminded as Signal<readonly DueItem[]>,
    begin: markSeen,

    end() {
      const { items, settings } = store.household.get();
      if (settings.lastSeenAt !== null) {
        const from = wallTimeAt(settings.lastSeenAt, clock.timeZone());
        const to = wallNow(clock);
        const fell = from < to ? items.filter((item) => hasReminderBetween(item, from, to)) : [];
        if (fell.length > 0) reminded.set([...reminded.get(), ...fell]);
      }
      return markSeen();
    },

    /** Forgets one item, or all of them. */
    dismiss(itemId?: string) {
      reminded.set(itemId ? reminded.get().filter(({ id }) => id !== itemId) : []);
    },
  };
}
