import type { HttpClient } from './httpClient';
import type { RequestBody, Schema } from './types';

export type Gift = Schema<'Gift'>;
export type GiftPreview = Schema<'GiftPreview'>;
export type GiftRequest = RequestBody<'POST /gifts'>;

export function createGiftsApi(http: HttpClient) {
  return {
    sendGift: (body: GiftRequest, idempotencyKey: string) =>
      http.request('POST /gifts', { body, idempotencyKey }),
    listSentGifts: (cursor?: string) => http.request('GET /gifts/sent', { query: { cursor } }),
    listReceivedGifts: (cursor?: string) =>
      http.request('GET /gifts/received', { query: { cursor } }),
    getGiftPreview: (claimCode: string) =>
      http.request('GET /gifts/{claim_code}', { path: { claim_code: claimCode } }),
    claimGift: (claimCode: string) =>
      http.request('POST /gifts/{claim_code}/claim', { path: { claim_code: claimCode } }),
    cancelGift: (claimCode: string) =>
      http.request('POST /gifts/{claim_code}/cancel', { path: { claim_code: claimCode } }),
  };
}
