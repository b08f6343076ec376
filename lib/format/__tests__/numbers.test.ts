import { formatDistance, formatShortWon, formatSignedWon, formatWon } from '..';

test.each([
  [32_400, 'ko', '32,400원'],
  [32_400, 'en', '₩32,400'],
  [0, 'ko', '0원'],
  [-5500, 'en', '−₩5,500'],
] as const)('formatWon(%d, %s) is %s', (amount, language, expected) => {
  expect(formatWon(amount, language)).toBe(expected);
});

test.each([
  [30_000, '+30,000원'],
  [-5500, '−5,500원'],
  [0, '0원'],
])('formatSignedWon(%d) is %s', (amount, expected) => {
  expect(formatSignedWon(amount, 'ko')).toBe(expected);
});

test.each([
  [5000, 'ko', '5천 원'],
  [100_000, 'ko', '10만 원'],
  [15_000, 'ko', '15,000원'],
  [30_000, 'en', '₩30k'],
  [4500, 'en', '₩4,500'],
] as const)('formatShortWon(%d, %s) is %s', (amount, language, expected) => {
  expect(formatShortWon(amount, language)).toBe(expected);
});

test.each([
  [243, '240m'],
  [996, '1km'],
  [1140, '1.1km'],
  [325_400, '325km'],
])('formatDistance(%d) is %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
