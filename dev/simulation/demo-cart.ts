import { createRandom, type Random } from '../random';
import type { CartPhase } from './cart-phases';
import { DEFAULT_CART, simulateCart } from './cart-simulator';

/** The cart starts loaded and works faster than a real one, so that a newcomer soon sees an unload. */
const DEMO_CART = { ...DEFAULT_CART, initialGrainLb: 25_200, roughness: 0.4, graduationLb: 5 };
const FIRST_LOAD_LB = 24_000;

function* generateDemoPhases(random: Random): Generator<CartPhase> {
  let weightLb = FIRST_LOAD_LB;
  for (;;) {
    yield { type: 'hold', motion: 'parked', durationMs: 5000 };
    yield { type: 'unload', motion: 'parked', weightLb, flowLbPerSecond: 1200 };
    yield { type: 'hold', motion: 'parked', durationMs: 10_000 };
    weightLb = random.getUniform(22_000, 30_000);
    yield { type: 'fill', motion: 'driving', weightLb, flowLbPerSecond: 800 };
    yield { type: 'hold', motion: 'driving', durationMs: 6000 };
    yield { type: 'hold', motion: 'parked', durationMs: 4000 };
  }
}

/** An endless fill-and-unload cycle, with one sample every 200 ms from timeMs 0. */
export function* createDemoCartSamples(seed: number): Generator<{ timeMs: number; weightLb: number }> {
  const random = createRandom(seed);
  for (const event of simulateCart(DEMO_CART, generateDemoPhases(random), random)) {
    if (event.type === 'weight') yield { timeMs: event.timeMs, weightLb: event.rawLb };
  }
}
