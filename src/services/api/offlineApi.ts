import { createFailure, type Api, type ApiResult } from './api';

async function failAsOffline(): Promise<ApiResult<never>> {
  return createFailure('offline');
}

/** The client of a build without a server address. Native networking rejects relative URLs. */
export function createOfflineApi(): Api {
  return {
    requestCode: failAsOffline,
    verifyCode: failAsOffline,
    signInWithPlatform: failAsOffline,
    signOut: failAsOffline,
    getBackup: failAsOffline,
    putBackup: failAsOffline,
    subscribeToBackupEvents: () => () => undefined,
    deleteAccount: failAsOffline,
    getActSchedule: failAsOffline,
    reportEvent: failAsOffline,
  };
}
