import { expect, type Request } from '@playwright/test';

import type { Phone } from '../support/Phone';

const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)/g;
const HEARTBEAT_TYPES = ['ping', 'pong'];
/** The alert's own requests: the raise and its position. */
const OWN_REQUEST_PATTERN = /^POST \/alerts(\/[\w-]+\/location)?$/;

/** Drops the two things that the server may reveal: the note row and a silent emergency. */
function removeAllowedDifferences(key: string, value: unknown): unknown {
  if (
    key === 'emergency' &&
    (value as { isSilent: boolean } | null)?.isSilent
  ) {
    return null;
  }
  return key === 'results' && Array.isArray(value)
    ? value.filter((entry) => entry.kind !== 'note')
    : value;
}

function normaliseJson(value: unknown): string {
  return JSON.stringify(value, removeAllowedDifferences).replace(
    TIMESTAMP_PATTERN,
    '<time>',
  );
}

/** Records everything that the server sends to one phone, over HTTP and the socket. */
export class TrafficRecorder {
  private readonly pendingRequests = new Set<Request>();
  private readonly responses: string[] = [];

  constructor(private readonly phone: Phone) {
    const { page } = phone;
    page.on('request', (request) => {
      if (request.resourceType() === 'xhr') {
        this.pendingRequests.add(request);
      }
    });
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    page.on('requestfinished', (request) => {
      if (this.pendingRequests.has(request)) {
        // A poll can outlive the page at the end of the test.
        this.recordResponse(request).catch(() => {});
      }
    });
  }

  get isIdle(): boolean {
    return this.pendingRequests.size === 0;
  }

  /** The distinct messages so far. Their number depends on timing, so it is ignored. */
  async getMessages(): Promise<string[]> {
    await expect.poll(() => this.isIdle, { intervals: [25] }).toBe(true);
    const events = this.phone.network.receivedEvents
      .filter(({ type }) => !HEARTBEAT_TYPES.includes(type))
      .map((event) => `socket ${normaliseJson(event)}`);
    return [...new Set([...this.responses, ...events])].sort();
  }

  private async recordResponse(request: Request): Promise<void> {
    const { pathname, search } = new URL(request.url());
    const requestLine = `${request.method()} ${pathname}${search}`;
    if (!OWN_REQUEST_PATTERN.test(requestLine)) {
      const response = await request.response();
      const body = response?.status() === 204 ? null : await response?.json();
      this.responses.push(
        `${requestLine} ${response?.status()} ${normaliseJson(body)}`,
      );
    }
    this.pendingRequests.delete(request);
  }
}
