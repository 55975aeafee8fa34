import { pairTestScale, startScaleDevice } from '../../tests/support/scale';

beforeEach(() => jest.useFakeTimers());

async function startPairedDevice(pairing = {}) {
  const device = await startScaleDevice();
  await pairTestScale(device, pairing);
  await jest.advanceTimersByTimeAsync(1000);
  return { ...device, scaleLink: device.services.scaleLink };
}

async function restartDevice(device) {
  await device.stop();
  const restartedDevice = await startScaleDevice(device.services);
  await jest.advanceTimersByTimeAsync(1000);
  return restartedDevice;
}

function listConnectionEvents(events) {
  return events.map(({ type }) => type).filter((type) => type.endsWith('connected'));
}

test('a recording device connects at launch, and a later subscriber still gets `connected` first', async () => {
  const { events } = await restartDevice(await startPairedDevice());
  expect(events.slice(0, 2)).toMatchObject([{ type: 'connected' }, { type: 'weight' }]);
});

test('a dropped link is retried at once and then every 5 s', async () => {
  const { scaleLink } = await startPairedDevice();
  const connect = jest.spyOn(scaleLink, 'connect');
  scaleLink.dropLink();
  await jest.advanceTimersByTimeAsync(14_999);
  expect(connect).toHaveBeenCalledTimes(3);
  await jest.advanceTimersByTimeAsync(1);
  expect(connect).toHaveBeenCalledTimes(4);
});

test('an outage with many failed attempts emits one `disconnected` event', async () => {
  const { scaleLink, events } = await startPairedDevice();
  scaleLink.dropLink();
  await jest.advanceTimersByTimeAsync(60_000);
  scaleLink.restoreLink();
  await jest.advanceTimersByTimeAsync(5000);
  expect(listConnectionEvents(events)).toEqual(['connected', 'disconnected', 'connected']);
});

test('the scale reconnects after Bluetooth is turned back on', async () => {
  const { scaleLink, scale } = await startPairedDevice();
  scaleLink.setBluetoothStatus('off');
  await jest.advanceTimersByTimeAsync(30_000);
  scaleLink.setBluetoothStatus('ready');
  await jest.advanceTimersByTimeAsync(5000);
  expect(scale.state.getState()).toMatchObject({ status: 'connected', problem: null });
});

test('disconnect ends the connection and makes no further attempt', async () => {
  const { scale, events } = await startPairedDevice();
  scale.disconnect();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(events.at(-1)).toMatchObject({ type: 'disconnected', isUserRequested: true });
});

test('connect does not replace an open connection', async () => {
  const { scale, scaleLink } = await startPairedDevice();
  const connect = jest.spyOn(scaleLink, 'connect');
  scale.connect();
  expect(connect).not.toHaveBeenCalled();
});

test('stop leaves no timer running', async () => {
  const { stop } = await startPairedDevice();
  await stop();
  expect(jest.getTimerCount()).toBe(0);
});

describe('data timeout', () => {
  test.each(['silent', 'unreadable'])('10 s of %s output counts as one disconnect', async (output) => {
    const { scaleLink, events } = await startPairedDevice();
    const expectedTimeMs = Date.now() + 10_000;
    scaleLink.setOutput(output);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(events.at(-1)).toEqual({ type: 'disconnected', timeMs: expectedTimeMs, isUserRequested: false });
  });

  test.each([
    ['silent', 'noData'],
    ['unreadable', 'unreadableData'],
  ])('a link that opens with %s output has the problem %s', async (output, problem) => {
    const device = await startScaleDevice();
    device.services.scaleLink.setOutput(output);
    await pairTestScale(device);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(device.scale.state.getState()).toMatchObject({ status: 'connecting', problem });
  });

  test('fault frames keep the connection open', async () => {
    const { scaleLink, events } = await startPairedDevice();
    scaleLink.setFault('menuOpen');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listConnectionEvents(events)).toEqual(['connected']);
  });

  test('a gap that passed while timers were paused is reported before the next weight', async () => {
    const { events } = await startPairedDevice();
    jest.setSystemTime(Date.now() + 30_000);
    await jest.advanceTimersByTimeAsync(200);
    expect(events.slice(-3).map(({ type }) => type)).toEqual(['disconnected', 'connected', 'weight']);
  });
});

describe('while timers are paused', () => {
  test('a native tick runs the retry that is due', async () => {
    const { scaleLink, scale, services } = await startPairedDevice();
    scaleLink.dropLink();
    await jest.advanceTimersByTimeAsync(0);
    scaleLink.restoreLink();
    jest.setSystemTime(Date.now() + 5000);
    services.backgroundExecution.emitTick();
    await jest.advanceTimersByTimeAsync(0);
    expect(scale.state.getState().status).toBe('connected');
  });

  test('a native tick runs the data timeout that is due', async () => {
    const { scaleLink, events, services } = await startPairedDevice();
    scaleLink.setOutput('silent');
    jest.setSystemTime(Date.now() + 10_000);
    services.backgroundExecution.emitTick();
    expect(events.at(-1).type).toBe('disconnected');
  });
});

describe('a watching device', () => {
  test('does not reconnect after a drop', async () => {
    const { scaleLink, scale } = await startPairedDevice({ role: 'watch' });
    scaleLink.dropLink();
    scaleLink.restoreLink();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(scale.state.getState().status).toBe('idle');
  });

  test('does not connect at launch', async () => {
    const { scale } = await restartDevice(await startPairedDevice({ role: 'watch' }));
    expect(scale.state.getState()).toMatchObject({ status: 'idle', pairing: { role: 'watch' } });
  });
});
