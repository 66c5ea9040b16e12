import { useState } from 'react';
import type { Item } from '../rules/item';
import { isFiltering, type ItemFilter, NO_FILTER } from '../rules/itemList';

function hasNewcomer(before: readonly Item[], after: readonly Item[]): boolean {
  const known = new Set(before.map(({ id }) => id));
  return after.some(({ id }) => !known.has(id));
}

/** A filter that lifts when new items arrive, since it could hide what has just been saved, imported or restored. */
export function useItemFilter(items: readonly Item[]) {
  const [{ filter, among }, setState] = useState({ filter: NO_FILTER, among: items });
  const setFilter = (next: ItemFilter) => setState({ filter: next, among: items });
  if (among !== items && isFiltering(filter)) setFilter(hasNewcomer(among, items) ? NO_FILTER : filter);
  return [filter, setFilter] as const;
}
