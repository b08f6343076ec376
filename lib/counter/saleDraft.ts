import type { Scan, StorePaymentQuote, StorePaymentRequest } from '@/lib/api/counter';
import {
  AMOUNT_STEP,
  MAX_TOPUP_AMOUNT,
  MIN_NEW_CARD_AMOUNT,
  MIN_TOPUP_AMOUNT,
} from '@/lib/cards/limits';
import type { CartLine } from '@/lib/catalog/cartLines';

export interface ScannedCard extends Pick<Scan, 'member' | 'isUnsoldCard'> {
  barcode: string;
  card: NonNullable<Scan['card']>;
  remainingAllowance: number;
}

interface ScannedCoupon extends Pick<Scan, 'member'> {
  coupon: NonNullable<Scan['coupon']>;
}

/** What staff have entered for the customer at the counter. */
export interface SaleDraft {
  mode: 'payment' | 'topup';
  scannedCard: ScannedCard | null;
  scannedCoupon: ScannedCoupon | null;
  lines: CartLine[];
  /** A typed total that replaces `lines`, or null while the sale is entered by items. */
  amount: number | null;
  rewardUnitCount: number;
  /** Whether the store's till takes what the card cannot cover. */
  isShortfallAtTill: boolean;
  topupAmount: number;
}

export const EMPTY_SALE_DRAFT: SaleDraft = {
  mode: 'payment',
  scannedCard: null,
  scannedCoupon: null,
  lines: [],
  amount: null,
  rewardUnitCount: 0,
  isShortfallAtTill: false,
  topupAmount: 10_000,
};

export function getScanChanges(barcode: string, scan: Scan): Partial<SaleDraft> {
  const { card, coupon, member, isUnsoldCard } = scan;
  if (!card) return { scannedCoupon: coupon && { coupon, member }, mode: 'payment' };
  const remainingAllowance = scan.remainingAllowance ?? 0;
  return {
    scannedCard: { barcode, card, member, isUnsoldCard, remainingAllowance },
    isShortfallAtTill: false,
    ...(isUnsoldCard && { mode: 'topup' }),
  };
}

export function applyTopup(scannedCard: ScannedCard, amount: number): ScannedCard {
  return {
    ...scannedCard,
    card: { ...scannedCard.card, balance: scannedCard.card.balance + amount },
    remainingAllowance: scannedCard.remainingAllowance - amount,
    isUnsoldCard: false,
  };
}

/** The smallest top-up that covers `shortfall`, within the limit of one top-up. */
export function getCoveringTopupAmount(shortfall: number): number {
  return Math.min(MAX_TOPUP_AMOUNT, Math.ceil(shortfall / AMOUNT_STEP) * AMOUNT_STEP);
}

/** Returns null while the sale has neither items nor an amount. */
export function createPaymentRequest(draft: SaleDraft): StorePaymentRequest | null {
  const { lines, amount, rewardUnitCount } = draft;
  const barcodes = {
    barcode: draft.scannedCard?.barcode,
    couponBarcode: draft.scannedCoupon?.coupon.barcode,
  };
  if (amount === null) return lines.length > 0 ? { ...barcodes, items: lines } : null;
  return amount > 0 ? { ...barcodes, amount, rewardUnitCount } : null;
}

/** The same sale as a split, in which the card pays all that it holds. */
export function moveShortfallToTill(quote: StorePaymentQuote): StorePaymentQuote {
  if (quote.shortfall === 0) return quote;
  return {
    ...quote,
    cardAmount: quote.cardAmount - quote.shortfall,
    externalAmount: quote.externalAmount + quote.shortfall,
    shortfall: 0,
    noEarnReason: quote.noEarnReason ?? 'split_payment',
  };
}

export function getMinTopupAmount({ scannedCard }: SaleDraft): number {
  return scannedCard?.isUnsoldCard ? MIN_NEW_CARD_AMOUNT : MIN_TOPUP_AMOUNT;
}
