import type { Page, Route } from '@playwright/test';

import type { ApiProxy } from './apiProxy';
import type { ConsoleMonitor } from './consoleMonitor';

/** A method and a path without its query, in which `*` matches one segment: `GET /deals/*`. */
export type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/** Ends an override, so that requests reach the server again. */
export type Restore = () => Promise<void>;

interface Problem {
  status?: number;
  code?: string;
  errors?: Record<string, string[]>;
}

const OFFLINE_KEY = 'e2e.offline';

function matchesPath(endpoint: Endpoint, url: string): boolean {
  const pattern = endpoint.slice(endpoint.indexOf('/')).replaceAll('*', '[^/]+');
  return new RegExp(`^${pattern}$`).test(new URL(url).pathname);
}

/** Controls one device's connection to the API. */
export class Network {
  private isOffline = false;

  constructor(
    private readonly page: Page,
    private readonly proxy: ApiProxy,
    private readonly monitor: ConsoleMonitor,
  ) {}

  /** Makes navigator.onLine follow goOffline and goOnline, across reloads. */
  async install(): Promise<void> {
    await this.page.addInitScript((key) => {
      Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem(key) !== 'true' });
    }, OFFLINE_KEY);
  }

  /** Airplane mode. The app must be open; it can then be restarted while offline. */
  async goOffline(): Promise<void> {
    this.blockServer();
    await this.setOffline(true);
  }

  async goOnline(): Promise<void> {
    this.proxy.setBlocked(false);
    await this.setOffline(false);
  }

  /** The device stays online, but the server is unreachable until goOnline. */
  blockServer(): void {
    this.monitor.allowFailedRequests((_url, text) => /net::ERR_|^WebSocket/.test(text));
    this.proxy.setBlocked(true);
  }

  /** For a request that the real server answers with an error, such as the 404 of a removed deal. */
  allowFailure(endpoint: Endpoint): void {
    this.monitor.allowFailedRequests((url) => url.startsWith(this.proxy.url) && matchesPath(endpoint, url));
  }

  /** Holds requests until the override ends, and then sends them. */
  async stallRequests(endpoint: Endpoint): Promise<Restore> {
    let releaseRequests: () => void;
    const release = new Promise<void>((resolve) => (releaseRequests = resolve));
    await this.overrideRequests(endpoint, (route) => release.then(() => route.fallback()));
    return async () => releaseRequests();
  }

  failRequests(endpoint: Endpoint, status = 500): Promise<Restore> {
    return this.rejectRequests(endpoint, { status, code: 'internal_error' });
  }

  rejectRequests(
    endpoint: Endpoint,
    { status = 422, code = 'validation_failed', errors }: Problem = {},
  ): Promise<Restore> {
    const json = { status, code, title: code, detail: code, errors };
    return this.overrideRequests(endpoint, (route) =>
      route.fulfill({ status, contentType: 'application/problem+json', json }),
    );
  }

  stubResponses(endpoint: Endpoint, json: object): Promise<Restore> {
    return this.overrideRequests(endpoint, (route) => route.fulfill({ json }));
  }

  /** The server handles each JSON request, but the connection breaks before its response arrives. */
  dropResponses(endpoint: Endpoint): Promise<Restore> {
    return this.overrideRequests(endpoint, async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    });
  }

  private async overrideRequests(
    endpoint: Endpoint,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<Restore> {
    this.allowFailure(endpoint);
    const matchUrl = (url: URL): boolean => url.origin === this.proxy.url && matchesPath(endpoint, url.href);
    await this.page.route(matchUrl, (route) =>
      endpoint.startsWith(`${route.request().method()} `) ? handleRoute(route) : route.fallback(),
    );
    return () => this.page.unroute(matchUrl);
  }

  private async setOffline(isOffline: boolean): Promise<void> {
    if (isOffline === this.isOffline) return;
    this.isOffline = isOffline;
    await this.page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, String(value));
        dispatchEvent(new Event(value ? 'offline' : 'online'));
      },
      { key: OFFLINE_KEY, value: isOffline },
    );
  }
}
