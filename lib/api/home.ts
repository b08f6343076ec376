import type { HttpClient } from './httpClient';
import type { Schema } from './types';

export type HomeOverview = Schema<'Home'>;

export function createHomeApi(http: HttpClient) {
  return {
    getHome: () => http.request('GET /home'),
    createBarcode: (cardId: string) =>
      http.request('POST /cards/{card_id}/barcode', { path: { card_id: cardId } }),
  };
}
