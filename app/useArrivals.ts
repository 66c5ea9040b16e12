import { useEffect } from 'react';
import { useAdapters } from '../context/adapters';
import { useAttempt } from '../context/attempt';
import { useServices } from '../context/services';
import type { ScreenProps } from './routes';

/** Takes the user to the item whose notification they tapped, after doing what its button said. */
export function useArrivals(navigation: ScreenProps<'Tabs'>['navigation']) {
  const { scheduler } = useAdapters();
  const { store, items } = useServices();
  const attempt = useAttempt();

  useEffect(() => {
    function show(id: string | undefined) {
      // Detail opens on top of whatever is there, so that a half-typed item survives.
      if (id && store.household.get().items.some((item) => item.id === id))
        navigation.navigate('Detail', { id });
      else navigation.popTo('Tabs', { screen: 'Home' });
    }

    return scheduler.onResponse(async ({ action, subject }) => {
      if (subject && action !== 'open')
        await attempt(() => items[action]({ id: subject.itemId, dueDate: subject.dueDate }));
      show(subject?.itemId);
    });
  }, [attempt, items, navigation, scheduler, store]);
}
