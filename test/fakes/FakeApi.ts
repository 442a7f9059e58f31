import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Schemas } from '@/data/types';

import { HANDLERS, type FakeRecords } from './handlers';
import {
  matchRoute,
  Refusal,
  type FakeRequest,
  type Handler,
  type Handlers,
  type Route,
} from './routes';

/** Replaces the handling of one request. `respond` runs the route's handler. */
type Interceptor = (respond: () => unknown) => unknown;

class NetworkFailure extends Error {}

function cloneJson(value: unknown): unknown {
  return value === undefined ? '' : JSON.parse(JSON.stringify(value));
}

/** An in-memory API behind an axios adapter. It stores records and applies no rules. */
export class FakeApi {
  isOffline = false;
  /** Every request that the app made, including those made while offline. */
  readonly requests: FakeRequest[] = [];
  /** Requests without a handler. Each one fails the test. */
  readonly unhandledRequests: string[] = [];

  private readonly handlers: Handlers = { ...HANDLERS };
  private readonly interceptors = new Map<Route, Interceptor[]>();

  constructor(readonly records: FakeRecords) {}

  readonly adapter: AxiosAdapter = async (config) => {
    const request = this.recordRequest(config);
    const createResponse = (status: number, data: unknown): AxiosResponse => ({
      config,
      data: cloneJson(data),
      headers: {},
      status,
      statusText: '',
    });
    try {
      const data = await this.handleRequest(request);
      return createResponse(data === undefined ? 204 : 200, data);
    } catch (error) {
      if (error instanceof Refusal) {
        const response = createResponse(error.status, error.body);
        throw new AxiosError(
          error.message,
          AxiosError.ERR_BAD_RESPONSE,
          config,
          null,
          response,
        );
      }
      throw error instanceof NetworkFailure
        ? new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
        : error;
    }
  };

  getRequests<Name extends Route>(route: Name): FakeRequest<Name>[] {
    return this.requests.filter(
      (request) => request.route === route,
    ) as FakeRequest<Name>[];
  }

  getBodies<Name extends Route>(route: Name): FakeRequest<Name>['body'][] {
    return this.getRequests(route).map(({ body }) => body);
  }

  /** Replaces the handler of `route` for the rest of the test. */
  setHandler<Name extends Route>(route: Name, handler: Handler<Name>): void {
    Object.assign(this.handlers, { [route]: handler });
  }

  /** Answers every request to `route` with `status`. */
  refuseAll(
    route: Route,
    status: number,
    error?: Partial<Schemas['ApiError']>,
  ): void {
    this.setHandler(route, () => {
      throw new Refusal(status, error);
    });
  }

  /** Answers the next request to `route` with `status`. Repeated calls queue up. */
  refuseNext(
    route: Route,
    status: number,
    error?: Partial<Schemas['ApiError']>,
  ): void {
    this.interceptNext(route, () => {
      throw new Refusal(status, error);
    });
  }

  /** Handles the next request to `route`, but the app sees a network failure. */
  loseNextResponse(route: Route): void {
    this.interceptNext(route, (respond) => {
      respond();
      throw new NetworkFailure();
    });
  }

  /**
   * Handles the next request to `route` at once, or refuses it with
   * `refusalStatus`. The returned function releases the response.
   */
  holdNextResponse(route: Route, refusalStatus?: number): () => void {
    let releaseResponse: () => void;
    const release = new Promise<void>((resolve) => {
      releaseResponse = resolve;
    });
    this.interceptNext(route, async (respond) => {
      try {
        if (refusalStatus !== undefined) {
          throw new Refusal(refusalStatus);
        }
        return cloneJson(respond());
      } finally {
        await release;
      }
    });
    return () => releaseResponse();
  }

  private interceptNext(route: Route, interceptor: Interceptor): void {
    this.interceptors.set(route, [
      ...(this.interceptors.get(route) ?? []),
      interceptor,
    ]);
  }

  private recordRequest(config: InternalAxiosRequestConfig): FakeRequest {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    const match = matchRoute(
      Object.keys(this.handlers) as Route[],
      requestLine,
    );
    if (!match) {
      this.unhandledRequests.push(requestLine);
      throw new Error(`The fake API has no handler for ${requestLine}`);
    }
    const request = {
      ...match,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
      query: config.params ?? {},
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);
    return request;
  }

  private handleRequest(request: FakeRequest): unknown {
    if (this.isOffline) {
      throw new NetworkFailure();
    }
    const handler = this.handlers[request.route] as Handler<Route>;
    const respond = (): unknown => handler(request, this.records);
    const interceptor = this.interceptors.get(request.route)?.shift();
    return interceptor ? interceptor(respond) : respond();
  }
}
