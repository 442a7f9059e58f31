import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type PermissionStatus as LibraryStatus,
  type Permission,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../system';

function getLibraryPermission(name: PermissionName): Permission {
  const { ANDROID, IOS } = PERMISSIONS;
  return Platform.OS === 'android'
    ? { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO }[name]
    : { camera: IOS.CAMERA, microphone: IOS.MICROPHONE }[name];
}

function toPermissionStatus(status: LibraryStatus): PermissionStatus {
  return status === 'granted' || status === 'denied' ? status : 'blocked';
}

export const permissions: Permissions = {
  getStatus: async (name) =>
    toPermissionStatus(await check(getLibraryPermission(name))),

  requestPermission: async (name) =>
    toPermissionStatus(await request(getLibraryPermission(name))),
};
