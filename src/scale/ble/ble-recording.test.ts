// The whole runtime on the production link, with only BleManager replaced.
import { listRecords } from '@/db/repositories/records';
import { startAppRuntime } from '@/runtime/app-runtime';

import { createNodeServices } from '../../../dev/node/create-node-services';
import { encodeText } from '../../../dev/services/scale-frames';
import { BRIDGE_ID, FakeBleManager } from '../../../tests/support/fake-ble-manager';
import { pairTestScale } from '../../../tests/support/scale';
import { addParityBits, splitBytes } from '../../../tests/support/serial-bytes';
import { BleScaleLink } from './ble-scale-link';

const FULL_FRAME = '\x02 30000LB SG\x03i\r';
const EMPTY_FRAME = '\x02  2000LB SG\x03x\r';
const ERROR_FRAME = '\x02999999LB EB\x03i\r';

let runtime;

beforeEach(() => jest.useFakeTimers());
afterEach(() => runtime.stop());

async function startPairedDevice(platform) {
  const manager = new FakeBleManager();
  const permission = { getStatus: async () => 'granted' };
  const scaleLink = new BleScaleLink({ createClient: () => manager, platform, permission });
  runtime = await startAppRuntime({ ...createNodeServices(), scaleLink });
  await pairTestScale(runtime, { scaleDeviceId: BRIDGE_ID });
  await jest.advanceTimersByTimeAsync(0);
  return manager;
}

/** Sends each frame for about 6 s, as 7E1 bytes in notifications that ignore frame boundaries. */
async function sendFrames(manager, frames) {
  const bytes = addParityBits(encodeText(frames.map((frame) => frame.repeat(40)).join('')));
  for (const notification of splitBytes(bytes, [20, 1, 7, 13, 2, 19, 5])) {
    manager.emitNotification(notification);
    await jest.advanceTimersByTimeAsync(100);
  }
}

function listTransactions() {
  return runtime.farmData.read((scope) => listRecords(scope, 'transactions'));
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('Digi-Star bytes become a 28,000 lb unload that survives a restart', async () => {
    const manager = await startPairedDevice(platform);
    await sendFrames(manager, [FULL_FRAME, EMPTY_FRAME]);

    await runtime.stop();
    runtime = await startAppRuntime(runtime.services);

    expect(await listTransactions()).toMatchObject([{ kind: 'unload', weightLb: 28000 }]);
  });

  test('a 999999 error frame records nothing', async () => {
    const manager = await startPairedDevice(platform);
    await sendFrames(manager, [FULL_FRAME, ERROR_FRAME, FULL_FRAME, FULL_FRAME]);
    expect(runtime.scale.state.getState().status).toBe('connected');
    expect(await listTransactions()).toEqual([]);
  });

  test('recording resumes without a scan when the scale returns', async () => {
    const manager = await startPairedDevice(platform);
    const startDeviceScan = jest.spyOn(manager, 'startDeviceScan');
    await sendFrames(manager, [FULL_FRAME]);
    manager.setInRange(false);
    await jest.advanceTimersByTimeAsync(62_000);
    manager.setInRange(true);
    await sendFrames(manager, [FULL_FRAME, EMPTY_FRAME]);

    expect(await listTransactions()).toMatchObject([{ weightLb: 28000 }]);
    expect(startDeviceScan).not.toHaveBeenCalled();
  });

  test('a disconnect that the library never reports causes a new attempt', async () => {
    const manager = await startPairedDevice(platform);
    await sendFrames(manager, [FULL_FRAME]);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(manager.connectOptions).toHaveLength(2);
  });
});

test('iOS gets a pending connect without a timeout as soon as the link drops', async () => {
  const manager = await startPairedDevice('ios');
  await sendFrames(manager, [FULL_FRAME]);
  manager.setInRange(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(manager.connectOptions.slice(1)).toEqual([{}]);
});

test('Android starts an attempt each time the native 5 s timeout ends the previous one', async () => {
  const manager = await startPairedDevice('android');
  await sendFrames(manager, [FULL_FRAME]);
  manager.setInRange(false);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(manager.connectOptions.slice(1)).toEqual([{ timeout: 5000 }, { timeout: 5000 }, { timeout: 5000 }]);
});
