// While the JavaScript thread is blocked, no timer runs and the scale's notifications wait in a queue.
import { FakeScale, FRAME_INTERVAL_MS } from '../../dev/services/fake-scale';
import { createWeightFrame, encodeText } from '../../dev/services/scale-frames';
import { advanceTime, startTestCart } from '../../tests/support/recording';

const connect = jest.spyOn(FakeScale.prototype, 'connect');

function blockThread(durationMs, getWeightLb) {
  const frames = Array.from({ length: durationMs / FRAME_INTERVAL_MS }, () => {
    jest.setSystemTime(Date.now() + FRAME_INTERVAL_MS);
    return encodeText(createWeightFrame(getWeightLb()));
  });
  const [, , listener] = connect.mock.lastCall;
  for (const frame of frames) listener.onBytes(frame);
}

async function unloadDuringBlock(cart, durationMs) {
  await cart.unloadGrain(20_000, () => blockThread(durationMs, () => cart.scale.getWeight()));
}

test.each([3000, 9000])('an unload is recorded exactly across a block of %i ms', async (durationMs) => {
  const cart = await startTestCart();
  await unloadDuringBlock(cart, durationMs);
  expect(await cart.listUnloads()).toMatchObject([{ weightLb: 20_000, isEstimated: false }]);
  expect(cart.getPrompts()).toEqual([]);
});

test.each([10_000, 60_000])('a block of %i ms turns the whole unload into one prompt', async (durationMs) => {
  const cart = await startTestCart();
  await unloadDuringBlock(cart, durationMs);
  expect(await cart.listUnloads()).toEqual([]);
  expect(cart.getPrompts()).toMatchObject([{ weightLb: 20_000 }]);
});

test('a stop that a block hides still gives a small unload its start weight', async () => {
  const cart = await startTestCart({ weightLb: 10_000 });
  await advanceTime(cart.scale.fill(20_000));
  blockThread(8000, () => 30_000);
  await cart.unloadGrain(1000);
  expect(await cart.listUnloads()).toMatchObject([{ weightLb: 1000, isEstimated: false }]);
});
