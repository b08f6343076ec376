import { extractDigits } from '@/lib/format';

export const CARD_NUMBER_LENGTH = 16;
export const PIN_LENGTH = 8;

/** Catches a mistyped digit before it costs one of the limited PIN attempts. */
export function isCardNumberValid(text: string): boolean {
  const digits = Array.from(extractDigits(text), Number);
  const luhnSum = digits.reduce((sum, digit, index) => {
    const value = index % 2 === 0 ? digit * 2 : digit;
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
  return digits.length === CARD_NUMBER_LENGTH && luhnSum % 10 === 0;
}
