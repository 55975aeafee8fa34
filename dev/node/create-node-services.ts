import { randomUUID } from 'node:crypto';

import type { ClientType } from '@cartload/domain/plans';

import { createStandIns } from '../services/create-stand-ins';
import { FakeFiles } from '../services/fake-files';
import { FakeHaptics } from '../services/fake-haptics';
import { MemoryStorage } from '../services/memory-storage';
import { NodeSqliteDriver } from './node-sqlite-driver';

/** One simulated device for tests and benchmarks. Starting a second runtime on the same object is an app restart. */
export function createNodeServices(sqlDriver = new NodeSqliteDriver()) {
  return {
    clientType: 'phone' as ClientType,
    sqlDriver,
    openSqlDriver: async () => sqlDriver,
    preferenceStorage: new MemoryStorage(),
    createId: (): string => randomUUID(),
    decimalSeparator: '.',
    haptics: new FakeHaptics(),
    files: new FakeFiles(),
    ...createStandIns(),
  };
}

export type NodeServices = ReturnType<typeof createNodeServices>;
