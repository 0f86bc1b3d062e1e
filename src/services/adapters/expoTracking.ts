import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';

import type { Tracking } from '../tracking';
import { convertPermission } from './convertPermission';

export const expoTracking: Tracking = {
  getPermissionStatus: async () => convertPermission(await getTrackingPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestTrackingPermissionsAsync()),
};
