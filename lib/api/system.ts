import type { HttpClient } from './httpClient';
import type { RequestBody } from './types';

export function createSystemApi(http: HttpClient) {
  return {
    checkHealth: () => http.request('GET /health'),
    reportError: (body: RequestBody<'POST /client-errors'>) =>
      http.request('POST /client-errors', { body }),
    getIdempotencyKey: (key: string) =>
      http.request('GET /idempotency-keys/{key}', { path: { key } }),
  };
}

export type SystemApi = ReturnType<typeof createSystemApi>;
