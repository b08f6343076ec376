import type { HttpClient } from './httpClient';
import type { RequestBody, Schema } from './types';

export type Scan = Schema<'Scan'>;
export type Receipt = Schema<'Receipt'>;
export type StorePaymentQuote = Schema<'StorePaymentQuote'>;
export type StorePaymentRequest = RequestBody<'POST /staff/payments'>;
export type StoreTopupRequest = RequestBody<'POST /staff/topups'>;

type StoreId = string | undefined;

export function createCounterApi(http: HttpClient) {
  return {
    scanBarcode: (storeId: StoreId, barcode: string) =>
      http.request('POST /staff/scans', { query: { storeId }, body: { barcode } }),
    quotePayment: (storeId: StoreId, body: StorePaymentRequest) =>
      http.request('POST /staff/payments/quote', { query: { storeId }, body }),
    takePayment: (storeId: StoreId, body: StorePaymentRequest, idempotencyKey: string) =>
      http.request('POST /staff/payments', { query: { storeId }, body, idempotencyKey }),
    takeTopup: (storeId: StoreId, body: StoreTopupRequest, idempotencyKey: string) =>
      http.request('POST /staff/topups', { query: { storeId }, body, idempotencyKey }),
    refundPayment: (storeId: StoreId, paymentId: string) =>
      http.request('POST /staff/payments/{payment_id}/refund', {
        path: { payment_id: paymentId },
        query: { storeId },
      }),
    cancelTopup: (storeId: StoreId, topupId: string) =>
      http.request('POST /staff/topups/{topup_id}/cancel', {
        path: { topup_id: topupId },
        query: { storeId },
      }),
    listStoreReceipts: (storeId: StoreId, cursor?: string) =>
      http.request('GET /staff/receipts', { query: { storeId, cursor } }),
    getReceipt: (receiptId: string) =>
      http.request('GET /receipts/{receipt_id}', { path: { receipt_id: receiptId } }),
  };
}
