import type { HttpClient } from './httpClient';

export function createSystemApi(http: HttpClient) {
  return {
    checkHealth: () => http.request('GET /health'),
    getIdempotencyKey: (key: string) =>
      http.request('GET /idempotency-keys/{key}', { path: { key } }),
  };
}

export type SystemApi = ReturnType<typeof createSystemApi>;
