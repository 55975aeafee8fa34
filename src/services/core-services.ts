import type { ClientType } from '@cartload/domain/plans';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { v7 as createUuidV7 } from 'uuid';

import { openExpoSqliteDriver } from '@/db/expo-sqlite-driver';
import type { SqlDriver } from '@/db/sql-driver';

import { deviceFiles, type FileService } from './files';
import { deviceHaptics, type HapticsService } from './haptics';
import type { KeyValueStorage } from './key-value-storage';
import type { TabLock } from './tab-lock';

export interface CoreServices {
  clientType: ClientType;
  openSqlDriver(): Promise<SqlDriver>;
  preferenceStorage: KeyValueStorage;
  createId(): string;
  /** The decimal separator of the device's numeric keypad. */
  decimalSeparator: string;
  haptics: HapticsService;
  files: FileService;
  /** Only the desktop site has one. */
  tabLock?: TabLock;
}

export function createCoreServices(clientType: ClientType, databaseName: string): CoreServices {
  return {
    clientType,
    openSqlDriver: () => openExpoSqliteDriver(databaseName),
    preferenceStorage: AsyncStorage,
    // Ids that start with the time keep a bulk insert at the end of the primary key index.
    createId: () => createUuidV7({ random: getRandomValues(new Uint8Array(16)) }),
    decimalSeparator: getLocales()[0].decimalSeparator ?? '.',
    haptics: deviceHaptics,
    files: deviceFiles,
  };
}
