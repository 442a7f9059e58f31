import type { AxiosAdapter } from 'axios';

import { createApiClient } from '@/data/client';
import { CredentialStore } from '@/data/credentials';
import type { Device } from '@/device';
import { LiveSocket, type SocketConnection } from '@/sockets/LiveSocket';
import {
  createSocketPushGateway,
  type PushGateway,
} from '@/sockets/PushGateway';
import { createStore } from '@/store/createStore';
import { setSocketReady } from '@/store/slices/connection';

import type { RuntimeContext } from './context';
import { createOutbox } from './createOutbox';
import { createUploadQueue } from './createUploadQueue';
import { createOutboxMirror } from './outboxMirror';
import { createThrottledInvalidation } from './throttledInvalidation';

export interface RuntimeOptions {
  createConnection?: (url: string) => SocketConnection;
  device: Device;
  httpAdapter?: AxiosAdapter;
  pushGateway?: PushGateway;
}

export function createContext(
  {
    createConnection = (url) => new WebSocket(url),
    device,
    httpAdapter,
    pushGateway,
  }: RuntimeOptions,
  onRefreshRefused: () => void,
): RuntimeContext {
  const { apiUrl } = device.config;
  const credentials = new CredentialStore(device.keychain);
  const client = createApiClient({
    adapter: httpAdapter,
    baseUrl: apiUrl,
    credentials,
    onRefreshRefused,
  });
  const storeBundle = createStore(device.storage, client);
  const { store } = storeBundle;
  const socket = new LiveSocket({
    createConnection,
    getAccessToken: () => credentials.current?.accessToken ?? '',
    onReadyChange: (isReady) => store.dispatch(setSocketReady(isReady)),
    refreshTokens: client.refreshTokens,
    url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
  });
  const invalidateThrottled = createThrottledInvalidation(store);
  const outbox = createOutbox(
    { client, credentials, device },
    createOutboxMirror({ credentials, invalidateThrottled, store }),
  );
  return {
    ...storeBundle,
    client,
    credentials,
    device,
    invalidateThrottled,
    outbox,
    pushGateway: pushGateway ?? createSocketPushGateway(socket),
    socket,
    uploadQueue: createUploadQueue({
      client,
      credentials,
      device,
      outbox,
      store,
    }),
  };
}
