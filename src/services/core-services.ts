import type { ClientType } from '@cartload/domain/plans';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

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
    createId: randomUUID,
    decimalSeparator: getLocales()[0].decimalSeparator ?? '.',
    haptics: deviceHaptics,
    files: deviceFiles,
  };
}
