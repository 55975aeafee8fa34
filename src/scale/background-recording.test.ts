import { MINUTE_MS } from '@cartload/domain/durations';

import { createNodeServices } from '../../dev/node/create-node-services';
import { pairTestScale, startScaleDevice } from '../../tests/support/scale';

beforeEach(() => jest.useFakeTimers());

async function startPairedDevice({
  role = 'record',
  locationPermission = 'granted',
  isRequiredForBluetooth = true,
} = {}) {
  const services = createNodeServices();
  services.location.setPermission(locationPermission);
  services.backgroundExecution.isRequiredForBluetooth = isRequiredForBluetooth;
  const device = await startScaleDevice(services);
  await pairTestScale(device, { role });
  await jest.advanceTimersByTimeAsync(0);
  return { ...device, scaleLink: services.scaleLink, execution: services.backgroundExecution };
}

test('the execution runs while a recording device is connected in the background', async () => {
  const { execution } = await startPairedDevice();
  execution.setForeground(false);
  jest.advanceTimersByTime(20 * MINUTE_MS);
  await jest.advanceTimersByTimeAsync(0);
  expect(execution.isRunning).toBe(true);
});

test('a watching device starts no execution', async () => {
  expect((await startPairedDevice({ role: 'watch' })).execution.isRunning).toBe(false);
});

test('disconnect stops the execution', async () => {
  const { execution, scale } = await startPairedDevice();
  scale.disconnect();
  await jest.advanceTimersByTimeAsync(0);
  expect(execution.isRunning).toBe(false);
});

test('a launch without a scale stops the execution of an earlier process', async () => {
  const services = createNodeServices();
  services.backgroundExecution.isRunning = true;
  await startScaleDevice(services);
  await jest.advanceTimersByTimeAsync(0);
  expect(services.backgroundExecution.isRunning).toBe(false);
});

describe('when the scale is absent with the app in the background', () => {
  async function simulateAbsence(durationMs) {
    const device = await startPairedDevice();
    device.execution.setForeground(false);
    device.scaleLink.dropLink();
    await jest.advanceTimersByTimeAsync(durationMs);
    return device;
  }

  test('it reconnects after 119 minutes', async () => {
    const { scaleLink, scale, execution } = await simulateAbsence(119 * MINUTE_MS);
    scaleLink.restoreLink();
    await jest.advanceTimersByTimeAsync(5000);
    expect(scale.state.getState().status).toBe('connected');
    expect(execution.isRunning).toBe(true);
  });

  test('the execution and the retries stop after two hours', async () => {
    const { execution } = await simulateAbsence(121 * MINUTE_MS);
    expect(execution.isRunning).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a failed attempt ends the execution when its timer is paused and no tick arrives', async () => {
    const { execution } = await simulateAbsence(0);
    jest.setSystemTime(Date.now() + 121 * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(5000);
    expect(execution.isRunning).toBe(false);
  });

  test('opening the app resumes the execution and the retries', async () => {
    const { scaleLink, scale, execution } = await simulateAbsence(121 * MINUTE_MS);
    scaleLink.restoreLink();
    execution.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(scale.state.getState().status).toBe('connected');
    expect(execution.isRunning).toBe(true);
  });

  test('opening the app away from the cart runs the execution for only 15 more minutes', async () => {
    const { execution } = await simulateAbsence(121 * MINUTE_MS);
    execution.setForeground(true);
    await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);
    execution.setForeground(false);
    await jest.advanceTimersByTimeAsync(14 * MINUTE_MS);
    expect(execution.isRunning).toBe(true);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(execution.isRunning).toBe(false);
  });
});

describe('without location permission', () => {
  test('Android cannot record in the background', async () => {
    const { deviceAccess } = await startPairedDevice({ locationPermission: 'denied' });
    expect(deviceAccess.state.getState().canRecordInBackground).toBe(false);
  });

  test('iOS can record in the background', async () => {
    const { deviceAccess } = await startPairedDevice({ locationPermission: 'denied', isRequiredForBluetooth: false });
    expect(deviceAccess.state.getState().canRecordInBackground).toBe(true);
  });

  test('granting it starts the execution', async () => {
    const { deviceAccess, execution } = await startPairedDevice({ locationPermission: 'undetermined' });
    await deviceAccess.requestLocation();
    await jest.advanceTimersByTimeAsync(0);
    expect(execution.isRunning).toBe(true);
    expect(deviceAccess.state.getState().canRecordInBackground).toBe(true);
  });
});

describe('a watching device in the background', () => {
  test('releases the scale after two minutes', async () => {
    const { execution, scale } = await startPairedDevice({ role: 'watch' });
    execution.setForeground(false);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(scale.state.getState().status).toBe('idle');
  });

  test('stays connected when it returns sooner', async () => {
    const { execution, scale } = await startPairedDevice({ role: 'watch' });
    execution.setForeground(false);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    execution.setForeground(true);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(scale.state.getState().status).toBe('connected');
  });
});
