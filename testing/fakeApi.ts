import type { AxiosAdapter } from 'axios';

import { ApiRequestError } from '@/lib/api/errors';
import type {
  QueryParams,
  RequestBody,
  ResponseBody,
  Route,
  ServerErrorCode,
} from '@/lib/api/types';

interface FakeRequest<R extends Route> {
  path: Record<string, string>;
  query: QueryParams<R>;
  body: RequestBody<R>;
  idempotencyKey?: string;
  authorization?: string;
}

type LoggedRequest<R extends Route> = FakeRequest<R> & { requestLine: string };

type FakeHandler<R extends Route> = (
  request: FakeRequest<R>,
) => ResponseBody<R> | Promise<ResponseBody<R>>;

/** By route: the response body, or a function that returns it or throws. */
export type FakeResponses = { [R in Route]?: ResponseBody<R> | FakeHandler<R> };

/** A handler that answers with one of the API's errors. */
export function rejectWith(
  statusCode: number,
  code: ServerErrorCode,
  details: Record<string, unknown> = {},
): () => never {
  return () => {
    throw new ApiRequestError({ code, message: code, details, statusCode });
  };
}

/** A handler that gives no answer, as after a timeout. */
export function dropConnection(): never {
  throw new Error('The fake server did not answer.');
}

function matchRoute(route: string, requestLine: string): Record<string, string> | null {
  const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
  return match && { ...match.groups };
}

/** Answers the real HTTP client through an axios adapter. An undeclared route gets a 404. */
export function createFakeApi(initialResponses: FakeResponses) {
  const responses: Record<string, unknown> = { ...initialResponses };
  const requestLog: { requestLine: string }[] = [];

  function findResponse(requestLine: string) {
    const route = [requestLine, ...Object.keys(responses)].find(
      (candidate) => candidate in responses && matchRoute(candidate, requestLine),
    );
    if (!route) return { response: rejectWith(404, 'NOT_FOUND'), path: {} };
    return { response: responses[route], path: matchRoute(route, requestLine) ?? {} };
  }

  const adapter: AxiosAdapter = async (config) => {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    const { response, path } = findResponse(requestLine);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const idempotencyKey = config.headers['Idempotency-Key'];
    const authorization = config.headers.Authorization;
    const request = { path, query: config.params, body, idempotencyKey, authorization };
    requestLog.push({ ...request, requestLine });

    const envelope = { config, headers: {}, statusText: '' };
    try {
      const data = typeof response === 'function' ? await response(request) : response;
      return { ...envelope, status: 200, data };
    } catch (error) {
      if (!(error instanceof ApiRequestError)) throw error;
      const { code, message, details, statusCode = 500 } = error;
      return { ...envelope, status: statusCode, data: { code, message, details } };
    }
  };

  return {
    adapter,
    setResponses: (changes: FakeResponses) => void Object.assign(responses, changes),
    /** The method and path of every request, oldest first. */
    listRequestLines: () => requestLog.map(({ requestLine }) => requestLine),
    /** The requests that were sent to `route`, oldest first. */
    getRequests: <R extends Route>(route: R) =>
      requestLog
        .map((request) => ({ ...request, path: matchRoute(route, request.requestLine) }))
        .filter((request): request is LoggedRequest<R> => request.path !== null),
  };
}
