import type { FormatLanguage } from './language';

const MINUS_SIGN = '−';
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** 32400 → "32,400". Both languages group digits the same way. */
export function formatNumber(value: number): string {
  return integerFormat.format(value);
}

/** Returns the sign to print before `amount`; a positive amount has one only if `isSigned`. */
export function getAmountSign(amount: number, isSigned: boolean): string {
  if (amount < 0) return MINUS_SIGN;
  return isSigned && amount > 0 ? '+' : '';
}

function formatUnsignedWon(amount: number, language: FormatLanguage): string {
  const digits = formatNumber(Math.abs(amount));
  return language === 'ko' ? `${digits}원` : `₩${digits}`;
}

/** "32,400원" or "₩32,400". */
export function formatWon(amount: number, language: FormatLanguage): string {
  return getAmountSign(amount, false) + formatUnsignedWon(amount, language);
}

/** "+30,000원" or "−₩5,500". */
export function formatSignedWon(amount: number, language: FormatLanguage): string {
  return getAmountSign(amount, true) + formatUnsignedWon(amount, language);
}

/** For chips: "3만 원", "5천 원" or "₩30k". An amount with no short form is written in full. */
export function formatShortWon(amount: number, language: FormatLanguage): string {
  if (amount <= 0 || amount % 1000 !== 0) return formatWon(amount, language);
  if (language === 'en') return `₩${formatNumber(amount / 1000)}k`;
  if (amount % 10_000 === 0) return `${formatNumber(amount / 10_000)}만 원`;
  return amount < 10_000 ? `${amount / 1000}천 원` : formatWon(amount, language);
}

/** "240m", "1.1km" or "325km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters}m`;
  const kilometers = Math.round(meters / 100) / 10;
  return `${kilometers < 100 ? kilometers : formatNumber(kilometers)}km`;
}
