import { isStoreOpen } from './hours';
import type { LocatedStore } from './types';

interface SuggestionRequest {
  /** The stores that offer the order's mode, nearest first. */
  stores: LocatedStore[];
  /** Each is suggested, wherever it is, if it is among `stores`. */
  requiredStoreIds: (string | null | undefined)[];
  recentStoreIds: string[];
  count: number;
  now: number;
}

/** Picks the few stores to offer: open and near ones, or recently used ones without a position. */
export function suggestStores(request: SuggestionRequest): LocatedStore[] {
  const { stores, requiredStoreIds, recentStoreIds, count, now } = request;
  const findStores = (ids: SuggestionRequest['requiredStoreIds']) =>
    ids.flatMap((id) => stores.find((store) => store.id === id) ?? []);
  const nearestStores = stores.filter((store) => store.distanceM !== null).slice(0, count + 2);
  const candidates = nearestStores.length > 0 ? nearestStores : findStores(recentStoreIds);
  const rankedStores = [
    ...candidates.filter((store) => isStoreOpen(store, now)),
    ...candidates.filter((store) => !isStoreOpen(store, now)),
  ];
  const requiredStores = findStores(requiredStoreIds);
  const otherStores = requiredStores.filter(
    (store) => !rankedStores.slice(0, count).includes(store),
  );
  return [...new Set([...otherStores, ...rankedStores.slice(0, count)])];
}
