import type { Device } from '@/device';
import type { AppStore } from '@/store/createStore';

import { createAlertRaising, type AlertRaising } from './alertRaising';
import { createConnection, type Connection } from './connection';
import { createContext, type RuntimeOptions } from './createContext';
import { createLocationService, type LocationService } from './location';
import { createLockScreenAccess, type LockScreenAccess } from './lockScreenAccess';
import { listenForNotificationActions } from './notificationActions';
import { createQueue, type Queue } from './queue';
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

  return {
    alerts,
    connection: createConnection(context),
    device: context.device,
    location,
    lockScreenAccess: createLockScreenAccess(context),
    queue: createQueue(context),
    session,
    async start() {
      await session.restore();
      listenForNotificationActions(context);
    },
    store: context.store,
    uploads: createUploads(context, session),
  };
}
