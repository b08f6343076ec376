import { formatPhoneNumber } from '@/lib/format';

export type IdentifierKind = 'phone' | 'email';

const MOBILE_NUMBER_PATTERN = /^010-\d{4}-\d{4}$/;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;

/** Returns the identifier as it is shown and sent, or null if `text` is not one of that kind. */
export function parseIdentifier(kind: IdentifierKind, text: string): string | null {
  if (kind === 'phone') {
    const phoneNumber = formatPhoneNumber(text);
    return MOBILE_NUMBER_PATTERN.test(phoneNumber) ? phoneNumber : null;
  }
  const email = text.normalize('NFKC').trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

export function getIdentifierKind(identifier: string): IdentifierKind {
  return identifier.includes('@') ? 'email' : 'phone';
}

export function formatIdentifier(identifier: string): string {
  return getIdentifierKind(identifier) === 'phone' ? formatPhoneNumber(identifier) : identifier;
}
