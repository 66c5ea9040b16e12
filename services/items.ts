import * as v from 'valibot';
import { addDays } from '../rules/day';
import { type Item, type ItemFields, itemSchema, type Status } from '../rules/item';
import {
  editedItem,
  newItem,
  PLAIN_RENEWAL,
  renew,
  type Renewal,
  type RenewalTerms,
  rollForward,
} from '../rules/renewal';
import type { CoreAdapters } from './coreAdapters';
import { createSignal } from './signal';
import type { Store } from './storage/store';
import { todayOn } from './surroundings';

/** What Undo needs to take a renewal back. */
interface Undoable {
  before: Item;
  after: Item;
  eventIds: string[];
}

/** An item at one due date. Acting on it does nothing once the item has moved on. */
export type DueItem = Pick<Item, 'id' | 'dueDate'>;

export type Items = ReturnType<typeof createItems>;

const withoutEvents = (item: Item): Renewal => ({ item, events: [] });
const isStillDue = (item: Item, { dueDate }: DueItem) => item.status === 'active' && item.dueDate === dueDate;

export function createItems(store: Store, { clock, newId }: CoreAdapters) {
  const lastRenewal = createSignal<Undoable | null>(null);
  const timestamp = () => new Date(clock.now()).toISOString();

  /** A past date that the user gives an automatic item moves on to the next one, without inventing payments. */
  const entered = (item: Item, today = todayOn(clock)) => withoutEvents(rollForward(item, today).item);

  function changeOf(steps: readonly Renewal[]) {
    const at = timestamp();
    return {
      putItems: steps.map(({ item }) => v.parse(itemSchema, { ...item, updatedAt: at })),
      putRenewals: steps.flatMap(({ events }) => events.map((event) => ({ ...event, id: newId(), at }))),
    };
  }

  /** Resolves to null if the item is gone or `step` declines. */
  async function change(id: string, step: (item: Item) => Renewal | null): Promise<Undoable | null> {
    let done: Undoable | null = null;
    await store.commit(({ items }) => {
      const before = items.find((item) => item.id === id);
      const stepped = before && step(before);
      if (!before || !stepped) return null;
      const stamped = changeOf([stepped]);
      done = {
        before,
        after: stamped.putItems[0] as Item,
        eventIds: stamped.putRenewals.map((event) => event.id),
      };
      return stamped;
    });
    return done;
  }

  return {
    lastRenewal,

    add: (entries: readonly (ItemFields & { status?: Status })[]) =>
      store.commit(() => {
        const [now, today] = [timestamp(), todayOn(clock)];
        return changeOf(
          entries.map(({ status = 'active', ...fields }) =>
            entered({ ...newItem(fields, newId(), now), status }, today),
          ),
        );
      }),

    async edit(id: string, changes: Partial<ItemFields>) {
      const done = await change(id, (item) => entered(editedItem(item, changes)));
      if (!done) throw new Error('The item to edit no longer exists');
    },

    async setStatus(id: string, status: Status) {
      await change(id, (item) => entered({ ...item, status, snoozedUntil: null }));
    },

    remove: (id: string) => store.commit(() => ({ removeItems: [id] })),

    async renew(due: DueItem, terms: RenewalTerms = PLAIN_RENEWAL) {
      const done = await change(due.id, (item) =>
        isStillDue(item, due) ? renew(item, terms, todayOn(clock)) : null,
      );
      if (done) lastRenewal.set(done);
    },

    /** Does nothing if the item has changed again since it was renewed. */
    undoRenewal: () =>
      store.commit(({ items }) => {
        const last = lastRenewal.get();
        if (!last || !items.includes(last.after)) return null;
        return { ...changeOf([withoutEvents(last.before)]), removeRenewals: last.eventIds };
      }),

    async snooze(due: DueItem) {
      const snoozedUntil = addDays(todayOn(clock), 1);
      await change(due.id, (item) =>
        isStillDue(item, due) ? withoutEvents({ ...item, snoozedUntil }) : null,
      );
    },

    rollAutomaticRenewals: () =>
      store.commit(({ items }) => {
        const today = todayOn(clock);
        const rolled = items
          .map((item) => rollForward(item, today))
          .filter(({ events }) => events.length > 0);
        return rolled.length > 0 ? changeOf(rolled) : null;
      }),
  };
}
