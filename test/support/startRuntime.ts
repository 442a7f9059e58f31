import type { Credentials } from '@/data/credentials';
import type { Me, Role } from '@/data/services/accounts';
import { createRuntime, type Runtime } from '@/runtime/createRuntime';
import type { ServerEvent } from '@/sockets/events';
import type { PushGateway } from '@/sockets/PushGateway';
import type { AppStore } from '@/store/createStore';

import {
  createFakeDevice,
  type FakeDevice,
} from '../../dev/device/createFakeDevice';
import { FakeFiles } from '../../dev/device/FakeFiles';
import { FakeStorage } from '../../dev/device/FakeStorage';
import { createCredentials, createUser } from '../factories/accounts';
import { FakeApi } from '../fakes/FakeApi';
import { FakeSocketServer } from '../fakes/FakeSocketServer';
import { createRecords, type FakeRecords } from '../fakes/handlers';
import { advanceTime, flushUpdates } from './clock';

export interface Fakes {
  api: FakeApi;
  device: FakeDevice;
  socketServer: FakeSocketServer;
}

export interface StartOptions {
  /** Prepares the fakes before the runtime starts. */
  arrange?: (fakes: Fakes) => void;
  isSignedIn?: boolean;
  /** Replaces the production gateway, and with it the socket. */
  pushGateway?: PushGateway;
  records?: Partial<FakeRecords>;
  role?: Role;
  user?: Me;
}

export interface TestPhone extends Fakes {
  /** The tokens that the phone started with. */
  credentials: Credentials;
  /** Pushes `event` through the socket. */
  emitEvent(event: ServerEvent): Promise<void>;
  /** Kills the process, and starts another on the same storage and keychain. */
  restart(arrange?: StartOptions['arrange']): Promise<TestPhone>;
  runtime: Runtime;
  /** Cuts or restores the API and the socket, and reports it as NetInfo would. */
  setOffline(isOffline: boolean): Promise<void>;
  store: AppStore;
  user: Me;
}

const startedApis = new Set<FakeApi>();

afterEach(() => {
  const unhandledRequests = [...startedApis].flatMap(
    (api) => api.unhandledRequests,
  );
  startedApis.clear();
  expect(unhandledRequests).toEqual([]);
});

async function startPhone(
  api: FakeApi,
  device: FakeDevice,
  credentials: Credentials,
  { arrange, pushGateway }: StartOptions,
): Promise<TestPhone> {
  const socketServer = new FakeSocketServer();
  socketServer.isOffline = api.isOffline;
  arrange?.({ api, device, socketServer });
  startedApis.add(api);
  const runtime = createRuntime({
    createConnection: socketServer.createConnection,
    device,
    httpAdapter: api.adapter,
    pushGateway,
  });
  await flushUpdates(() => runtime.start());

  return {
    api,
    credentials,
    device,
    emitEvent: (event) => flushUpdates(() => socketServer.emitEvent(event)),
    async restart(arrangeRestart) {
      // The store persists one slice per throttle interval.
      await advanceTime(1_000);
      jest.clearAllTimers();
      const nextDevice = createFakeDevice({
        files: new FakeFiles(
          new FakeStorage({ ...device.files.storage.entries }),
        ),
        keychain: new FakeStorage({ ...device.keychain.entries }),
        storage: new FakeStorage({ ...device.storage.entries }),
      });
      return startPhone(api, nextDevice, credentials, {
        arrange: arrangeRestart,
      });
    },
    runtime,
    setOffline: (isOffline) =>
      flushUpdates(() => {
        api.isOffline = isOffline;
        socketServer.isOffline = isOffline;
        if (isOffline) {
          socketServer.closeConnection();
        }
        device.connectivity.setConnected(!isOffline);
      }),
    socketServer,
    store: runtime.store,
    user: credentials.user,
  };
}

/** Starts the real runtime on fakes, with no screen: a signed-in officer, online. */
export function startRuntime(options: StartOptions = {}): Promise<TestPhone> {
  const {
    isSignedIn = true,
    records,
    role = 'officer',
    user = createUser({ role }),
  } = options;
  const credentials = createCredentials(user);
  const device = createFakeDevice();
  if (isSignedIn) {
    device.keychain.entries.credentials = JSON.stringify(credentials);
  }
  const api = new FakeApi({ ...createRecords(), me: user, ...records });
  return startPhone(api, device, credentials, options);
}
