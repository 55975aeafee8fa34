// Randomized carts and working cycles, one kind for each situation that makes detection difficult.
import { createRandom, type Random } from '../random';
import type { CartMotion, CartPhase, UnloadPhase } from './cart-phases';
import { DEFAULT_CART, simulateCart, type SimulatedCart, type SimulationEvent } from './cart-simulator';

export const SCENARIO_NAMES = [
  'stationary',
  'vibration',
  'rolling',
  'rough-field',
  'stale-baseline',
  'early-departure',
  'two-trucks',
  'slow-auger',
  'link-faults',
  'disconnect',
  'no-unload',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export function createCart(name: ScenarioName, capacityLb: number, random: Random): SimulatedCart {
  const isRough = name === 'rough-field' || name === 'no-unload';
  const sampleIntervalMs = random.pickItem(name === 'slow-auger' ? [500, 1000] : [100, 200, 250, 500]);
  return {
    initialGrainLb: 0,
    emptyWeightLb: capacityLb * 0.28,
    roughness: isRough ? random.getUniform(1.5, 2.5) : random.getUniform(0.6, 1.4),
    bounceFrequencyHz: random.getUniform(1.1, 2.5),
    maxSlopeDegrees: name === 'no-unload' ? 6 : 2,
    augerVibrationLb: random.getUniform(15, 60),
    filterSeconds: random.getUniform(0.1, 0.6),
    graduationLb: random.pickItem([1, 10, 20, 50]),
    sampleIntervalMs,
    jitterMs: sampleIntervalMs * 0.2,
    burstIntervalMs: name === 'link-faults' ? random.pickItem([500, 1000, 1500, 2000]) : 1,
    outlierProbability: name === 'link-faults' || name === 'no-unload' ? 0.003 : 0,
  };
}

/** The phases from one empty cart to the next. */
export function createCycle(name: ScenarioName, capacityLb: number, random: Random): CartPhase[] {
  const loadLb = capacityLb * random.getUniform(0.7, 1);
  const createHold = (motion: CartMotion, minSeconds: number, maxSeconds: number): CartPhase => ({
    type: 'hold',
    motion,
    durationMs: random.getUniform(minSeconds, maxSeconds) * 1000,
  });
  const createHalfFill = (): CartPhase => ({
    type: 'fill',
    motion: 'driving',
    weightLb: loadLb / 2,
    flowLbPerSecond: random.getUniform(170, 350),
  });
  const createUnload = (motion: CartMotion, overrides: Partial<UnloadPhase> = {}): CartPhase => ({
    type: 'unload',
    motion,
    weightLb: Infinity,
    flowLbPerSecond: name === 'slow-auger' ? random.getUniform(80, 300) : random.getUniform(350, 1000),
    ...overrides,
  });
  const createStop = (motion: CartMotion, overrides?: Partial<UnloadPhase>): CartPhase[] => [
    createHold(motion, 9, 14),
    createUnload(motion, overrides),
    createHold(motion, 8, 15),
  ];
  const createDetour = (): CartPhase[] => [createHold('driving', 60, 120), createHold('parked', 10, 22)];

  function createDelivery(): CartPhase[] {
    switch (name) {
      case 'stationary':
        return createStop('parked');
      case 'vibration':
        return createStop('vibrating');
      case 'stale-baseline':
        return [createHold('creeping', 4, 8), createUnload('parked'), createHold('parked', 8, 15)];
      case 'early-departure':
        return [createHold('parked', 9, 14), createUnload('parked')];
      case 'two-trucks':
        return [
          ...createStop('parked', {
            weightLb: random.getUniform(800, 4000),
            flowLbPerSecond: random.getUniform(180, 400),
          }),
          createHold('driving', 18, 30),
          ...createStop('parked', { pauseMs: random.getUniform(4000, 11_000) }),
        ];
      case 'disconnect':
        return createStop('parked', {
          outage: { delayMs: random.getUniform(5000, 25_000), durationMs: random.getUniform(5000, 90_000) },
        });
      case 'no-unload':
        return [...createDetour(), ...createDetour(), ...createDetour(), ...createDetour()];
      default:
        return [createHold('creeping', 6, 10), createUnload('creeping'), createHold('creeping', 3, 7)];
    }
  }

  return [
    createHalfFill(),
    createHold(name === 'stale-baseline' ? 'parked' : 'driving', 15, 40),
    createHalfFill(),
    createHold('driving', 20, 60),
    ...createDelivery(),
    name === 'early-departure' ? createHold('driving', 10, 25) : createHold('driving', 30, 50),
  ];
}

/** Two cycles of a random cart; one cycle for `no-unload`, which never empties the cart. */
export function simulateScenario(name: ScenarioName, seed: number): Generator<SimulationEvent> {
  const random = createRandom(seed * SCENARIO_NAMES.length + SCENARIO_NAMES.indexOf(name));
  const capacityLb = random.getUniform(30_000, name === 'slow-auger' ? 40_000 : 115_000);
  const phases: CartPhase[] = [
    { type: 'hold', motion: 'parked', durationMs: 7000 },
    ...createCycle(name, capacityLb, random),
    ...(name === 'no-unload' ? [] : createCycle(name === 'disconnect' ? 'stationary' : name, capacityLb, random)),
    { type: 'hold', motion: 'driving', durationMs: 30_000 },
  ];
  return simulateCart(createCart(name, capacityLb, random), phases, random);
}

const WORKDAY_CAPACITY_LB = 60_000;
const WORKDAY_SCENARIO_NAMES = SCENARIO_NAMES.filter((name) => name !== 'no-unload' && name !== 'disconnect');

/** One cart that works through random cycles for durationMs with an unbroken link. */
export function* simulateWorkday(seed: number, durationMs: number): Generator<SimulationEvent> {
  const random = createRandom(seed);
  function* generatePhases(): Generator<CartPhase> {
    for (;;) yield* createCycle(random.pickItem(WORKDAY_SCENARIO_NAMES), WORKDAY_CAPACITY_LB, random);
  }
  const cart = { ...DEFAULT_CART, sampleIntervalMs: 100, maxSlopeDegrees: 2, outlierProbability: 0.0005 };
  for (const event of simulateCart(cart, generatePhases(), random)) {
    if (event.type === 'weight' && event.timeMs >= durationMs) return;
    yield event;
  }
}
