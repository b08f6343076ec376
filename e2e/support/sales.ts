import { randomUUID } from 'node:crypto';

import type { RequestBody } from '@/lib/api/types';

import { signInAs, type Account } from './accounts';

/** Quantities by a seeded item's Korean name. */
type Quantities = Record<string, number>;

async function buildLines(account: Account, quantities: Quantities) {
  const { items } = await account.request('GET /menu');
  return items.flatMap(({ id, name }) => {
    const quantity = quantities[name];
    return quantity ? [{ menuItemId: id, quantity }] : [];
  });
}

async function getMainCardId(member: Account): Promise<string> {
  const { mainCard } = await member.request('GET /home');
  if (!mainCard) throw new Error('member has no main card; call buyCard first.');
  return mainCard.id;
}

/** Places a pickup order at the seeded staff's store, paid by the member's main card. */
export async function placeOrder(
  member: Account,
  quantities: Quantities = { '카페 라떼': 2 },
  overrides: Partial<RequestBody<'POST /orders/quote'>> = {},
) {
  const { store } = await (await signInAs('staff')).request('GET /staff/store');
  const body = {
    storeId: store.id,
    mode: 'pickup' as const,
    items: await buildLines(member, quantities),
    cardId: await getMainCardId(member),
    ...(overrides.mode === 'delivery' && { lat: store.lat, lng: store.lng }),
    ...overrides,
  };
  const { total } = await member.request('POST /orders/quote', { body });
  return member.request('POST /orders', {
    body: { ...body, expectedTotal: total },
    idempotencyKey: randomUUID(),
  });
}

/** Moves an order through `statuses`, as the seeded staff. */
export async function advanceOrder(
  orderId: string,
  ...statuses: RequestBody<'POST /staff/orders/{order_id}/status'>['status'][]
): Promise<void> {
  const staff = await signInAs('staff');
  for (const status of statuses) {
    await staff.request('POST /staff/orders/{order_id}/status', {
      path: { order_id: orderId },
      body: { status },
    });
  }
}

/** Charges `barcode` at the seeded staff's counter. */
export async function chargeBarcode(barcode: string, quantities: Quantities = { '카페 라떼': 2 }) {
  const staff = await signInAs('staff');
  const body = { barcode, items: await buildLines(staff, quantities) };
  return staff.request('POST /staff/payments', { body, idempotencyKey: randomUUID() });
}

/** Issues a barcode of the member's main card, and charges it. */
export async function payInStore(member: Account, quantities?: Quantities) {
  const path = { card_id: await getMainCardId(member) };
  const { barcode } = await member.request('POST /cards/{card_id}/barcode', { path });
  return chargeBarcode(barcode, quantities);
}
