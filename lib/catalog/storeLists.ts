import type { MapViewport } from '@/lib/device/map/types';
import type { Coordinates } from '@/lib/device/types';

import { calculateDistanceM } from './distance';
import { isStoreOpen } from './hours';
import { createTextMatcher } from './search';
import type { LocatedStore, OrderMode, Store } from './types';

export const STORE_FILTERS = ['open', 'drive', 'delivery', 'card', 'recent'] as const;

export type StoreFilter = (typeof STORE_FILTERS)[number];

export const COUNTRY_VIEWPORT: MapViewport = { center: { lat: 35.9, lng: 127.8 }, zoom: 5.6 };
export const CITY_ZOOM = 11;
export const NEIGHBOURHOOD_ZOOM = 13.5;

export function locateStore(store: Store, origin: Coordinates | null): LocatedStore {
  return { ...store, distanceM: origin && calculateDistanceM(origin, store) };
}

/** Groups the stores by region, the region with the most stores first. */
export function sortByRegion<Item extends Store>(stores: Item[]): Item[] {
  const storesByRegion = new Map<string, Item[]>();
  for (const store of stores) {
    const regionStores = storesByRegion.get(store.region) ?? [];
    storesByRegion.set(store.region, regionStores);
    regionStores.push(store);
  }
  return [...storesByRegion.values()].sort((a, b) => b.length - a.length).flat();
}

/** Nearest to `origin` first, or by region without one. */
export function locateStores(stores: Store[], origin: Coordinates | null): LocatedStore[] {
  const locatedStores = stores.map((store) => locateStore(store, origin));
  if (!origin) return sortByRegion(locatedStores);
  return locatedStores.sort((a, b) => (a.distanceM ?? 0) - (b.distanceM ?? 0));
}

export function searchStores<Item extends Store>(stores: Item[], query: string): Item[] {
  const isMatch = createTextMatcher(query);
  return stores.filter((store) => isMatch(store.name, store.region, store.address));
}

export function filterStores<Item extends Store>(
  stores: Item[],
  filters: StoreFilter[],
  context: { now: number; recentStoreIds: string[] },
): Item[] {
  const predicates: Record<StoreFilter, (store: Store) => boolean> = {
    open: (store) => isStoreOpen(store, context.now),
    drive: (store) => store.hasDriveThru,
    delivery: (store) => store.deliveryRadiusM > 0,
    card: (store) => !store.cardExcluded,
    recent: (store) => context.recentStoreIds.includes(store.id),
  };
  return stores.filter((store) => filters.every((filter) => predicates[filter](store)));
}

/** A store that refuses the card is offered for delivery only. */
export function listOrderModes(store: Store): OrderMode[] {
  const modes: OrderMode[] = [];
  if (!store.cardExcluded) modes.push('pickup');
  if (!store.cardExcluded && store.hasDriveThru) modes.push('drive');
  if (store.deliveryRadiusM > 0) modes.push('delivery');
  return modes;
}

/** For delivery, `store.distanceM` must be the distance from the delivery address. */
export function isOfferedForMode(store: LocatedStore, mode: OrderMode): boolean {
  const isInRange = store.distanceM !== null && store.distanceM <= store.deliveryRadiusM;
  return listOrderModes(store).includes(mode) && (mode !== 'delivery' || isInRange);
}

/** The most central store of a region, where a map of that region starts. */
export function findRegionCenter(stores: Store[], region: string): Coordinates | undefined {
  const regionStores = stores.filter((store) => store.region === region);
  const getAverage = (axis: keyof Coordinates) =>
    regionStores.reduce((sum, store) => sum + store[axis], 0) / regionStores.length;
  return locateStores(regionStores, { lat: getAverage('lat'), lng: getAverage('lng') })[0];
}
