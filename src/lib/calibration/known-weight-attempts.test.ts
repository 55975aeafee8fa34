import { deleteLoads } from '@/db/repositories/transaction-bulk-edits';

import { startTestCart } from '../../../tests/support/recording';
import {
  confirmGrainLoad,
  endCurrentAttempt,
  findCurrentAttempt,
  findUnconfirmedLoad,
  saveAttemptReadings,
} from './known-weight-attempts';
import { captureReading, MAX_READING_INTERVAL_MS } from './readings';

let cart;
let before;

beforeEach(async () => {
  cart = await startTestCart({ weightLb: 50_000 });
  await cart.settleAt(30_000);
  before = captureReading(cart.recorder);
  await saveReadings(null);
});

const saveReadings = (after) => cart.write((scope) => saveAttemptReadings(scope, cart.getCartId(), { before, after }));
const endAttempt = () => cart.write((scope) => endCurrentAttempt(scope, cart.recorder.state.getState().lastSample));
const findLoad = () => cart.runtime.farmData.read(findUnconfirmedLoad);

async function completeAttemptAt(weightLb) {
  await cart.settleAt(weightLb);
  await saveReadings(captureReading(cart.recorder));
  await endAttempt();
}

test('keeps the readings through a restart', async () => {
  await cart.restartApp();
  expect(await cart.write((scope) => findCurrentAttempt(scope, cart.getCartId()))).toMatchObject({ before });
});

describe('asks about', () => {
  test('weight removed between the readings', async () => {
    await completeAttemptAt(25_000);
    expect(await findLoad()).toMatchObject({ weightLb: 5000, deleted: false });
  });

  test('weight removed when the second reading is never taken', async () => {
    await cart.settleAt(25_000);
    expect(await findLoad()).toMatchObject({ weightLb: 5000 });
  });

  test('added weight that comes off under the new factor', async () => {
    await completeAttemptAt(35_000);
    await cart.updateSettings({ calibrationFactor: 1.5 });
    await cart.unloadGrain(5000);
    expect(await findLoad()).toMatchObject({ weightLb: 7500 });
  });

  test('added weight that comes off after the operator starts over', async () => {
    await cart.settleAt(35_000);
    await endAttempt();
    await cart.unloadGrain(5000);
    expect(await findLoad()).toMatchObject({ weightLb: 5000 });
  });

  test('the second of two weights after the first is deleted', async () => {
    await completeAttemptAt(35_000);
    await cart.unloadGrain(2000);
    await cart.unloadGrain(3000);
    const { id } = await findLoad();
    await cart.write((scope) => deleteLoads(scope, [id]));
    expect(await findLoad()).toMatchObject({ weightLb: 3000 });
  });
});

describe('does not ask about', () => {
  test('a load before the first reading', async () => {
    expect(await findLoad()).toBeNull();
  });

  test('a load that was confirmed as grain', async () => {
    await completeAttemptAt(25_000);
    const { id } = await findLoad();
    await cart.write((scope) => confirmGrainLoad(scope, id));
    expect(await findLoad()).toBeNull();
  });

  test('a load after the added weight has come off', async () => {
    await completeAttemptAt(35_000);
    await cart.unloadGrain(5000);
    const { id } = await findLoad();
    await cart.write((scope) => deleteLoads(scope, [id]));
    await cart.unloadGrain(4000);
    expect(await findLoad()).toBeNull();
  });

  test('a load that is heavier than the added weight', async () => {
    await completeAttemptAt(35_000);
    await cart.unloadGrain(35_000);
    expect(await findLoad()).toBeNull();
  });

  test('a load after the first reading has expired', async () => {
    jest.setSystemTime(Date.now() + MAX_READING_INTERVAL_MS);
    await cart.reconnectAt(30_000);
    await cart.unloadGrain(5000);
    expect(await cart.listUnloads()).toHaveLength(2);
    expect(await findLoad()).toBeNull();
  });
});
