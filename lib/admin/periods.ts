import { extractDigits, formatIsoDate, type DateInput } from '@/lib/format';

const DAY_MS = 24 * 60 * 60 * 1000;
export const MAX_PERIOD_DAY_COUNT = 93;
export const PERIOD_PRESETS = ['yesterday', 'lastWeek', 'thisMonth', 'lastMonth'] as const;

type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Seoul dates such as "2027-01-09", both ends included. */
export interface Period {
  startDate: string;
  endDate: string;
}

function addDays(date: string, dayCount: number): string {
  return formatIsoDate(Date.parse(date) + dayCount * DAY_MS);
}

function getFirstOfMonth(date: string): string {
  return `${date.slice(0, 8)}01`;
}

export function getPresetPeriod(preset: PeriodPreset, now: DateInput = Date.now()): Period {
  const today = formatIsoDate(now);
  const yesterday = addDays(today, -1);
  const endOfLastMonth = addDays(getFirstOfMonth(today), -1);
  return {
    yesterday: { startDate: yesterday, endDate: yesterday },
    lastWeek: { startDate: addDays(today, -6), endDate: today },
    thisMonth: { startDate: getFirstOfMonth(today), endDate: today },
    lastMonth: { startDate: getFirstOfMonth(endOfLastMonth), endDate: endOfLastMonth },
  }[preset];
}

export function findPreset({ startDate, endDate }: Period): PeriodPreset | undefined {
  return PERIOD_PRESETS.find((preset) => {
    const period = getPresetPeriod(preset);
    return period.startDate === startDate && period.endDate === endDate;
  });
}

/** "20270109" or a pasted "2027. 1. 9." → "2027-01-09". Works on a partly typed date too. */
export function formatTypedDate(text: string): string {
  const digits = extractDigits(text.replace(/([./]\s*)(\d)(?!\d)/g, '0$2'));
  return [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6, 8)].filter(Boolean).join('-');
}

export function isCalendarDate(text: string): boolean {
  const time = Date.parse(text);
  // `Date.parse` reads 30 February as a day in March.
  return text.startsWith('2') && !Number.isNaN(time) && formatIsoDate(time) === text;
}

export function findPeriodError({ startDate, endDate }: Period) {
  if (!isCalendarDate(startDate) || !isCalendarDate(endDate)) return 'invalid';
  if (endDate < startDate) return 'reversed';
  return endDate >= addDays(startDate, MAX_PERIOD_DAY_COUNT) ? 'tooLong' : undefined;
}
