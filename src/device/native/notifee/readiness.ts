import notifee, {
  AndroidImportance,
  IOSNotificationSetting,
  type NativeAndroidChannel,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  canUseFullScreenIntent,
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';

import type { Readiness, ReadinessCheckId } from '../../readiness';
import { CHANNEL_IDS } from './channels';

interface Check {
  fix(): Promise<void>;
  id: ReadinessCheckId;
  isPassing(): Promise<boolean>;
}

type ChannelPredicate = (channel: NativeAndroidChannel) => boolean;

async function findFailingChannelId(
  isAcceptable: ChannelPredicate,
): Promise<string | undefined> {
  for (const channelId of [CHANNEL_IDS.siren, CHANNEL_IDS.discreet]) {
    const channel = await notifee.getChannel(channelId);
    if (!channel || !isAcceptable(channel)) {
      return channelId;
    }
  }
  return undefined;
}

function createChannelCheck(
  id: ReadinessCheckId,
  isAcceptable: ChannelPredicate,
): Check {
  return {
    fix: async () =>
      notifee.openNotificationSettings(
        await findFailingChannelId(isAcceptable),
      ),
    id,
    isPassing: async () => !(await findFailingChannelId(isAcceptable)),
  };
}

function isChannelNoticeable(channel: NativeAndroidChannel): boolean {
  const hasSignal =
    channel.id === CHANNEL_IDS.siren ? channel.soundURI : channel.vibration;
  return channel.importance === AndroidImportance.HIGH && Boolean(hasSignal);
}

async function hasNotificationPermission(): Promise<boolean> {
  return (await checkNotifications()).status === 'granted';
}

const ANDROID_CHECKS: Check[] = [
  {
    async fix() {
      // Android reports `blocked` only from a request.
      if ((await requestNotifications()).status === 'blocked') {
        await openSettings('notifications');
      }
    },
    id: 'notifications',
    isPassing: hasNotificationPermission,
  },
  createChannelCheck('alertChannel', isChannelNoticeable),
  {
    fix: () => notifee.openBatteryOptimizationSettings(),
    id: 'batteryOptimisation',
    isPassing: async () => !(await notifee.isBatteryOptimizationEnabled()),
  },
  {
    fix: () => openSettings('fullscreen'),
    id: 'fullScreenIntent',
    isPassing: () => canUseFullScreenIntent(),
  },
  createChannelCheck('doNotDisturb', (channel) => channel.bypassDnd === true),
];

async function fixIosNotifications(): Promise<void> {
  // `denied` means that the prompt has not been shown yet.
  if ((await checkNotifications()).status === 'denied') {
    await requestNotifications(['alert', 'sound']);
  } else {
    await openSettings('notifications');
  }
}

const IOS_CHECKS: Check[] = [
  {
    fix: fixIosNotifications,
    id: 'notifications',
    isPassing: hasNotificationPermission,
  },
  {
    fix: fixIosNotifications,
    id: 'alertChannel',
    isPassing: async () =>
      (await notifee.getNotificationSettings()).ios.sound ===
      IOSNotificationSetting.ENABLED,
  },
];

function getPlatformChecks(): Check[] {
  return Platform.OS === 'android' ? ANDROID_CHECKS : IOS_CHECKS;
}

export const readiness: Readiness = {
  async fixCheck(id) {
    const check = getPlatformChecks().find((candidate) => candidate.id === id);
    if (!check) {
      throw new Error(
        `Readiness check '${id}' does not apply to ${Platform.OS}.`,
      );
    }
    await check.fix();
  },

  getChecks: () =>
    Promise.all(
      getPlatformChecks().map(async (check) => ({
        id: check.id,
        isPassing: await check.isPassing(),
      })),
    ),
};
