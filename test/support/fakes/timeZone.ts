import { runInThisContext } from 'node:vm';

/** Jest gives a test a copy of `process.env`; only the original changes the time zone of `Date`. */
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** `timeZone` is an IANA name. Call `restoreTimeZone` after the test. */
export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}

export function restoreTimeZone() {
  setTimeZone(originalTimeZone);
}
