import type { paths } from '@/data/generated/schema';
import type { Schemas } from '@/data/types';

import type { FakeRecords } from './handlers';

type Method = 'delete' | 'get' | 'head' | 'patch' | 'post' | 'put';

/** Every operation of the OpenAPI file, such as `POST /alerts/{id}/resolve`. */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends { responses: unknown }
      ? `${Uppercase<Name>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<Name extends Route> =
  Name extends `${infer Verb} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<Verb> & Method]
    : never;

type JsonContent<Value> = Value extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : unknown;

type RequestBody<Name extends Route> =
  Operation<Name> extends { requestBody?: infer Body }
    ? JsonContent<NonNullable<Body>>
    : unknown;

type ResponseBody<Name extends Route> =
  Operation<Name> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export interface FakeRequest<Name extends Route = Route> {
  body: RequestBody<Name>;
  headers: Record<string, unknown>;
  /** The values of the route's `{placeholders}`. */
  params: Record<string, string>;
  query: Record<string, unknown>;
  route: Name;
  /** The bearer token. */
  token: string | undefined;
}

export type Handler<Name extends Route> = (
  request: FakeRequest<Name>,
  records: FakeRecords,
) => ResponseBody<Name>;

export type Handlers = { [Name in Route]?: Handler<Name> };

/** Thrown by a handler to answer with an error status. */
export class Refusal extends Error {
  readonly body: Schemas['ApiError'];

  constructor(
    readonly status: number,
    body: Partial<Schemas['ApiError']> = {},
  ) {
    super(`The fake API refused the request with status ${status}`);
    this.body = {
      code: 'refused',
      fieldErrors: {},
      message: 'The request was refused.',
      ...body,
    };
  }
}

/** Returns the record with `id`, or answers 404. */
export function requireRecord<Item extends { id: string }>(
  items: Item[],
  id: string | undefined,
): Item {
  const record = items.find((item) => item.id === id);
  if (!record) {
    throw new Refusal(404, { code: 'not_found', message: 'Not found.' });
  }
  return record;
}

/** Finds the route of a request. `/alerts/live` wins over `/alerts/{id}`. */
export function matchRoute(
  routes: Route[],
  requestLine: string,
): Pick<FakeRequest, 'params' | 'route'> | undefined {
  const candidates = routes.includes(requestLine as Route)
    ? [requestLine as Route]
    : routes;
  for (const route of candidates) {
    const pattern = route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(requestLine);
    if (match) {
      return { params: { ...match.groups }, route };
    }
  }
  return undefined;
}
