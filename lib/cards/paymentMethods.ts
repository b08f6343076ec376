import type { PaymentMethod } from '@/lib/api/cards';

/** "신한카드 4821". */
export function formatPaymentMethod({ label, last4 }: Omit<PaymentMethod, 'id'>): string {
  return `${label} ${last4}`;
}
