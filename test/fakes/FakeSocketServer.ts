import type { ClientMessage, ServerEvent } from '@/sockets/events';
import type { SocketConnection } from '@/sockets/LiveSocket';

const ABNORMAL_CLOSE_CODE = 1006;

/** The server end of the app's socket. It accepts any token and answers pings. */
export class FakeSocketServer {
  /** The time of every connection attempt, in epoch milliseconds. */
  readonly attemptTimes: number[] = [];
  /** While true, connection attempts fail. */
  isOffline = false;
  /** While true, the server receives messages and answers none: a half-open socket. */
  isSilent = false;
  readonly messages: ClientMessage[] = [];

  private connection: SocketConnection | null = null;

  get isConnected(): boolean {
    return this.connection !== null;
  }

  readonly createConnection = (): SocketConnection => {
    this.attemptTimes.push(Date.now());
    const connection: SocketConnection = {
      close: () => {
        if (this.connection === connection) {
          this.connection = null;
        }
      },
      onclose: null,
      onmessage: null,
      onopen: null,
      send: (data) => this.receiveMessage(JSON.parse(data as string)),
    };
    this.connection = connection;
    void Promise.resolve().then(() =>
      this.isOffline ? this.closeConnection() : connection.onopen?.(),
    );
    return connection;
  };

  /** Sends `event` to the app. Without a connection, the event is lost. */
  emitEvent(event: ServerEvent): void {
    this.connection?.onmessage?.({ data: JSON.stringify(event) });
  }

  closeConnection(code = ABNORMAL_CLOSE_CODE): void {
    const { connection } = this;
    this.connection = null;
    connection?.onclose?.({ code });
  }

  getMessages(type: ClientMessage['type']): ClientMessage[] {
    return this.messages.filter((message) => message.type === type);
  }

  private receiveMessage(message: ClientMessage): void {
    this.messages.push(message);
    if (this.isSilent) {
      return;
    }
    if (message.type === 'authenticate') {
      void Promise.resolve().then(() => this.emitEvent({ type: 'ready' }));
    } else if (message.type === 'ping') {
      void Promise.resolve().then(() => this.emitEvent({ type: 'pong' }));
    }
  }
}
