import { findPeriodError, formatTypedDate, getPresetPeriod } from '../periods';

const FIRST_OF_MARCH_IN_SEOUL = '2028-02-29T15:30:00Z';

test.each([
  ['yesterday', '2028-02-29', '2028-02-29'],
  ['lastWeek', '2028-02-24', '2028-03-01'],
  ['thisMonth', '2028-03-01', '2028-03-01'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
] as const)('the preset %s follows the Seoul calendar', (preset, startDate, endDate) => {
  expect(getPresetPeriod(preset, FIRST_OF_MARCH_IN_SEOUL)).toEqual({ startDate, endDate });
});

test.each([
  ['20270109', '2027-01-09'],
  ['2027. 01. 09.', '2027-01-09'],
  ['2027. 1. 9.', '2027-01-09'],
  ['２０２７０１', '2027-01'],
])('typed text %s becomes %s', (text, expectedText) => {
  expect(formatTypedDate(text)).toBe(expectedText);
});

test.each([
  ['2027-01-01', '2027-04-03', undefined],
  ['2027-01-01', '2027-04-04', 'tooLong'],
  ['2027-01-02', '2027-01-01', 'reversed'],
  ['2027-02-30', '2027-03-05', 'invalid'],
  ['2027-01', '2027-01-31', 'invalid'],
])('the period %s to %s has the error %s', (startDate, endDate, expectedError) => {
  expect(findPeriodError({ startDate, endDate })).toBe(expectedError);
});
