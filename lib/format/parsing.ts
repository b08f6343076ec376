/** Returns the digits of typed or pasted text. Full-width digits count as ASCII digits. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/**
 * Parses a typed won amount such as "30,000원" or "₩ 30 000". Returns null for anything but a
 * whole, non-negative amount, so that "1.5" or "-500" is never read as 15 or 500.
 */
export function parseAmount(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/[\s,₩원]/g, '');
  return /^\d{1,15}$/.test(digits) ? Number(digits) : null;
}

/** The length that the server checks: Unicode code points after NFC normalization. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}
