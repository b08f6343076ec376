import type { HttpClient } from './httpClient';

export function createCouponsApi(http: HttpClient) {
  return {};
}
