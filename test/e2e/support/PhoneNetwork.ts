import type { BrowserContext, Route, WebSocketRoute } from '@playwright/test';

interface SocketPair {
  client: WebSocketRoute;
  isStalled: boolean;
  server: WebSocketRoute;
}

function isApiUrl(url: URL): boolean {
  return !url.pathname.startsWith('/preview/');
}

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

/** The link between one phone and the server. The app's own files always load. */
export class PhoneNetwork {
  /** Every socket event that reached the phone, parsed. */
  readonly receivedEvents: ({ type: string } & Record<string, unknown>)[] = [];
  /** While true, new sockets fail and HTTP still works. */
  isSocketBlocked = false;
  private sockets: SocketPair[] = [];

  private constructor(private readonly context: BrowserContext) {}

  static async create(context: BrowserContext): Promise<PhoneNetwork> {
    const network = new PhoneNetwork(context);
    await context.routeWebSocket('**/ws', (client) =>
      network.relaySocket(client),
    );
    return network;
  }

  async closeSockets(): Promise<void> {
    for (const { client, server } of this.sockets.splice(0)) {
      await client.close();
      await server.close();
    }
  }

  async connect(): Promise<void> {
    this.isSocketBlocked = false;
    await this.context.unroute(isApiUrl, abortRequest);
  }

  async disconnect(): Promise<void> {
    this.isSocketBlocked = true;
    await this.context.route(isApiUrl, abortRequest);
    await this.closeSockets();
  }

  /** Makes the open sockets half-open: both ends stay open and hear nothing. */
  stallSockets(): void {
    this.sockets.forEach((socket) => (socket.isStalled = true));
  }

  private async relaySocket(client: WebSocketRoute): Promise<void> {
    if (this.isSocketBlocked) {
      return client.close();
    }
    const socket = {
      client,
      isStalled: false,
      server: client.connectToServer(),
    };
    this.sockets.push(socket);
    client.onMessage((message) => {
      if (!socket.isStalled) {
        socket.server.send(message);
      }
    });
    socket.server.onMessage((message) => {
      if (!socket.isStalled) {
        this.receivedEvents.push(JSON.parse(String(message)));
        client.send(message);
      }
    });
  }
}
