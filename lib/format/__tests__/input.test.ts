import {
  countCharacters,
  extractDigits,
  formatCardNumber,
  formatPhoneNumber,
  parseAmount,
} from '..';

test.each(['30000', '30,000원', '₩ 30 000', '３０，０００', '￦30,000'])(
  '%s is 30,000 won',
  (text) => {
    expect(parseAmount(text)).toBe(30_000);
  },
);

test.each(['', '1.5', '-500', '3만', '1e5'])('%j is not an amount', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test('digits are extracted from pasted, full-width text', () => {
  expect(extractDigits(' ８８２０-1047 ')).toBe('88201047');
});

test('decomposed Hangul and an emoji count as the server counts them', () => {
  expect(countCharacters(`${'한잔'.normalize('NFD')}😀`)).toBe(3);
});

test('a partly typed card number has no trailing space, so that backspace works', () => {
  expect(formatCardNumber('88201047')).toBe('8820 1047');
});

test.each([
  ['+821028471093', '010-2847-1093'],
  ['+82 010 2847 1093', '010-2847-1093'],
  ['0102847', '010-2847'],
  ['0102847109', '010-2847-109'],
  ['024567890', '02-456-7890'],
  ['0517001234', '051-700-1234'],
  ['15881234', '1588-1234'],
])('the phone number %s is shown as %s', (text, expected) => {
  expect(formatPhoneNumber(text)).toBe(expected);
});
