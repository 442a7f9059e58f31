import type { Unsubscribe } from '@/device/system';
import { ignoreError } from '@/utils/async';

import type { ClientMessage, ServerEvent } from './events';

/** The part of the WebSocket API that the app uses. */
export type SocketConnection = Pick<
  WebSocket,
  'close' | 'onclose' | 'onmessage' | 'onopen' | 'send'
>;

export interface LiveSocketOptions {
  createConnection(url: string): SocketConnection;
  getAccessToken(): string;
  onReadyChange(isReady: boolean): void;
  refreshTokens(): Promise<void>;
  url: string;
}

const UNAUTHORIZED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 10_000;
/** The server pings every 20 s, so longer silence suggests a half-open socket. */
const IDLE_TIMEOUT_MS = 25_000;
const PONG_TIMEOUT_MS = 5_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** The authenticated connection, with a heartbeat and capped, jittered backoff. */
export class LiveSocket {
  isReady = false;

  private connection: SocketConnection | null = null;
  private deviceToken: string | null = null;
  private failureCount = 0;
  private readonly listeners = new Set<(event: ServerEvent) => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: LiveSocketOptions) {}

  open(deviceToken: string): void {
    this.deviceToken = deviceToken;
    this.checkConnection();
  }

  close(): void {
    this.deviceToken = null;
    this.failureCount = 0;
    this.disconnect();
  }

  /** Probes a ready socket, or reconnects a closed one without its backoff. */
  checkConnection(): void {
    if (this.isReady) {
      this.send({ type: 'ping' });
      this.setTimer(() => this.scheduleReconnect(), PONG_TIMEOUT_MS);
    } else if (!this.connection && this.deviceToken !== null) {
      this.connect(this.deviceToken);
    }
  }

  onEvent(listener: (event: ServerEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns false when the socket is not ready and `message` was not sent. */
  send(message: ClientMessage): boolean {
    if (this.isReady) {
      this.connection?.send(JSON.stringify(message));
    }
    return this.isReady;
  }

  private connect(deviceToken: string): void {
    const connection = this.options.createConnection(this.options.url);
    this.connection = connection;
    this.setTimer(() => this.scheduleReconnect(), HANDSHAKE_TIMEOUT_MS);
    connection.onopen = () => {
      const message: ClientMessage = {
        accessToken: this.options.getAccessToken(),
        deviceToken,
        type: 'authenticate',
      };
      connection.send(JSON.stringify(message));
    };
    connection.onmessage = ({ data }) =>
      this.handleEvent(JSON.parse(data as string) as ServerEvent);
    connection.onclose = ({ code }) => {
      this.scheduleReconnect();
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        this.options.refreshTokens().catch(ignoreError);
      }
    };
  }

  private handleEvent(event: ServerEvent): void {
    this.setTimer(() => this.checkConnection(), IDLE_TIMEOUT_MS);
    if (event.type === 'ready') {
      this.failureCount = 0;
      this.setReady(true);
    } else if (event.type === 'ping') {
      this.send({ type: 'pong' });
    }
    this.listeners.forEach((listener) => listener(event));
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const maxDelay = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** ++this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    // Jitter spreads out the phones that one server restart disconnects.
    const delay = (maxDelay * (1 + Math.random())) / 2;
    this.setTimer(() => this.checkConnection(), delay);
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (this.connection) {
      this.connection.onopen = null;
      this.connection.onmessage = null;
      this.connection.onclose = null;
      this.connection.close();
      this.connection = null;
    }
    this.setReady(false);
  }

  private setReady(isReady: boolean): void {
    if (this.isReady !== isReady) {
      this.isReady = isReady;
      this.options.onReadyChange(isReady);
    }
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
