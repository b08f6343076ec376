import type { HttpClient } from './httpClient';

export function createAdminApi(http: HttpClient) {
  return {};
}
