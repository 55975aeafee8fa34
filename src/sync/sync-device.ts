import type { Database } from '@/db/database';
import type { FarmData } from '@/db/farm-data';
import type { RecordingJournal } from '@/recording/recording-journal';
import type { Services } from '@/services/services';

/** The parts of the runtime that accounts and sync work on. */
export interface SyncDevice {
  services: Services;
  deviceId: string;
  database: Database;
  farmData: FarmData;
  /** Holds the unloads that are not records yet, which a change of farm must wait for. */
  recorder: Pick<RecordingJournal, 'state' | 'writeStatus'>;
}
