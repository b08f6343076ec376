import type { HttpClient } from './httpClient';

export function createEditorsApi(http: HttpClient) {
  return {};
}
