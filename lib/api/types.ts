import type { components, paths } from './schema';

/** A schema of server/openapi.json by name, such as `Schema<'Card'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Each route of the server, such as `'GET /cards/{card_id}'`. */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends { responses: unknown }
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<R extends Route> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method]
  : never;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Content } }
  ? Content
  : undefined;

export type PathParams<R extends Route> =
  Operation<R> extends { parameters: { path: infer Params } } ? Params : undefined;

export type QueryParams<R extends Route> =
  Operation<R> extends { parameters: { query?: infer Params } } ? Params : undefined;

export type RequestBody<R extends Route> =
  Operation<R> extends { requestBody?: infer Body } ? JsonContent<Body> : undefined;

export type ResponseBody<R extends Route> =
  Operation<R> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export type User = Schema<'CurrentUser'>;
export type ServerErrorCode = Schema<'Error'>['code'];
