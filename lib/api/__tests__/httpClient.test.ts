import axios, { type AxiosAdapter } from 'axios';

import { createHttpClient } from '../httpClient';

function createTestClient(response: { status: number; data: unknown } | null) {
  const adapter = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>(async (config) => {
    if (!response) throw new Error('timeout of 15000ms exceeded');
    return { ...response, config, headers: {}, statusText: '' };
  });
  axios.defaults.adapter = adapter;
  const callbacks = { onUnauthorized: jest.fn(), onReachabilityChange: jest.fn() };
  const http = createHttpClient({
    apiUrl: 'http://127.0.0.1',
    getAccessToken: () => 'token-1',
    getLanguage: () => 'en',
    isNetworkConnected: () => true,
    ...callbacks,
  });
  return { http, adapter, ...callbacks };
}

test('a request carries the token, the language and a 15-second timeout', async () => {
  const { http, adapter } = createTestClient({ status: 200, data: {} });

  await http.request('GET /me');

  expect(adapter.mock.calls[0]?.[0]).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: 'Bearer token-1', 'Accept-Language': 'en' },
  });
});

test('a path parameter is escaped', async () => {
  const { http, adapter } = createTestClient({ status: 200, data: {} });

  await http.request('GET /idempotency-keys/{key}', { path: { key: '../me?' } });

  expect(adapter.mock.calls[0]?.[0].url).toBe('/idempotency-keys/..%2Fme%3F');
});

test("a refusal keeps the server's code and details", async () => {
  const data = { code: 'BALANCE_LIMIT_EXCEEDED', message: '', details: { remainingAllowance: 5 } };
  const { http } = createTestClient({ status: 409, data });

  await expect(http.request('GET /me')).rejects.toMatchObject({ ...data, statusCode: 409 });
});

test("a download's refusal is decoded from its bytes", async () => {
  const bytes = new TextEncoder().encode('{"code":"FORBIDDEN"}');
  const data = new ArrayBuffer(bytes.length);
  new Uint8Array(data).set(bytes);
  const { http } = createTestClient({ status: 403, data });

  await expect(http.download('GET /me')).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test.each([
  ['a timeout', null],
  ["a proxy's error page", { status: 502, data: '<html>Bad Gateway</html>' }],
  ["a Wi-Fi portal's 401", { status: 401, data: '<html>Sign in</html>' }],
])('%s counts as offline and keeps the session', async (_name, response) => {
  const { http, onReachabilityChange, onUnauthorized } = createTestClient(response);

  await expect(http.request('GET /me')).rejects.toMatchObject({ code: 'CONNECTION_REQUIRED' });

  expect(onReachabilityChange).toHaveBeenCalledWith(false);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a rejected token is reported', async () => {
  const data = { code: 'UNAUTHENTICATED' };
  const { http, onUnauthorized } = createTestClient({ status: 401, data });

  await expect(http.request('GET /me')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});
