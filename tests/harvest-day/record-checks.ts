// Each function returns one message per discrepancy.
import type { Transaction } from '@cartload/domain/entities/transaction';
import { isEqual, sortBy, xorWith } from 'es-toolkit';

import type { Position } from '@/services/location';

export function checkLoadNumbers(cartLoads: Transaction[]): string[] {
  return sortBy(cartLoads, ['loadNumber']).flatMap(({ id, loadNumber }, index) =>
    loadNumber === index + 1 ? [] : [`Load ${id} has loadNumber ${loadNumber}, expected ${index + 1}`],
  );
}

export function checkPositions(cartLoads: Transaction[], deliveredPositions: Position[]): string[] {
  return deliveredPositions.flatMap(({ lat, lon }) => {
    const loadCount = cartLoads.filter((load) => load.lat === lat && load.lon === lon).length;
    return loadCount === 1 ? [] : [`${loadCount} loads have the GPS fix ${lat}, ${lon}`];
  });
}

export function checkOfficeEdits(loads: Transaction[], editsById: Map<string, Partial<Transaction>>): string[] {
  return [...editsById].flatMap(([id, changes]) => {
    const load = loads.find((candidate) => candidate.id === id);
    return isEqual(load, { ...load, ...changes }) ? [] : [`Load ${id} lost the edit ${JSON.stringify(changes)}`];
  });
}

export function checkReplica(deviceName: string, deviceRecords: object[], serverRecords: object[]): string[] {
  const expectedRecords = serverRecords.map((record) => ({ ...record, syncState: 'synced' }));
  return xorWith(deviceRecords, expectedRecords, isEqual).map(
    (record) => `${deviceName} and the server disagree on ${JSON.stringify(record)}`,
  );
}
