import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, and `Date` reads only the original.
const { env: hostEnvironment } = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = hostEnvironment.TZ;

/** Changes the time zone of `Date`. Call `restoreTimeZone` in `afterEach`. */
export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
}

export function restoreTimeZone(): void {
  if (initialTimeZone === undefined) delete hostEnvironment.TZ;
  else hostEnvironment.TZ = initialTimeZone;
}
