import { useSyncExternalStore } from 'react';
import { useServices } from '../context/services';
import type { Household } from '../services/storage/change';

/** `select` must return a part of the household, or a primitive, and not build a new object. */
export function useHousehold<Part>(select: (household: Household) => Part): Part {
  const { household } = useServices().store;
  return useSyncExternalStore(household.subscribe, () => select(household.get()));
}

export const useItems = () => useHousehold(({ items }) => items);
export const useItem = (id: string | undefined) =>
  useHousehold(({ items }) => items.find((item) => item.id === id));
