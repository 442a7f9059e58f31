import type { Device } from '@/device';
import type { AppStore } from '@/store/createStore';
import { selectIsSessionLoaded } from '@/store/slices/session';

import { createAlertRaising, type AlertRaising } from './alertRaising';
import { createConnection, type Connection } from './connection';
import { watchState } from './context';
import { createContext, type RuntimeOptions } from './createContext';
import { createLocationService, type LocationService } from './location';
import {
  createLockScreenAccess,
  type LockScreenAccess,
} from './lockScreenAccess';
import { listenForNotificationActions } from './notificationActions';
import { createQueue, type Queue } from './queue';
import { createRestoration, type Restoration } from './restoration';
import { createSession, type Session } from './session';
import { createUploads, type Uploads } from './uploads';

/** Everything that runs with no screen mounted. Hooks are its only callers. */
export interface Runtime {
  alerts: AlertRaising;
  connection: Connection;
  device: Device;
  location: LocationService;
  lockScreenAccess: LockScreenAccess;
  queue: Queue;
  restoration: Restoration;
  session: Session;
  /** Restores the session and resumes the outbox. Call it once. */
  start(): Promise<void>;
  store: AppStore;
  uploads: Uploads;
}

export function createRuntime(options: RuntimeOptions): Runtime {
  const context = createContext(options, () => {
    alerts.raisePendingPanic();
    void session.expire();
  });
  const session = createSession(context);
  const location = createLocationService(context);
  const alerts = createAlertRaising(context, location);
  const restoration = createRestoration(context);
  // The notifier holds a press that started the process until it has a handler.
  watchState(context, selectIsSessionLoaded, () =>
    listenForNotificationActions(context),
  );

  return {
    alerts,
    connection: createConnection(context),
    device: context.device,
    location,
    lockScreenAccess: createLockScreenAccess(context),
    queue: createQueue(context),
    restoration,
    session,
    start: restoration.restore,
    store: context.store,
    uploads: createUploads(context, session),
  };
}
