import type { HttpClient } from './httpClient';
import type { RequestBody, Schema } from './types';

export type OrderSummary = Schema<'OrderSummary'>;
export type OrderDetail = Schema<'OrderDetail'>;
export type OrderQuote = Schema<'OrderQuote'>;
export type OrderMode = OrderSummary['mode'];
export type OrderStatus = OrderSummary['status'];
export type SaleLine = Schema<'SaleLine'>;
export type QueueEstimate = Schema<'QueueEstimate'>;
export type QuoteRequest = RequestBody<'POST /orders/quote'>;
export type OrderRequest = RequestBody<'POST /orders'>;

export function createOrdersApi(http: HttpClient) {
  return {
    getQuote: (body: QuoteRequest) => http.request('POST /orders/quote', { body }),
    placeOrder: (body: OrderRequest, idempotencyKey: string) =>
      http.request('POST /orders', { body, idempotencyKey }),
    listOrders: (cursor?: string) => http.request('GET /orders', { query: { cursor } }),
    getOrder: (orderId: string) =>
      http.request('GET /orders/{order_id}', { path: { order_id: orderId } }),
    cancelOrder: (orderId: string) =>
      http.request('POST /orders/{order_id}/cancel', { path: { order_id: orderId } }),
    reportArrival: (orderId: string) =>
      http.request('POST /orders/{order_id}/arrival', { path: { order_id: orderId } }),
  };
}
