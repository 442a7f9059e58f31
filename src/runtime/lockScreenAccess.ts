import type { RootState } from '@/store/reducer';
import {
  selectEmergency,
  selectIsEmergencyNoticeOpen,
} from '@/store/slices/emergency';
import {
  selectIncomingDeliveries,
  selectLiveAlertsById,
} from '@/store/slices/liveAlerts';
import { selectUser } from '@/store/slices/session';

import { watchState, type RuntimeContext } from './context';

export interface LockScreenAccess {
  /** For a view that replaces the notice without covering the app. Returns the function that resumes. */
  suspend(): () => void;
}

/** True when `Interruptions` covers the app with an emergency or a panic, and not a duress. */
function selectIsPublicNoticeOpen(state: RootState): boolean {
  if (!selectUser(state)) {
    return false;
  }
  if (selectEmergency(state) && selectIsEmergencyNoticeOpen(state)) {
    return true;
  }
  const [delivery] = selectIncomingDeliveries(state);
  const alert = delivery && selectLiveAlertsById(state)[delivery.alertId];
  return alert?.type === 'panic';
}

/** Shows the app over the lock screen only while a notice hides every other screen. */
export function createLockScreenAccess(
  context: RuntimeContext,
): LockScreenAccess {
  const { device, store } = context;
  let isSuspended = false;

  function updateVisibility(): void {
    device.lockScreen.setAppVisible(
      !isSuspended && selectIsPublicNoticeOpen(store.getState()),
    );
  }

  watchState(context, selectIsPublicNoticeOpen, updateVisibility);

  return {
    suspend() {
      isSuspended = true;
      updateVisibility();
      return () => {
        isSuspended = false;
        updateVisibility();
      };
    },
  };
}
