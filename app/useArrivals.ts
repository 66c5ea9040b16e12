import { useEffect, useEffectEvent } from 'react';
import { useAttempt } from '../context/attempt';
import { useServices } from '../context/services';
import { goHome, openEditors, type ScreenProps } from './routes';

/** Takes the user to the item whose notification, widget row or link they tapped, once the app is unlocked. */
export function useArrivals(navigation: ScreenProps<'Tabs'>['navigation']) {
  const { store, arrivals, lock } = useServices();
  const attempt = useAttempt();

  const admit = useEffectEvent(async () => {
    if (lock.gate.get() !== 'open') return;
    for (const { itemId, act } of arrivals.takeAll()) {
      if (act) await attempt(act);
      const item = store.household.get().items.find(({ id }) => id === itemId);
      // An open editor stays under Detail, so that a half-typed item survives.
      if (!item || openEditors(navigation) === 0) goHome(navigation);
      if (item) navigation.navigate('Detail', { id: item.id });
    }
  });

  useEffect(() => {
    const stops = [lock.gate, arrivals.waiting].map(({ subscribe }) => subscribe(() => void admit()));
    void admit();
    return () => stops.forEach((stop) => stop());
  }, [arrivals, lock]);
}
