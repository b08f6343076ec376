import type { HttpClient } from './httpClient';
import type { Schema } from './types';

export type BoardOrder = Schema<'BoardOrder'>;
export type OrderStatusChange = Schema<'OrderStatusRequest'>;

type StoreId = string | undefined;

export function createStaffApi(http: HttpClient) {
  return {
    listOpenOrders: (storeId: StoreId) => http.request('GET /staff/orders', { query: { storeId } }),
    listClosedOrders: (storeId: StoreId, days: number, cursor?: string) =>
      http.request('GET /staff/orders/history', { query: { storeId, days, cursor } }),
    changeOrderStatus: (storeId: StoreId, orderId: string, body: OrderStatusChange) =>
      http.request('POST /staff/orders/{order_id}/status', {
        path: { order_id: orderId },
        query: { storeId },
        body,
      }),
    refundOrder: (storeId: StoreId, orderId: string) =>
      http.request('POST /staff/orders/{order_id}/refund', {
        path: { order_id: orderId },
        query: { storeId },
      }),
    getStoreState: (storeId: StoreId) => http.request('GET /staff/store', { query: { storeId } }),
    setCardExcluded: (storeId: StoreId, cardExcluded: boolean) =>
      http.request('PUT /staff/store/card-acceptance', {
        query: { storeId },
        body: { cardExcluded },
      }),
    pauseOrders: (storeId: StoreId, minutes: number) =>
      http.request('PUT /staff/store/pause', { query: { storeId }, body: { minutes } }),
    resumeOrders: (storeId: StoreId) =>
      http.request('DELETE /staff/store/pause', { query: { storeId } }),
    setSoldOut: (storeId: StoreId, menuItemId: string, isSoldOut: boolean) =>
      http.request('PUT /staff/menu/{menu_item_id}/sold-out', {
        path: { menu_item_id: menuItemId },
        query: { storeId },
        body: { isSoldOut },
      }),
  };
}
