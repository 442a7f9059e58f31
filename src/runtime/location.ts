import { shiftsApi } from '@/data/services/shifts';
import type { LocationFix } from '@/device/location';
import type { Unsubscribe } from '@/device/system';
import { selectIsSessionLoaded, selectUser } from '@/store/slices/session';
import {
  optOutOfSharing,
  selectIsOptOutUnsent,
  selectIsSharingLocation,
} from '@/store/slices/shift';
import { ignoreError } from '@/utils/async';

import { watchState, type RuntimeContext } from './context';

export interface LocationService {
  /** Null without permission or a signal. Never prompts. */
  getFreshFix(): Promise<LocationFix | null>;
  /** The last shared fix, if it is under 2 minutes old. */
  getRecentFix(): LocationFix | null;
}

const MAX_FIX_AGE_MS = 120_000;
const PING_INTERVAL_MS = 60_000;
/** A fix that comes slightly early must not postpone the ping by a whole interval. */
const PING_TOLERANCE_MS = 5_000;

/** Runs the location watcher and the background service, which declares it. */
export function createLocationService(
  context: RuntimeContext,
): LocationService {
  const { device, outbox, startListening, store } = context;
  const { getCurrentShift, sendLocationPing, setLocationSharing } =
    shiftsApi.endpoints;
  let lastFix: LocationFix | null = null;
  let lastPingAt = 0;
  let stopWatching: Unsubscribe | null = null;

  const isSignedIn = (): boolean => selectUser(store.getState()) !== null;
  const isSharing = (): boolean =>
    isSignedIn() && selectIsSharingLocation(store.getState());
  const hasPermission = async (): Promise<boolean> =>
    (await device.location.getPermission()) === 'granted';

  function handleFix(fix: LocationFix): void {
    lastFix = fix;
    outbox.sendDueItems();
    const elapsedMs = Math.abs(Date.now() - lastPingAt);
    if (elapsedMs >= PING_INTERVAL_MS - PING_TOLERANCE_MS) {
      lastPingAt = Date.now();
      const { accuracyM, lat, lng } = fix;
      const at = new Date(fix.timestamp).toISOString();
      void store.dispatch(
        sendLocationPing.initiate(
          { accuracyM, at, lat, lng },
          { track: false },
        ),
      );
    }
  }

  async function applySharingState(): Promise<void> {
    if (isSharing() && !(await hasPermission())) {
      store.dispatch(optOutOfSharing());
    }
    // A watch that began while the phone's Location switch was off stays silent.
    stopWatching?.();
    if (isSharing()) {
      stopWatching = device.location.watchFixes(handleFix);
    } else {
      stopWatching = null;
      lastFix = null;
      lastPingAt = 0;
    }
    await (isSignedIn()
      ? device.backgroundService.start({ isSharingLocation: isSharing() })
      : device.backgroundService.stop());
  }

  function updateServices(): void {
    // Android refuses to start the service from the background, so a service that
    // is running must not be stopped before the session is known. Foreground retries.
    if (selectIsSessionLoaded(store.getState())) {
      applySharingState().catch(ignoreError);
    }
  }

  watchState(
    context,
    (state) => selectIsSessionLoaded(state) && selectUser(state)?.id,
    updateServices,
  );
  watchState(context, selectIsSharingLocation, updateServices);
  device.lifecycle.onChange((isForeground) => isForeground && updateServices());

  // The shift is refetched on every reconnect, so an offline opt-out is sent then.
  startListening({
    effect: () => {
      void store.dispatch(setLocationSharing.initiate(false, { track: false }));
    },
    predicate: (action, state) =>
      (optOutOfSharing.match(action) ||
        getCurrentShift.matchFulfilled(action)) &&
      selectIsOptOutUnsent(state),
  });

  return {
    async getFreshFix() {
      return (await hasPermission())
        ? device.location.getCurrentFix().catch(() => null)
        : null;
    },
    getRecentFix: () =>
      lastFix && Date.now() - lastFix.timestamp < MAX_FIX_AGE_MS
        ? lastFix
        : null,
  };
}
