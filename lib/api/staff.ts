import type { HttpClient } from './httpClient';

export function createStaffApi(http: HttpClient) {
  return {};
}
