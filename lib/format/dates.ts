import { LOCALES, type FormatLanguage } from './language';

/** An ISO 8601 string, epoch milliseconds or a `Date`. */
export type DateInput = string | number | Date;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
/** Korea has no daylight saving time. */
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

function createDateFormatter(options: Intl.DateTimeFormatOptions) {
  // Constructing a DateTimeFormat is slow on Hermes, so each is built once, on first use.
  const formats: Partial<Record<FormatLanguage, Intl.DateTimeFormat>> = {};
  return (date: DateInput, language: FormatLanguage): string => {
    formats[language] ??= new Intl.DateTimeFormat(LOCALES[language], {
      ...options,
      timeZone: 'Asia/Seoul',
    });
    return formats[language].format(new Date(date));
  };
}

/** "1월 9일" or "Jan 9". */
export const formatDate = createDateFormatter({ month: 'short', day: 'numeric' });

/** "2027년 2월 3일" or "Feb 3, 2027". */
export const formatFullDate = createDateFormatter({
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** "토" or "Sat". */
export const formatWeekday = createDateFormatter({ weekday: 'short' });

/** Returns a `Date` whose UTC fields read as the wall clock in Seoul. */
export function getSeoulWallClock(date: DateInput): Date {
  return new Date(new Date(date).getTime() + SEOUL_OFFSET_MS);
}

/** The calendar date in Seoul, as "2027-01-09". */
export function formatIsoDate(date: DateInput): string {
  return getSeoulWallClock(date).toISOString().slice(0, 10);
}

/** "14:20" or "2:20 PM". */
export function formatTime(date: DateInput, language: FormatLanguage): string {
  const wallClock = getSeoulWallClock(date);
  if (language === 'ko') return wallClock.toISOString().slice(11, 16);
  const hours = wallClock.getUTCHours();
  const minutes = String(wallClock.getUTCMinutes()).padStart(2, '0');
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** "1월 9일 14:20" or "Jan 9, 2:20 PM", with the year if it is not the year of `now`. */
export function formatDateTime(
  date: DateInput,
  language: FormatLanguage,
  now: DateInput = Date.now(),
): string {
  const isSameYear =
    getSeoulWallClock(date).getUTCFullYear() === getSeoulWallClock(now).getUTCFullYear();
  const day = isSameYear ? formatDate(date, language) : formatFullDate(date, language);
  return [day, formatTime(date, language)].join(language === 'ko' ? ' ' : ', ');
}

/** Calendar days in Seoul from `now` to `date`: 0 is today, and a past date is negative. */
export function countDaysUntil(date: DateInput, now: DateInput = Date.now()): number {
  return (Date.parse(formatIsoDate(date)) - Date.parse(formatIsoDate(now))) / DAY_MS;
}

/** The time alone for today, and otherwise the date and time. */
export function formatRecentTime(date: DateInput, language: FormatLanguage): string {
  return countDaysUntil(date) === 0 ? formatTime(date, language) : formatDateTime(date, language);
}

// Hermes has no Intl.RelativeTimeFormat.
const AGE_LABELS = {
  ko: { now: '방금', minutes: '분 전', hours: '시간 전', days: '일 전' },
  en: { now: 'Just now', minutes: ' min ago', hours: ' hr ago', days: 'd ago' },
};

/** "방금", "3분 전", "2시간 전", "5일 전"; from a week on, the date. */
export function formatRelativeAge(
  date: DateInput,
  language: FormatLanguage,
  now: DateInput = Date.now(),
): string {
  const ageMs = new Date(now).getTime() - new Date(date).getTime();
  const labels = AGE_LABELS[language];
  if (ageMs < MINUTE_MS) return labels.now;
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)}${labels.minutes}`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)}${labels.hours}`;
  if (ageMs < 7 * DAY_MS) return `${Math.floor(ageMs / DAY_MS)}${labels.days}`;
  return formatDate(date, language);
}

/** 161 → "2:41". */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
