import type { HttpClient } from './httpClient';

export function createHomeApi(http: HttpClient) {
  return {};
}
