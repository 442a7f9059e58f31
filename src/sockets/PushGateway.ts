import type { Unsubscribe } from '@/device/system';

import type { ServerEvent } from './events';
import type { LiveSocket } from './LiveSocket';

/** How the server's events reach this installation. */
export interface PushGateway {
  onMessage(handler: (event: ServerEvent) => void): Unsubscribe;
  /** Binds this installation to the signed-in user. */
  register(deviceToken: string): void;
  unregister(): void;
}

/** The production gateway, which runs over the app's own socket. */
export function createSocketPushGateway(socket: LiveSocket): PushGateway {
  return {
    onMessage: (handler) => socket.onEvent(handler),
    register: (deviceToken) => socket.open(deviceToken),
    unregister: () => socket.close(),
  };
}
