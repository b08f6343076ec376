import { CARD_NUMBER_LENGTH } from '@/lib/cards/cardNumbers';
import { extractDigits } from '@/lib/format';

/** Returns the card number if `query` is one, or a barcode, however it is spaced. */
export function findCardNumber(query: string): string | null {
  const digits = extractDigits(query);
  const hasLetters = /[a-z가-힣]/i.test(query);
  return digits.length >= CARD_NUMBER_LENGTH && !hasLetters
    ? digits.slice(0, CARD_NUMBER_LENGTH)
    : null;
}
