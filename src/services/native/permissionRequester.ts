import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  openSettings,
  request,
} from 'react-native-permissions';
import type { Permission } from 'react-native-permissions';
import type { PermissionName, PermissionRequester } from '../types';

const { ANDROID, IOS } = PERMISSIONS;

// ios/Podfile and AndroidManifest.xml declare the same permissions.
const PLATFORM_PERMISSIONS: Record<PermissionName, Permission> =
  Platform.OS === 'ios'
    ? {
        camera: IOS.CAMERA,
        contacts: IOS.CONTACTS,
        location: IOS.LOCATION_WHEN_IN_USE,
      }
    : {
        camera: ANDROID.CAMERA,
        contacts: ANDROID.READ_CONTACTS,
        location: ANDROID.ACCESS_COARSE_LOCATION,
      };

export const permissionRequester: PermissionRequester = {
  async requestPermission(name) {
    const status = await request(PLATFORM_PERMISSIONS[name]);
    return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
  },
  openSettings: () => openSettings(),
};
