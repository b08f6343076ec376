import type { HttpClient } from './httpClient';

export function createCardsApi(http: HttpClient) {
  return {};
}
