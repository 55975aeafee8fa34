import { act, screen } from '@testing-library/react-native';

import { activateFarm } from '@/db/repositories/active-farm';
import { switchActiveFarm } from '@/db/repositories/farm-moves';
import { countOtherFarmUnsyncedLoads } from '@/db/repositories/sync-outbox';

import { createNodeServices } from '../../dev/node/create-node-services';
import { DEFAULT_POSITION } from '../../dev/services/fake-location';
import { advanceTime, chooseOption, enterText, openTab, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';
import { renderConnectedCart } from '../support/screens/render-cart';

const RECOVERY_QUESTION = 'The cart is 28,000 lb lighter than before the scale disconnected. Add this unload?';

describe('auto mode', () => {
  test('a drop from 30,000 to 2,000 lb records one unload with time and GPS', async () => {
    const { settleAt, listRecords } = await renderConnectedCart();
    await settleAt(2000);

    expect(screen.getByRole('button', { name: '28,000 lb' })).toHaveTextContent(/2:40 PM/);
    expect(await listRecords('transactions')).toMatchObject([
      { kind: 'unload', weightLb: 28_000, ...DEFAULT_POSITION },
    ]);
  });

  test('filling records nothing', async () => {
    const { settleAt, listRecords } = await renderConnectedCart({ weightLb: 2000 });
    await settleAt(30_000);

    expect(screen.getByLabelText('Cart weight: 30,000 lb')).toBeOnTheScreen();
    expect(await listRecords('transactions')).toEqual([]);
  });

  test('an unload is confirmed on another screen, with a haptic', async () => {
    const { settleAt, services } = await renderConnectedCart();
    await openTab('More');
    await settleAt(2000);

    expect(screen.getByText('Unload recorded: 28,000 lb')).toBeOnTheScreen();
    expect(services.haptics.playedPatterns.at(-1)).toBe('success');
  });

  test('Undo removes the unload', async () => {
    const { settleAt, listRecords } = await renderConnectedCart();
    await settleAt(2000);
    await pressButton('Undo');

    expect(await listRecords('transactions')).toEqual([]);
  });
});

describe('Tare', () => {
  test('makes a stable 1,200 lb read 0', async () => {
    await renderConnectedCart({ weightLb: 1200 });
    await pressButton('Tare');
    expect(screen.getByLabelText('Cart weight: 0 lb')).toBeOnTheScreen();
  });

  test('is disabled while the weight moves', async () => {
    const { scale } = await renderConnectedCart();
    await advanceTime(scale.fill(2000));
    expect(screen.getByRole('button', { name: 'Tare' })).toBeDisabled();
  });
});

describe('manual mode', () => {
  async function pressRecordAt(weightLb) {
    const app = await renderConnectedCart({ weightLb });
    await pressButton('Unload recording: Auto');
    await chooseOption(/Manual/);
    await pressButton('Record Unload');
    return app;
  }

  test('Record at 25,000 and at 5,000 lb saves 20,000 lb and nothing automatically', async () => {
    const { settleAt, listRecords } = await pressRecordAt(25_000);
    await settleAt(5000);
    expect(await listRecords('transactions')).toEqual([]);

    await pressButton('Record End');
    await advanceTime(30_000);
    expect(await listRecords('transactions')).toMatchObject([{ kind: 'unload', weightLb: 20_000 }]);
  });

  test('an end without a drop is refused with the reason', async () => {
    await pressRecordAt(25_000);
    await pressButton('Record End');
    expect(screen.getByText(/The cart isn’t lighter than at the start/)).toBeOnTheScreen();
  });

  test('Cancel asks before it discards an unload', async () => {
    const { settleAt, listRecords } = await pressRecordAt(25_000);
    await settleAt(5000);
    await pressButton('Cancel');
    await pressButton('Cancel unload');

    expect(screen.getByRole('button', { name: 'Record Unload' })).toBeOnTheScreen();
    expect(await listRecords('transactions')).toEqual([]);
  });
});

describe('without GPS', () => {
  test('a denied permission saves empty coordinates and shows a banner', async () => {
    const services = createNodeServices();
    services.location.setPermission('denied');
    const { settleAt, listRecords } = await renderConnectedCart({ services });
    await settleAt(2000);

    expect(await listRecords('transactions')).toMatchObject([{ weightLb: 28_000, lat: null, lon: null }]);
    expect(screen.getByText('Unloads are saved without GPS')).toBeOnTheScreen();
  });

  test('a receiver without a fix is explained after 10 s', async () => {
    const { settleAt, services } = await renderConnectedCart();
    services.location.setPosition(null);
    await settleAt(2000);
    await advanceTime(10_000);

    expect(screen.getByText('The last unload has no GPS position')).toBeOnTheScreen();
  });

  test('a device that then cannot record in the background says to keep Cartload open', async () => {
    const services = createNodeServices();
    services.location.setPermission('denied');
    services.backgroundExecution.isRequiredForBluetooth = true;
    await renderConnectedCart({ services });

    expect(screen.getByText('Keep Cartload open')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  test('is announced on another screen', async () => {
    const { settleAt, services } = await renderConnectedCart();
    await openTab('More');
    services.sqlDriver.isDiskFull = true;
    await settleAt(2000);

    expect(screen.getByText(/An unload isn’t saved yet/)).toBeOnTheScreen();
  });

  test('shows a banner until the retry succeeds', async () => {
    const { settleAt, services } = await renderConnectedCart();
    services.sqlDriver.isDiskFull = true;
    await settleAt(2000);
    expect(screen.getByText('1 unload not saved yet')).toBeOnTheScreen();

    services.sqlDriver.isDiskFull = false;
    await advanceTime(3000);
    expect(screen.queryByText('1 unload not saved yet')).toBeNull();
  });
});

describe('a link that drops during an unload', () => {
  async function interruptUnload(options) {
    const app = await renderConnectedCart(options);
    await advanceTime(app.scale.unload(28_000) / 2);
    await act(async () => app.scale.dropLink());
    await advanceTime(20_000);
    return app;
  }

  async function showRecoveryPrompt(options) {
    const app = await interruptUnload(options);
    app.scale.restoreLink();
    await advanceTime(10_000);
    return app;
  }

  test('discards the partial unload and shows "Scale disconnected"', async () => {
    const { listRecords } = await interruptUnload();
    expect(screen.getByText('Scale disconnected')).toBeOnTheScreen();
    expect(await listRecords('transactions')).toEqual([]);
  });

  test('still asks about the missing weight after a restart', async () => {
    const { services } = await showRecoveryPrompt();
    await renderApp({ services });

    expect(screen.getByText(RECOVERY_QUESTION)).toBeOnTheScreen();
  });

  test('adds the edited weight as an estimate, and explains the sign', async () => {
    await showRecoveryPrompt();
    await enterText('Unload weight', '27,500');
    await pressButton('Add unload');

    expect(await screen.findByText('≈ 27,500 lb')).toBeOnTheScreen();
    expect(screen.getByText(/≈ marks an estimate/)).toBeOnTheScreen();
  });

  test('names the farm that gets the load after a change of farm', async () => {
    const { runtime, write } = await showRecoveryPrompt({ seed: (scope) => activateFarm(scope, 'own-farm') });
    await write((scope) => switchActiveFarm(scope, runtime.deviceId, 'team-farm', null));

    expect(screen.getByText(/The load would be added to My farm/)).toBeOnTheScreen();
  });

  test('Undo removes an unload that was added to the previous farm', async () => {
    const { runtime, write } = await showRecoveryPrompt();
    await pressButton('Add unload');
    await write((scope) => switchActiveFarm(scope, runtime.deviceId, 'team-farm', null));
    await pressButton('Undo');

    expect(await runtime.farmData.read(countOtherFarmUnsyncedLoads)).toBe(0);
  });

  test('refuses a weight of 0 and keeps the question', async () => {
    await showRecoveryPrompt();
    await enterText('Unload weight', '0');
    await pressButton('Add unload');

    expect(screen.getByText('Enter a weight greater than 0.')).toBeOnTheScreen();
    expect(screen.getByText(RECOVERY_QUESTION)).toBeOnTheScreen();
  });

  test('saves nothing when the operator declines', async () => {
    const { listRecords } = await showRecoveryPrompt();
    await pressButton('Don’t add');
    await pressButton('Leave it out');

    expect(screen.queryByText(RECOVERY_QUESTION)).toBeNull();
    expect(await listRecords('transactions')).toEqual([]);
  });
});
