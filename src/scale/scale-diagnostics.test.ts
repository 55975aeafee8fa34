import { DEMO_SCALE } from '../../dev/services/fake-scale';
import { pairTestScale, startScaleDevice } from '../../tests/support/scale';

beforeEach(() => jest.useFakeTimers());

async function startPairedDevice(output, pairing = {}) {
  const device = await startScaleDevice();
  const { scaleLink } = device.services;
  scaleLink.setOutput(output);
  scaleLink.setWeight(1000);
  await pairTestScale(device, pairing);
  await jest.advanceTimersByTimeAsync(1000);
  return { device, scaleLink, diagnostics: device.scale.diagnostics };
}

test('omits a reading that is no longer recent', async () => {
  const { scaleLink, diagnostics } = await startPairedDevice('weights');
  scaleLink.setOutput('silent');
  await jest.advanceTimersByTimeAsync(3200);
  expect(diagnostics.getSnapshot()).toMatchObject({ reading: null, samplesPerSecond: null });
});

test('keeps the rejected frame count across a reconnection', async () => {
  const { scaleLink, diagnostics } = await startPairedDevice('unreadable');
  scaleLink.setOutput('weights');
  scaleLink.dropLink();
  scaleLink.restoreLink();
  await jest.advanceTimersByTimeAsync(5000);
  expect(diagnostics.getSnapshot()).toMatchObject({ rejectedFrameCount: 5, reading: { rawLb: 1000 } });
});

test('resets the rejected frame count for another scale', async () => {
  const { device, scaleLink, diagnostics } = await startPairedDevice('unreadable');
  scaleLink.setOutput('weights');
  await pairTestScale(device, { scaleDeviceId: DEMO_SCALE.id });
  expect(diagnostics.getSnapshot().rejectedFrameCount).toBe(0);
});

test('logs bytes that no format decodes', async () => {
  const { diagnostics } = await startPairedDevice('unreadable');
  expect(diagnostics.formatWeightLog()).toContain(',bytes,787e6660787e0d\n');
});

test('logs unitless kilograms as pounds, because a replay would misread their bytes', async () => {
  const { diagnostics } = await startPairedDevice('unitless', { indicatorUnit: 'kg' });
  expect(diagnostics.formatWeightLog()).toMatch(/^timeMs,event,value\n\d+,connect,\n(\d+,weight,2204\.62\n){6}$/);
});
