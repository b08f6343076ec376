import type { Gift, GiftPreview } from '@/lib/api/gifts';

/** `expired` is the short time between the deadline and the refund. */
export type GiftState = 'waiting' | 'claimed' | 'cancelled' | 'expired' | 'refunded';

/** What the claim screen shows, which depends on the gift's state and on who opened it. */
export type ClaimView =
  | 'claimable'
  | 'received'
  | 'awaited'
  | 'claimed'
  | 'cancelled'
  | 'expired'
  | 'phoneMissing'
  | 'wrongRecipient';

export function getGiftState({
  status,
  isCancelled,
}: Pick<Gift, 'status' | 'isCancelled'>): GiftState {
  if (status === 'sent') return 'waiting';
  return isCancelled ? 'cancelled' : status;
}

export function getClaimView(preview: GiftPreview, hasPhone: boolean): ClaimView {
  const state = getGiftState(preview);
  if (state === 'cancelled') return 'cancelled';
  if (state === 'expired' || state === 'refunded') return 'expired';
  if (state === 'claimed') return preview.viewer === 'recipient' ? 'received' : 'claimed';
  if (preview.viewer === 'recipient') return 'claimable';
  if (preview.viewer === 'sender') return 'awaited';
  return hasPhone ? 'wrongRecipient' : 'phoneMissing';
}
