import { randomUUID } from 'node:crypto';

import { signInAs } from './accounts';
import { createLines } from './orders';

/** Charges `barcode` at the seeded staff's counter. `quantities` is by the items' English names. */
export async function chargeBarcode(barcode: string, quantities: Record<string, number>) {
  const staff = await signInAs('staff');
  const body = { barcode, items: await createLines(staff, quantities) };
  return staff.request('POST /staff/payments', { body, idempotencyKey: randomUUID() });
}
