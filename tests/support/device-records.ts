// Edits and reads the records of a TestDevice. The edits advance the fake clock, so each is later than the last.
import type { Transaction } from '@cartload/domain/entities/transaction';
import { jest } from '@jest/globals';

import { createDeviceCart, findDeviceCart } from '@/db/repositories/carts';
import { updateRecord } from '@/db/repositories/records';

import { insertTransaction } from './records';
import type { TestDevice } from './sync';

export const SCALE = { scaleDeviceId: 'scale-1', scaleName: 'Scale' };
export const CART_SETUP = { ...SCALE, calibrationFactor: 1.02, tareOffsetLb: 1200 };

export function createCart(device: TestDevice) {
  return device.write(async (scope) => {
    const { id } = await createDeviceCart(scope, device.deviceId, SCALE);
    return updateRecord(scope, 'carts', id, CART_SETUP);
  });
}

export function getDeviceCart(device: TestDevice) {
  return findDeviceCart(device.getCatalog().carts, device.deviceId);
}

export function recordLoad(device: TestDevice, id: string, values?: Partial<Transaction>) {
  jest.setSystemTime(Date.now() + 1000);
  return device.write((scope) => insertTransaction(scope, { id, ...values }));
}

export function renameFarm(device: TestDevice, name: string) {
  jest.setSystemTime(Date.now() + 1000);
  return device.write((scope) => updateRecord(scope, 'farms', scope.farmId, { name }));
}

export async function listLoadIds(device: TestDevice) {
  return (await device.listRecords('transactions')).map(({ id }) => id).sort();
}
