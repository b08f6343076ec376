import type { TFunction } from 'i18next';

import { type DailyHours, isAllDay } from './hours';

export function describeHours(hours: DailyHours | null, t: TFunction): string {
  if (!hours) return t('catalog.hours.closedDay');
  if (isAllDay(hours)) return t('catalog.hours.allDay');
  const passesMidnight = hours.close < hours.open && hours.close !== '00:00';
  return t(passesMidnight ? 'catalog.hours.overnightRange' : 'catalog.hours.range', hours);
}
