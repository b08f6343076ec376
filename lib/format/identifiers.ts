import { extractDigits } from './parsing';

/** "8820104755623017" → "8820 1047 5562 3017". Works on a partly typed number too. */
export function formatCardNumber(text: string): string {
  return extractDigits(text).replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** "8820 •••• •••• 3017". */
export function maskCardNumber(cardNumber: string): string {
  return `${cardNumber.slice(0, 4)} •••• •••• ${cardNumber.slice(-4)}`;
}

/** "•••• 3017", from a card number or its last four digits. */
export function formatLastFour(cardNumber: string): string {
  return `•••• ${cardNumber.slice(-4)}`;
}

/** "+821028471093" → "010-2847-1093". Also formats landlines and a partly typed number. */
export function formatPhoneNumber(text: string): string {
  const digits = extractDigits(text).replace(/^820?(?=[1-9])/, '0');
  if (/^1\d{7}$/.test(digits)) return `${digits.slice(0, 4)}-${digits.slice(4)}`;

  const prefix = digits.slice(0, digits.startsWith('02') ? 2 : 3);
  const subscriberNumber = digits.slice(prefix.length);
  const middleLength = subscriberNumber.length === 7 && prefix !== '010' ? 3 : 4;
  return [prefix, subscriberNumber.slice(0, middleLength), subscriberNumber.slice(middleLength)]
    .filter(Boolean)
    .join('-');
}
