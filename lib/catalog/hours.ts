import type { Schema } from '@/lib/api/types';
import { getSeoulWallClock } from '@/lib/format';

import type { Store } from './types';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

/** How often a screen works out again which stores are open. */
export const STATUS_REFRESH_INTERVAL_MS = 60_000;

export type Weekday = (typeof WEEKDAYS)[number];
export type DailyHours = Schema<'DailyHours'>;

export type OpeningStatus =
  | { kind: 'allDay' }
  | { kind: 'open'; closesAt: string }
  | { kind: 'closed'; opensAt: string; weekday: Weekday; dayOffset: number }
  | { kind: 'suspended' };

/** The weekday in Seoul, `dayOffset` days after `now`. */
export function getWeekday(now: number, dayOffset = 0): Weekday {
  const indexFromMonday = getSeoulWallClock(now).getUTCDay() + 6;
  return WEEKDAYS[(indexFromMonday + dayOffset + 7) % 7] ?? 'mon';
}

export function isAllDay(hours: DailyHours): boolean {
  return hours.open === hours.close;
}

/** A closing time at or before the opening time falls on the next day. */
function endsOnNextDay(hours: DailyHours): boolean {
  return hours.close <= hours.open;
}

function findCurrentHours({ hours }: Store, now: number, clockTime: string): DailyHours | null {
  const today = hours[getWeekday(now)];
  if (today && clockTime >= today.open && (clockTime < today.close || endsOnNextDay(today)))
    return today;
  const yesterday = hours[getWeekday(now, -1)];
  return yesterday && endsOnNextDay(yesterday) && clockTime < yesterday.close ? yesterday : null;
}

export function getOpeningStatus(store: Store, now: number): OpeningStatus {
  if (!store.open) return { kind: 'suspended' };
  const clockTime = getSeoulWallClock(now).toISOString().slice(11, 16);
  const currentHours = findCurrentHours(store, now, clockTime);
  if (currentHours)
    return isAllDay(currentHours)
      ? { kind: 'allDay' }
      : { kind: 'open', closesAt: currentHours.close };

  for (let dayOffset = 0; dayOffset <= WEEKDAYS.length; dayOffset += 1) {
    const weekday = getWeekday(now, dayOffset);
    const hours = store.hours[weekday];
    if (hours && (dayOffset > 0 || clockTime < hours.open))
      return { kind: 'closed', opensAt: hours.open, weekday, dayOffset };
  }
  return { kind: 'suspended' };
}

export function isStoreOpen(store: Store, now: number): boolean {
  const { kind } = getOpeningStatus(store, now);
  return kind === 'open' || kind === 'allDay';
}
