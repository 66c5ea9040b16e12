import { itemIdIn } from '../rules/links';
import type { Adapters } from './adapters';
import type { Core } from './core';
import type { NoticeResponse } from './reminders/scheduler';
import { createSignal, type Signal, type Unsubscribe } from './signal';

interface Arrival {
  itemId: string | undefined;
  /** Does what a notification's button asked for. */
  act?: () => Promise<void>;
}

/** Taps on notifications, widget rows and links, held until the app is unlocked. */
export function createArrivals({ items }: Core, { scheduler, onLink }: Adapters) {
  const waiting = createSignal<readonly Arrival[]>([]);
  const hold = (arrival: Arrival) => waiting.set([...waiting.get(), arrival]);

  function arrivalOf({ action, notice: { id, subject } }: NoticeResponse): Arrival {
    if (!subject || action === 'open') return { itemId: subject?.itemId };
    const { itemId, dueDate } = subject;
    // Android leaves the notification up, which is as it should be until its button has taken effect.
    return { itemId, act: () => items[action]({ id: itemId, dueDate }).then(() => scheduler.dismiss(id)) };
  }

  return {
    waiting: waiting as Signal<readonly Arrival[]>,

    listen(): Unsubscribe {
      const stops = [
        onLink((link) => hold({ itemId: itemIdIn(link) })),
        scheduler.onResponse((response) => hold(arrivalOf(response))),
      ];
      return () => stops.forEach((stop) => stop());
    },

    takeAll(): readonly Arrival[] {
      const taken = waiting.get();
      if (taken.length > 0) waiting.set([]);
      return taken;
    },
  };
}
