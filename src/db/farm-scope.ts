import type { Connection } from './database';

/** The first argument of every repository function: a locked connection and the farm that the device is using. */
export interface FarmScope extends Connection {
  farmId: string;
  createId(): string;
}
