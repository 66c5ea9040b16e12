import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useItems } from './useHousehold';

/** The items as they were when this screen was last in front, so that a hidden tab adds nothing to a save. */
export function useFocusedItems() {
  const latest = useItems();
  const [seen, setSeen] = useState(latest);
  const isFocused = useIsFocused();
  if (isFocused && seen !== latest) setSeen(latest);
  return isFocused ? latest : seen;
}
