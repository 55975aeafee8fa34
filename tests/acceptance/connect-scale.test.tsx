import { act, screen } from '@testing-library/react-native';

import { createDeviceCart, updateCartSettings } from '@/db/repositories/carts';
import { pullCheckpoint } from '@/db/repositories/sync-checkpoint';

import { createNodeServices } from '../../dev/node/create-node-services';
import { MANUAL_SCALE } from '../../dev/services/fake-scale';
import { pairTestScale } from '../support/scale';
import { advanceTime, chooseOption, pressButton } from '../support/screens/interactions';
import { assumePlan, renderApp } from '../support/screens/render-app';

async function openScreen({ scaleState = {}, locationPermission = 'granted', ...appOptions } = {}) {
  const services = createNodeServices();
  services.scaleLink.setWeight(30000);
  services.scaleLink.state.setState(scaleState);
  services.location.setPermission(locationPermission);
  const app = await renderApp({ initialUrl: '/scale', services, ...appOptions });
  await advanceTime(200);
  return app;
}

async function openPairedScreen(options) {
  const app = await openScreen(options);
  await act(() => pairTestScale(app.runtime));
  await advanceTime(2000);
  return app;
}

describe('searching', () => {
  test('lists scales with their signal strength, before other devices', async () => {
    await openScreen();
    const [firstRow, , lastRow] = screen.getAllByRole('button', { name: /signal/ });
    expect(firstRow).toHaveTextContent(/Demo scale.*Strong signal/);
    expect(lastRow).toHaveTextContent(/Cab radio.*Weak signal/);
  });

  test('gives the reason for Bluetooth before the system prompt', async () => {
    await openScreen({ scaleState: { bluetoothStatus: 'permissionRequired' } });
    expect(screen.getByText('Cartload needs Bluetooth')).toBeOnTheScreen();
    await pressButton('Continue');
    await advanceTime(200);
    expect(screen.getByText('Demo scale')).toBeOnTheScreen();
  });

  test('links to the settings when permission is denied', async () => {
    const { services } = await openScreen({ scaleState: { bluetoothStatus: 'permissionDenied' } });
    expect(screen.getByText('Bluetooth is not allowed')).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  test('starts by itself when Bluetooth is turned on', async () => {
    const { services } = await openScreen({ scaleState: { bluetoothStatus: 'off' } });
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    await act(async () => services.scaleLink.setBluetoothStatus('ready'));
    await advanceTime(200);
    expect(screen.getByText('Demo scale')).toBeOnTheScreen();
  });

  test('offers another search when nothing is found', async () => {
    const { services } = await openScreen({ scaleState: { isInRange: false } });
    await advanceTime(12_000);
    expect(screen.getByText('No scales found')).toBeOnTheScreen();
    services.scaleLink.restoreLink();
    await pressButton('Search again');
    await advanceTime(200);
    expect(screen.getByText('Demo scale')).toBeOnTheScreen();
  });
});

describe('pairing', () => {
  test('the first scale connects with the preselected answers and leads back to the Cart screen', async () => {
    const { runtime, getPathname } = await openScreen();
    await pressButton(/Simulator scale/);
    expect(screen.getByText('The indicator shows: 30,000 lb')).toBeOnTheScreen();
    await pressButton('Connect');
    expect(runtime.scale.state.getState()).toMatchObject({ status: 'connected', pairing: { role: 'record' } });
    expect(getPathname()).toBe('/');
  });

  test('the demo scale records an unload within a minute', async () => {
    const { listRecords } = await openScreen();
    await pressButton(/Demo scale/);
    await pressButton('Connect');
    await advanceTime(60_000);
    expect(await listRecords('transactions')).toMatchObject([{ kind: 'unload' }]);
  });

  test('a device that only watches records no unload', async () => {
    const { services, runtime, listRecords } = await openScreen();
    await pressButton(/Simulator scale/);
    await chooseOption(/Only watch/);
    await pressButton('Connect');
    await advanceTime(4000);
    services.scaleLink.setWeight(2000);
    await advanceTime(5000);
    expect(runtime.scale.state.getState().status).toBe('connected');
    expect(await listRecords('transactions')).toEqual([]);
  });

  test('a frame without a unit requires the indicator’s unit', async () => {
    const { runtime } = await openScreen({ scaleState: { output: 'unitless' } });
    await pressButton(/Simulator scale/);
    expect(screen.getByRole('button', { name: 'Answer each question to connect' })).toBeDisabled();
    await chooseOption(/Kilograms/);
    await pressButton('Connect');
    expect(runtime.scale.state.getState().pairing.indicatorUnit).toBe('kg');
  });

  test('a replacement tablet takes over the cart with its calibration', async () => {
    async function seedCalibratedCart(scope) {
      const cart = await createDeviceCart(scope, 'old-tablet', { scaleDeviceId: 'old', scaleName: MANUAL_SCALE.name });
      await updateCartSettings(scope, cart.id, { calibrationFactor: 1.02 });
    }
    const { runtime, listRecords } = await openScreen({ seed: seedCalibratedCart });
    await pressButton(/Simulator scale/);
    await chooseOption(/Record unloads/);
    await chooseOption(/Cart 1/);
    await pressButton('Connect');
    expect(await listRecords('carts')).toMatchObject([
      { calibrationFactor: 1.02, recordingDeviceId: runtime.deviceId },
    ]);
  });

  test('gives the reason for location before the system prompt', async () => {
    const { services } = await openScreen({ locationPermission: 'undetermined' });
    await pressButton(/Simulator scale/);
    await pressButton('Connect');
    expect(screen.getByText('Save where each load was unloaded')).toBeOnTheScreen();
    expect(await services.location.getPermission()).toBe('undetermined');
    await pressButton('Continue');
    expect(await services.location.getPermission()).toBe('granted');
  });

  test.each([
    ['silent', 'Connected, but no weight is coming in'],
    ['unreadable', 'Connected, but the weight is unreadable'],
  ])('explains %s output', async (output, expectedTitle) => {
    await openScreen({ scaleState: { output } });
    await pressButton(/Simulator scale/);
    await advanceTime(10_000);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('explains that a device is not a scale', async () => {
    await openScreen();
    await pressButton(/Cab radio/);
    expect(screen.getByText('Cartload can’t read this device')).toBeOnTheScreen();
  });

  test('shows a failed save in the sheet', async () => {
    const { runtime } = await openScreen();
    await pressButton(/Simulator scale/);
    jest.spyOn(runtime.farmData, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Connect');
    expect(screen.getByText('That could not be saved. Try again.')).toBeOnTheScreen();
  });
});

describe('pairing during a restore', () => {
  // A released cart with the scale's name, which would otherwise be preselected.
  const insertCart = (scope) => createDeviceCart(scope, null, { scaleDeviceId: 'old', scaleName: MANUAL_SCALE.name });

  async function openPairingSheet() {
    const app = await openScreen({ seed: insertCart, prepareRuntime: assumePlan('pro') });
    await act(async () => app.runtime.sync.status.setState({ lastSyncedAt: null }));
    await pressButton(/Simulator scale/);
    return app;
  }

  test('cannot take over a cart', async () => {
    await openPairingSheet();
    expect(screen.queryByText('Cart 1')).toBeNull();
    expect(screen.getByRole('button', { name: 'Answer each question to connect' })).toBeDisabled();
  });

  test('can record for a new cart', async () => {
    const { runtime } = await openPairingSheet();
    await chooseOption(/A new cart/);
    await pressButton('Connect');
    expect(runtime.recorder.setup.getState().binding).toMatchObject({ role: 'record', cart: { name: 'Cart 2' } });
  });

  test('offers the cart once the restore finishes', async () => {
    const { runtime } = await openPairingSheet();
    await act(async () => runtime.sync.status.setState({ lastSyncedAt: new Date().toISOString() }));
    expect(screen.getByRole('radio', { name: /Cart 1/ })).toBeChecked();
  });

  test('still waits after a sign-out that left the restore half done', async () => {
    async function seedPartialRestore(scope) {
      await insertCart(scope);
      await pullCheckpoint.set(scope, { cursor: 'cursor-1', restoreProgress: { completedCount: 1, totalCount: 2 } });
    }
    await openScreen({ seed: seedPartialRestore });
    await pressButton(/Simulator scale/);
    expect(screen.getByText('Your records are not fully restored yet')).toBeOnTheScreen();
  });
});

describe('a paired scale', () => {
  test('stays disconnected after Disconnect', async () => {
    await openPairedScreen();
    await pressButton('Disconnect');
    await advanceTime(10_000);
    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });

  test('is forgotten after a confirmation', async () => {
    const { runtime } = await openPairedScreen();
    await pressButton(/Forget this scale/);
    await pressButton('Forget');
    expect(runtime.scale.state.getState().pairing).toBeNull();
  });

  test('can be changed from recording to watching', async () => {
    const { listRecords } = await openPairedScreen();
    await pressButton(/Change setup/);
    await chooseOption(/Only watch/);
    await pressButton('Connect');
    expect(await listRecords('carts')).toMatchObject([{ recordingDeviceId: null }]);
  });
});

describe('Scale details', () => {
  test('shows the format, the sample rate and the rejected frame count', async () => {
    const { services } = await openPairedScreen({ initialUrl: '/scale/details' });
    services.scaleLink.setOutput('unreadable');
    await advanceTime(600);
    services.scaleLink.setOutput('weights');
    await advanceTime(4000);
    expect(screen.root).toHaveTextContent(
      /FormatDigi-Star mode 11 or 12.*Sample rate5Weights.*Rejected frames3Damaged/,
    );
  });

  test('shares the weight log as a trace', async () => {
    const { services } = await openPairedScreen({ initialUrl: '/scale/details' });
    await pressButton('Share weight log');
    expect(services.files.sharedFiles[0].content).toMatch(
      /^timeMs,event,value\n\d+,connect,\n\d+,bytes,022033303030304c4220534703690d\n/,
    );
  });
});
