import type { Schema } from '@/lib/api/types';
import type { Coordinates } from '@/lib/device/types';

export type { OrderMode } from '@/lib/api/orders';

export type Store = Schema<'Store'>;
export type StoreState = Schema<'StoreState'>;
export type MenuItem = Schema<'MenuItem'>;
export type OptionGroup = Schema<'OptionGroup'>;
export type OptionChoice = Schema<'OptionChoice'>;

/** The id of the selected choice, by the id of its group. */
export type OptionSelection = Record<string, string>;

export interface DeliveryAddress extends Coordinates {
  address: string;
}

/** A store with its distance, which is null while the reference point is unknown. */
export interface LocatedStore extends Store {
  distanceM: number | null;
}
