import type { HttpClient } from './httpClient';

export function createCounterApi(http: HttpClient) {
  return {};
}
