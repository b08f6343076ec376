import type { HttpClient } from './httpClient';

export function createCatalogApi(http: HttpClient) {
  return {};
}
