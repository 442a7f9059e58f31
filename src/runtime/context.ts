import type { ApiClient } from '@/data/client';
import type { CredentialStore } from '@/data/credentials';
import type { Device } from '@/device';
import type { Outbox } from '@/outbox/Outbox';
import type { UploadQueue } from '@/outbox/uploads/UploadQueue';
import type { LiveSocket } from '@/sockets/LiveSocket';
import type { PushGateway } from '@/sockets/PushGateway';
import type { StoreBundle } from '@/store/createStore';
import type { RootState } from '@/store/reducer';

import type { InvalidateThrottled } from './throttledInvalidation';

/** The services that every part of the runtime builds on. */
export interface RuntimeContext extends StoreBundle {
  client: ApiClient;
  credentials: CredentialStore;
  device: Device;
  invalidateThrottled: InvalidateThrottled;
  outbox: Outbox;
  pushGateway: PushGateway;
  socket: LiveSocket;
  uploadQueue: UploadQueue;
}

/** Calls `onChange` whenever the result of `selector` changes. */
export function watchState<Value>(
  { startListening, store }: RuntimeContext,
  selector: (state: RootState) => Value,
  onChange: (value: Value, previousValue: Value) => void,
): void {
  startListening({
    effect: (_, { getOriginalState }) =>
      onChange(selector(store.getState()), selector(getOriginalState())),
    predicate: (_, state, previousState) =>
      selector(state) !== selector(previousState),
  });
}
