import { randomUUID } from 'node:crypto';

import type { GiftRequest } from '@/lib/api/gifts';

import { type Account, addPaymentMethod } from './accounts';

/** Buys a gift of 30,000 won with a new payment method. */
export async function sendGift(sender: Account, request: GiftRequest) {
  const { id: paymentMethodId } = await addPaymentMethod(sender);
  return sender.request('POST /gifts', {
    body: { design: 'birthday', amount: 30_000, paymentMethodId, ...request },
    idempotencyKey: randomUUID(),
  });
}
