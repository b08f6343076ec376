import type { HttpClient } from './httpClient';

export function createAccountApi(http: HttpClient) {
  return {};
}
