import type { HttpClient } from './httpClient';

export function createGiftsApi(http: HttpClient) {
  return {};
}
