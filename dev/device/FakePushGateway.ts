import type { Unsubscribe } from '@/device/system';
import type { ServerEvent } from '@/sockets/events';
import type { PushGateway } from '@/sockets/PushGateway';

import { Emitter } from './Emitter';

/** Pass it to `createRuntime` to emit server events from a Jest test. */
export class FakePushGateway implements PushGateway {
  deviceToken: string | null = null;
  private readonly messages = new Emitter<ServerEvent>();

  /** Like the real gateway, delivers nothing while unregistered. */
  emitMessage(event: ServerEvent): void {
    if (this.deviceToken !== null) {
      this.messages.emit(event);
    }
  }

  onMessage(handler: (event: ServerEvent) => void): Unsubscribe {
    return this.messages.subscribe(handler);
  }

  register(deviceToken: string): void {
    this.deviceToken = deviceToken;
  }

  unregister(): void {
    this.deviceToken = null;
  }
}
