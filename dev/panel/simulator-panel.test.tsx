import { act, fireEvent, screen } from '@testing-library/react-native';

import { pairTestScale } from '../../tests/support/scale';
import { advanceTime, chooseOption, enterText, pressButton } from '../../tests/support/screens/interactions';
import { renderApp } from '../../tests/support/screens/render-app';
import { REALISTIC_TRANSACTION_COUNT } from '../demo/demo-transactions';
import { createNodeServices } from '../node/create-node-services';
import { SimulatorPanel } from './simulator-panel';

let app;

beforeEach(async () => {
  const services = createNodeServices();
  app = await renderApp({ services, initialUrl: '/more', overlay: <SimulatorPanel standIns={services} /> });
  await act(() => pairTestScale(app.runtime));
  await pressButton('Open simulator');
});

async function commitNumber(label, text) {
  await enterText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(4000);
}

test('sets the weight', async () => {
  await commitNumber('Set weight', '12,000');
  expect(app.runtime.recorder.live.getState().weightLb).toBe(12_000);
});

test('sets the moisture', async () => {
  await commitNumber('Set moisture', '18.5');
  expect(app.runtime.recorder.live.getState().moisturePct).toBe(18.5);
});

test('Fill and then Unload records an unload', async () => {
  await pressButton('Fill');
  await advanceTime(15_000);
  await pressButton('Unload');
  await advanceTime(35_000);
  expect(await app.listRecords('transactions')).toMatchObject([{ weightLb: 30_000 }]);
});

test('drops the link', async () => {
  fireEvent(screen.getByLabelText('Scale in range'), 'valueChange', false);
  await advanceTime(10);
  expect(app.runtime.scale.state.getState().status).toBe('connecting');
});

test('turns Bluetooth off', async () => {
  await chooseOption('Off');
  expect(app.runtime.deviceAccess.state.getState().bluetoothStatus).toBe('off');
});

test('denies location', async () => {
  await chooseOption('Denied');
  expect(app.runtime.deviceAccess.state.getState().locationPermission).toBe('denied');
});

test('turns the network off', async () => {
  act(() => app.services.network.setOnline(true));
  fireEvent(screen.getByLabelText('Airplane mode'), 'valueChange', true);
  expect(app.runtime.sync.status.getState().isOnline).toBe(false);
});

test('loads the demo season', async () => {
  await pressButton('Load demo season');
  expect(await app.listRecords('transactions')).toHaveLength(REALISTIC_TRANSACTION_COUNT);
});
