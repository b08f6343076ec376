import type { AdminStore, StoreRequest } from '@/lib/api/editors';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { type DailyHours, isAllDay } from '@/lib/catalog/hours';

import { parseClockTime } from './clockTime';
import { type CoordinateTexts, parsePoint } from './coordinates';

/** For a store that delivers. The request's minimum is 0, which means no delivery. */
export const DELIVERY_RADIUS_LIMITS = { ...REQUEST_LIMITS.StoreRequest.deliveryRadiusM, min: 100 };
export const HOURS_MODES = ['timed', 'allDay', 'closed'] as const;

const DEFAULT_HOURS = { open: '07:00', close: '22:00' };
const ALL_DAY_HOURS = { open: '00:00', close: '00:00' };

export type WeeklyHours = AdminStore['hours'];

export interface StoreValues
  extends
    CoordinateTexts,
    Pick<AdminStore, 'name' | 'region' | 'address' | 'phone' | 'hours' | 'hasDriveThru' | 'open'> {
  isCardAccepted: boolean;
  hasDelivery: boolean;
  deliveryRadiusM: number | null;
  preparationSecondsPerUnit: number | null;
}

interface DailyHoursValues extends DailyHours {
  mode: (typeof HOURS_MODES)[number];
}

export function createWeeklyHours(hours: DailyHours | null): WeeklyHours {
  return { mon: hours, tue: hours, wed: hours, thu: hours, fri: hours, sat: hours, sun: hours };
}

const NEW_STORE_VALUES: StoreValues = {
  name: '',
  region: '',
  address: '',
  phone: '',
  lat: '',
  lng: '',
  hours: createWeeklyHours(DEFAULT_HOURS),
  hasDriveThru: false,
  open: true,
  isCardAccepted: true,
  hasDelivery: false,
  deliveryRadiusM: 2_000,
  preparationSecondsPerUnit: 90,
};

export function createStoreValues(store: AdminStore | null): StoreValues {
  if (!store) return NEW_STORE_VALUES;
  const { id, archivedAt, cardExcluded, ...fields } = store;
  return {
    ...fields,
    lat: String(store.lat),
    lng: String(store.lng),
    isCardAccepted: !cardExcluded,
    hasDelivery: store.deliveryRadiusM > 0,
    deliveryRadiusM: store.deliveryRadiusM || NEW_STORE_VALUES.deliveryRadiusM,
  };
}

export function createStoreRequest(values: StoreValues): StoreRequest {
  const { isCardAccepted, hasDelivery, ...fields } = values;
  const point = parsePoint(values);
  if (!point) throw new Error(`lat=${values.lat} and lng=${values.lng} were not validated.`);
  return {
    ...fields,
    ...point,
    cardExcluded: !isCardAccepted,
    deliveryRadiusM: hasDelivery ? (values.deliveryRadiusM ?? 0) : 0,
    preparationSecondsPerUnit: values.preparationSecondsPerUnit ?? undefined,
  };
}

export function createDailyHoursValues(hours: DailyHours | null): DailyHoursValues {
  if (!hours) return { mode: 'closed', ...DEFAULT_HOURS };
  return isAllDay(hours) ? { mode: 'allDay', ...DEFAULT_HOURS } : { mode: 'timed', ...hours };
}

/** Returns null for a closed day, and undefined while a time cannot be read. */
export function parseDailyHours(values: DailyHoursValues): DailyHours | null | undefined {
  if (values.mode === 'closed') return null;
  if (values.mode === 'allDay') return ALL_DAY_HOURS;
  const open = parseClockTime(values.open);
  const close = parseClockTime(values.close);
  return open && close ? { open, close } : undefined;
}
