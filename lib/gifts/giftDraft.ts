import type { CardDesign } from '@/lib/api/cards';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';

export const MAX_MESSAGE_LENGTH = REQUEST_LIMITS.GiftRequest.message.max;

export interface GiftDraft {
  recipientName: string;
  recipientPhone: string;
  message: string;
  design: CardDesign;
  amount: number;
  /** The member's own card, or null to buy a new one. */
  cardId: string | null;
}

export const EMPTY_GIFT_DRAFT: GiftDraft = {
  recipientName: '',
  recipientPhone: '',
  message: '',
  design: 'birthday',
  amount: 30_000,
  cardId: null,
};
