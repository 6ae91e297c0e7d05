import type { Problem } from '@/api/generated';
import type { RequestHeaders } from '@/platform/types';
import { type AxiosAdapter, AxiosError } from 'axios';

import { createEmptyRecords, createRoutes, ProblemError, type Records, type Route } from './routes';

export type Fault =
  /** The request fails before it reaches the API. */
  | 'network'
  /** The client's timeout elapses, without the wait. */
  | 'timeout'
  /** The request waits until `clearFaults` is called, and then succeeds. */
  | 'stall'
  /** The API handles the request, and the connection drops before the response. */
  | 'lostResponse'
  | { status: number; code?: string; errors?: Record<string, string[]>; retryAfterSeconds?: number }
  /** A 200 response with this body. Nothing is stored. */
  | { body: unknown };

export interface ApiRequest {
  method: string;
  url: string;
  headers: RequestHeaders;
  body?: unknown;
}

export interface ApiResponse {
  status: number;
  headers: RequestHeaders;
  data: unknown;
}

export interface LoggedRequest extends ApiRequest {
  route: Route;
  query: URLSearchParams;
}

export interface InMemoryApi {
  records: Records;
  /** While true, every request fails with a network error. */
  isOffline: boolean;
  /** Applies `fault` to the next `count` requests to `route`, or to any route for '*'. */
  addFault(route: Route | '*', fault: Fault, count?: number): void;
  clearFaults(): void;
  /** Every attempted request, or those to `route`, oldest first. */
  getRequests(route?: Route): LoggedRequest[];
  /** Rejects with an AxiosError when no response arrives. */
  sendRequest(request: ApiRequest): Promise<ApiResponse>;
  axiosAdapter: AxiosAdapter;
}

function createProblemResponse({ status, code, errors, message }: ProblemError): ApiResponse {
  const problem: Problem = { title: code, status, code, detail: message, errors };
  return { status, headers: {}, data: problem };
}

function matchRoute(routes: Route[], method: string, path: string): { route: Route; ids: string[] } {
  for (const route of routes) {
    const match = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(`${method} ${path}`);
    if (match) return { route, ids: match.slice(1) };
  }
  throw new Error(`The in-memory API has no route for ${method} ${path}.`);
}

/** A stand-in for the server that stores records and honors the idempotency key. */
export function createInMemoryApi(initialRecords: Partial<Records> = {}): InMemoryApi {
  const records = { ...createEmptyRecords(), ...initialRecords };
  const routes = createRoutes(records);
  const requests: LoggedRequest[] = [];
  const storedResponses = new Map<string, { content: string; response: ApiResponse }>();
  let faults: { route: Route | '*'; fault: Fault; count: number }[] = [];
  let resumeStalledRequests: (() => void)[] = [];

  function takeFault(route: Route): Fault | undefined {
    const match = faults.find((fault) => fault.count > 0 && (fault.route === '*' || fault.route === route));
    if (match) match.count -= 1;
    return match?.fault;
  }

  function handleRequest({ route, url, query, headers, body }: LoggedRequest, ids: string[]): ApiResponse {
    if (!headers['X-Device-Id']) return createProblemResponse(new ProblemError(401, 'device_id_required'));
    const key = headers['Idempotency-Key'];
    const content = JSON.stringify([url, body]);
    const stored = key ? storedResponses.get(key) : undefined;
    if (stored?.content === content) return stored.response;
    if (stored) return createProblemResponse(new ProblemError(422, 'idempotency_key_reused'));

    try {
      const result = routes[route]({ ids, query, body: body as never });
      // The copy keeps later changes to `records` out of the app's cache.
      const data: unknown = result === undefined ? '' : JSON.parse(JSON.stringify(result));
      const response = { status: result === undefined ? 204 : 200, headers: {}, data };
      if (key) storedResponses.set(key, { content, response });
      return response;
    } catch (error) {
      if (error instanceof ProblemError) return createProblemResponse(error);
      throw error;
    }
  }

  async function sendRequest(request: ApiRequest): Promise<ApiResponse> {
    const { pathname, search } = new URL(request.url);
    const { route, ids } = matchRoute(Object.keys(routes) as Route[], request.method, pathname);
    const loggedRequest = { ...request, route, query: new URLSearchParams(search) };
    requests.push(loggedRequest);

    const fault = api.isOffline ? 'network' : takeFault(route);
    if (fault === 'network') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (fault === 'timeout') throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT);
    if (fault === 'stall') await new Promise<void>((resolve) => resumeStalledRequests.push(resolve));
    if (typeof fault === 'object') {
      if ('body' in fault) return { status: 200, headers: {}, data: fault.body };
      const problem = createProblemResponse(
        new ProblemError(fault.status, fault.code ?? 'error', fault.errors),
      );
      return { ...problem, headers: { 'retry-after': String(fault.retryAfterSeconds ?? '') } };
    }
    const response = handleRequest(loggedRequest, ids);
    if (fault === 'lostResponse') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return response;
  }

  const api: InMemoryApi = {
    records,
    isOffline: false,
    addFault: (route, fault, count = Infinity) => void faults.push({ route, fault, count }),
    clearFaults() {
      faults = [];
      resumeStalledRequests.forEach((resume) => resume());
      resumeStalledRequests = [];
    },
    getRequests: (route) => requests.filter((request) => route === undefined || request.route === route),
    sendRequest,
    async axiosAdapter(config) {
      const { status, headers, data } = await sendRequest({
        method: config.method?.toUpperCase() ?? 'GET',
        url: config.url ?? '',
        headers: config.headers.toJSON(true) as RequestHeaders,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
      });
      const response = { status, statusText: '', headers, data, config };
      if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
      return response;
    },
  };
  return api;
}
