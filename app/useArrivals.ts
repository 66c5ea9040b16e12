import { useEffect } from 'react';
import { useAdapters } from '../context/adapters';
import { useAttempt } from '../context/attempt';
import { useServices } from '../context/services';
import { itemIdIn } from '../rules/links';
import { goHome, type ScreenProps } from './routes';

interface Arrival {
  itemId: string | undefined;
  /** What a notification's button asked for. */
  act?: () => Promise<void>;
}

/** Takes the user to the item whose notification, widget row or link they tapped, once the app is unlocked. */
export function useArrivals(navigation: ScreenProps<'Tabs'>['navigation']) {
  const { scheduler, onLink } = useAdapters();
  const { store, items, lock } = useServices();
  const attempt = useAttempt();

  useEffect(() => {
    const waiting: Arrival[] = [];

    function show(id: string | undefined) {
      const item = store.household.get().items.find((each) => each.id === id);
      // An open editor stays under Detail, so that a half-typed item survives.
      if (!item || !navigation.getState().routes.some(({ name }) => name === 'Editor')) goHome(navigation);
      if (item) navigation.navigate('Detail', { id: item.id });
    }

    async function admit(...arrivals: Arrival[]) {
      waiting.push(...arrivals);
      if (lock.gate.get() !== 'open') return;
      for (const { itemId: id, act } of waiting.splice(0)) {
        if (act) await attempt(act);
        show(id);
      }
    }

    const subscriptions = [
      lock.gate.subscribe(admit),
      onLink((link) => admit({ itemId: itemIdIn(link) })),
      scheduler.onResponse(({ action, subject }) =>
        admit({
          itemId: subject?.itemId,
          act:
            subject && action !== 'open'
              ? () => items[action]({ id: subject.itemId, dueDate: subject.dueDate })
              : undefined,
        }),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [attempt, items, lock, navigation, onLink, scheduler, store]);
}
