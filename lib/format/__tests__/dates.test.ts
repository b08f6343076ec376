import {
  countDaysUntil,
  formatCountdown,
  formatDateTime,
  formatIsoDate,
  formatRelativeAge,
  formatTime,
} from '..';

const NOW = '2027-01-10T09:00:00+09:00';

test('the calendar date is the one in Seoul', () => {
  expect(formatIsoDate('2027-01-09T15:00:00Z')).toBe('2027-01-10');
});

test.each([
  ['2027-01-10T00:05:00+09:00', 'ko', '00:05'],
  ['2027-01-10T00:05:00+09:00', 'en', '12:05 AM'],
  ['2027-01-10T03:00:00Z', 'en', '12:00 PM'],
] as const)('formatTime(%s, %s) is %s', (date, language, expected) => {
  expect(formatTime(date, language)).toBe(expected);
});

test('a date of this year omits the year', () => {
  expect(formatDateTime('2027-01-09T05:20:00Z', 'ko', NOW)).toBe('1월 9일 14:20');
});

test('a date of another year states the year', () => {
  expect(formatDateTime('2026-12-31T14:59:00Z', 'en', NOW)).toBe('Dec 31, 2026, 11:59 PM');
});

test('days are counted by the calendar, not in periods of 24 hours', () => {
  expect(countDaysUntil('2027-01-11T00:01:00+09:00', '2027-01-10T23:59:00+09:00')).toBe(1);
});

test.each([
  ['2027-01-10T09:00:30+09:00', '방금'],
  ['2027-01-10T08:57:00+09:00', '3분 전'],
  ['2027-01-10T06:30:00+09:00', '2시간 전'],
  ['2027-01-05T09:00:00+09:00', '5일 전'],
  ['2027-01-01T09:00:00+09:00', '1월 1일'],
])('the age of %s is %s', (date, expected) => {
  expect(formatRelativeAge(date, 'ko', NOW)).toBe(expected);
});

test('a countdown pads its seconds', () => {
  expect(formatCountdown(125)).toBe('2:05');
});
