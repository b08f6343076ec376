import { getStringDetail, hasErrorCode } from '@/lib/api/errors';
import type { OrderMode, QuoteRequest } from '@/lib/api/orders';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import type { CartLine } from '@/lib/catalog/cartLines';
import type { DeliveryAddress } from '@/lib/catalog/types';

export const MAX_NOTE_LENGTH = REQUEST_LIMITS.OrderRequest.note.max;
const FAR_STORE_DISTANCE_M = 2000;

interface OrderDraft {
  mode: OrderMode;
  storeId: string | null;
  plate: string | null;
  address: DeliveryAddress | null;
  lines: CartLine[];
  couponId: string | null;
}

/** Returns null until the draft has a store, and the plate or address that its mode needs. */
export function createQuoteRequest(draft: OrderDraft): QuoteRequest | null {
  const { mode, storeId, plate, address, lines, couponId } = draft;
  if (!storeId) return null;
  const request = { storeId, mode, items: lines, couponId };
  if (mode === 'pickup') return request;
  if (mode === 'drive') return plate ? { ...request, plate } : null;
  return (
    address && { ...request, deliveryAddress: address.address, lat: address.lat, lng: address.lng }
  );
}

/** An unfamiliar pickup store that is far away is often the wrong one. */
export function isStoreConfirmationNeeded(
  mode: OrderMode,
  distanceM: number | null,
  isNewStore: boolean,
): boolean {
  return mode === 'pickup' && isNewStore && distanceM !== null && distanceM > FAR_STORE_DISTANCE_M;
}

/** The id of an order that went through although the app never received the answer. */
export function findUnconfirmedOrderId(error: unknown): string | undefined {
  const isOrder =
    hasErrorCode(error, 'PREVIOUS_REQUEST_SUCCEEDED') &&
    getStringDetail(error, 'operation') === 'placeOrder';
  return isOrder ? getStringDetail(error, 'resourceId') : undefined;
}
