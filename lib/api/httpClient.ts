import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { PickedFile } from '@/lib/device/types';

import { ApiRequestError } from './errors';
import type { PathParams, QueryParams, RequestBody, ResponseBody, Route, Schema } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

declare global {
  // React Native's FormData takes a file description, which the DOM's types do not declare.
  interface FormData {
    append(name: string, value: PickedFile['formPart']): void;
  }
}

interface HttpClientOptions {
  apiUrl: string;
  getAccessToken(): string | undefined;
  getLanguage(): string;
  isNetworkConnected(): boolean;
  /** Receives the token that the server rejected, which may no longer be the current one. */
  onUnauthorized(accessToken: string): void;
  onReachabilityChange(isReachable: boolean): void;
}

interface RequestOptions<R extends Route> {
  path?: PathParams<R>;
  query?: QueryParams<R>;
  body?: RequestBody<R>;
  /** Sent as multipart form data, by field name, in place of `body`. */
  files?: Record<string, PickedFile>;
  idempotencyKey?: string;
  /** Replaces the token of the current session. */
  accessToken?: string;
}

export function createHttpClient(clientOptions: HttpClientOptions) {
  const instance = axios.create({
    baseURL: clientOptions.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    paramsSerializer: { indexes: null },
  });

  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    accessToken = clientOptions.getAccessToken(),
  ): Promise<Body> {
    if (!clientOptions.isNetworkConnected()) throw createConnectionError(config);
    const headers = {
      ...config.headers,
      'Accept-Language': clientOptions.getLanguage(),
      Authorization: accessToken && `Bearer ${accessToken}`,
    };
    const response = await instance.request<Body>({ ...config, headers }).catch(() => null);
    if (response && response.status < 400) {
      clientOptions.onReachabilityChange(true);
      return response.data;
    }

    const error = (response && parseErrorResponse(response)) ?? createConnectionError(config);
    clientOptions.onReachabilityChange(error.code !== 'CONNECTION_REQUIRED');
    // A wrong one-time code is a 401 too, and must not end the session.
    if (accessToken && error.code === 'UNAUTHENTICATED') clientOptions.onUnauthorized(accessToken);
    throw error;
  }

  return {
    request: <R extends Route>(route: R, options: RequestOptions<R> = {}) =>
      sendRequest<ResponseBody<R>>(buildRequestConfig(route, options), options.accessToken),

    async download<R extends Route>(route: R, options: RequestOptions<R> = {}) {
      const config = buildRequestConfig(route, options);
      const buffer = await sendRequest<ArrayBuffer>({ ...config, responseType: 'arraybuffer' });
      return new Uint8Array(buffer);
    },
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;

function buildRequestConfig<R extends Route>(
  route: R,
  { path, query, body, files, idempotencyKey }: RequestOptions<R>,
): AxiosRequestConfig {
  const [method, pathTemplate = ''] = route.split(' ');
  const url = Object.entries(path ?? {}).reduce(
    (result, [name, value]) => result.replace(`{${name}}`, encodeURIComponent(String(value))),
    pathTemplate,
  );
  return {
    method,
    url,
    params: query,
    data: files ? buildFormData(files) : body,
    headers: { 'Idempotency-Key': idempotencyKey },
  };
}

function buildFormData(files: Record<string, PickedFile>): FormData {
  const formData = new FormData();
  for (const [fieldName, file] of Object.entries(files)) formData.append(fieldName, file.formPart);
  return formData;
}

/** Returns null for a response that is not the API's, such as a proxy's error page. */
function parseErrorResponse({ data, status }: AxiosResponse): ApiRequestError | null {
  const body: Partial<Schema<'Error'>> | null =
    data instanceof ArrayBuffer ? decodeJson(data) : data;
  if (!body?.code) return null;
  const { code, message = code, details } = body;
  return new ApiRequestError({ code, message, details, statusCode: status });
}

function decodeJson(buffer: ArrayBuffer) {
  try {
    return JSON.parse(new TextDecoder().decode(buffer));
  } catch {
    return null;
  }
}

function createConnectionError({ method }: AxiosRequestConfig): ApiRequestError {
  return new ApiRequestError({
    code: 'CONNECTION_REQUIRED',
    message: `The API did not answer a ${method} request.`,
  });
}
