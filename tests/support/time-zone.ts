import { runInThisContext } from 'node:vm';

import { afterEach } from '@jest/globals';

/** Jest gives a test a copy of process.env, and only a write to the real one changes the time zone of Date. */
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(SYSTEM_TIME_ZONE));

/** Sets the IANA timeZone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}
