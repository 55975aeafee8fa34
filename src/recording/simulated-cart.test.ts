// The recorder on the noisy weights of a simulated cart.
import { createRandom } from '../../dev/random';
import { DEFAULT_CART, simulateCart } from '../../dev/simulation/cart-simulator';
import { advanceTime, startTestCart } from '../../tests/support/recording';
import { insertTruck } from '../../tests/support/records';

const LOAD_LB = 45_000;

/** Empties a cart at 900 lb/s, and returns the weight samples with the time at which the recorder got them. */
async function replayUnload(cart, unloadPhase) {
  const phases = [
    { type: 'hold', motion: 'driving', durationMs: 40_000 },
    { type: 'hold', motion: unloadPhase.motion, durationMs: 10_000 },
    { type: 'unload', weightLb: LOAD_LB, flowLbPerSecond: 900, ...unloadPhase },
    { type: 'hold', motion: unloadPhase.motion, durationMs: 10_000 },
    { type: 'hold', motion: 'driving', durationMs: 60_000 },
  ];
  const samples = [];
  const startMs = Date.now();
  cart.runtime.scale.disconnect();

  for (const event of simulateCart({ ...DEFAULT_CART, initialGrainLb: LOAD_LB }, phases, createRandom(1))) {
    if (event.type === 'trueUnload') continue;
    const timeMs = startMs + event.timeMs;
    jest.setSystemTime(timeMs);
    cart.recorder.handleEvent({ ...event, timeMs });
    if (event.type === 'weight') samples.push({ ...event, timeMs });
  }
  await advanceTime(0);
  return samples;
}

test.each([2000, 8000, 30_000, 55_000, 65_000])(
  'a moving cart whose link drops %i ms into an unload accounts for it once',
  async (delayMs) => {
    const cart = await startTestCart({ weightLb: 0 });
    await replayUnload(cart, { motion: 'creeping', outage: { delayMs, durationMs: 8000 } });

    const loads = [...(await cart.listUnloads()), ...cart.getPrompts()];
    expect(loads).toHaveLength(1);
    expect(Math.abs(loads[0].weightLb - LOAD_LB)).toBeLessThan(LOAD_LB * 0.02);
  },
);

test.each(['vibrating', 'creeping'])(
  'a %s cart gives each truck alarm once, within 1 s of its time',
  async (motion) => {
    const capacityLb = 27_000;
    const cart = await startTestCart({
      weightLb: 0,
      seed: (scope) => insertTruck(scope, { id: 'red', capacityLb }),
      preferences: { currentTruckId: 'red' },
    });
    const samples = await replayUnload(cart, { motion });
    const fullAtMs = samples.findLast(({ rawLb }) => rawLb > LOAD_LB - capacityLb).timeMs;

    const { sounds } = cart.services.alarm;
    expect(sounds.map(({ kind }) => kind)).toEqual(['nearlyFull', 'full']);
    expect(Math.abs(sounds[0].timeMs - (fullAtMs - 5000))).toBeLessThanOrEqual(1000);
    expect(Math.abs(sounds[1].timeMs - fullAtMs)).toBeLessThanOrEqual(1000);
  },
);
