import { BitArray, Code128Reader } from '@zxing/library';

import { encodeCode128 } from '../code128';

function decodeWithZxing(digits: string): string {
  const { bars, moduleCount } = encodeCode128(digits);
  const row = new BitArray(moduleCount);
  for (const { offset, width } of bars) row.setRange(offset, offset + width);
  return new Code128Reader().decodeRow(0, row).getText();
}

test('an independent decoder reads a payment barcode', () => {
  expect(decodeWithZxing('8820104755623017482915')).toBe('8820104755623017482915');
});

test('every digit pair and every checksum value decodes', () => {
  const inputs = Array.from({ length: 1000 }, (_, index) => String(index).padStart(4, '0'));
  expect(inputs.map(decodeWithZxing)).toEqual(inputs);
});

test('an odd number of digits decodes without padding', () => {
  expect(decodeWithZxing('0012345')).toBe('0012345');
});

test('the symbol has a quiet zone of 10 modules on each side', () => {
  const { bars, moduleCount } = encodeCode128('1234');
  expect([bars.at(0), bars.at(-1)]).toEqual([
    { offset: 10, width: 2 },
    { offset: moduleCount - 12, width: 2 },
  ]);
});

test.each(['', '12 34', 'AB12'])('%j is rejected', (text) => {
  expect(() => encodeCode128(text)).toThrow(RangeError);
});
