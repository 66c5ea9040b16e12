import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { Adapters } from '../services/adapters';

export const onLink: Adapters['onLink'] = (listener) => {
  const follow = (link: string | null) => {
    // The module keeps the latest link, which would otherwise be followed again by the next listener.
    clearInitialURL();
    if (link) listener(link);
  };
  const subscription = addEventListener('url', ({ url }) => follow(url));
  follow(getLinkingURL());
  return () => subscription.remove();
};
