import type { Adapters } from './adapters';
import type { Core } from './core';
import type { Lock } from './lock/lock';
import { createSignal, type Signal } from './signal';
import type { Widget } from './widget';

export function createEraser(
  { store, reminders, absence, items }: Core,
  lock: Lock,
  widget: Widget,
  { files }: Adapters,
) {
  const erasures = createSignal(0);
  return {
    /** Counts completed erasures, so that the screens can start afresh after each. */
    erasures: erasures as Signal<number>,

    async eraseEverything() {
      await store.erase();
      absence.dismiss();
      items.lastRenewal.set(null);
      await reminders.clear();
      await widget.redraw();
      await files.sweep();
      // Last, so that an erase cut short never leaves data without its PIN.
      await lock.pin.remove();
      erasures.set(erasures.get() + 1);
      await lock.load();
    },
  };
}
