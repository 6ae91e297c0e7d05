import type { ConsoleMessage, Page } from '@playwright/test';

const FAILED_REQUEST_REPORT = /^(Failed to load resource|WebSocket connection to)/;

/** Collects a page's uncaught exceptions, console errors and console warnings. */
export class ConsoleMonitor {
  readonly problems: string[] = [];
  private readonly allowedFailures: ((url: string, text: string) => boolean)[] = [];

  constructor(page: Page) {
    page.on('pageerror', (error) => this.problems.push(`uncaught: ${error.stack ?? error.message}`));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !this.isAllowedFailure(message)) {
        this.problems.push(`${message.type()}: ${message.text()} (${message.location().url})`);
      }
    });
  }

  /** Ignores the browser's own report of a failed request when `predicate` accepts it. */
  allowFailedRequests(predicate: (url: string, text: string) => boolean): void {
    this.allowedFailures.push(predicate);
  }

  private isAllowedFailure(message: ConsoleMessage): boolean {
    const text = message.text();
    return (
      FAILED_REQUEST_REPORT.test(text) &&
      this.allowedFailures.some((predicate) => predicate(message.location().url, text))
    );
  }
}
