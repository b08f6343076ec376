import type { HttpClient } from './httpClient';

export function createOrdersApi(http: HttpClient) {
  return {};
}
