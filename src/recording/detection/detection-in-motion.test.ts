import { range } from 'es-toolkit';

import { createRandom } from '../../../dev/random';
import type { CartMotion, CartPhase, UnloadPhase } from '../../../dev/simulation/cart-phases';
import {
  DEFAULT_CART,
  simulateCart,
  type SimulatedCart,
  type SimulationEvent,
} from '../../../dev/simulation/cart-simulator';
import { createDefaultDetector, runDetection, scoreRuns } from '../../../dev/simulation/detection-score';
import { SCENARIO_NAMES, simulateScenario } from '../../../dev/simulation/scenarios';

function createHold(motion: CartMotion, seconds: number): CartPhase {
  return { type: 'hold', motion, durationMs: seconds * 1000 };
}

function createFill(weightLb: number): CartPhase {
  return { type: 'fill', motion: 'driving', weightLb, flowLbPerSecond: 250 };
}

function createUnload(motion: CartMotion, overrides: Partial<UnloadPhase> = {}): CartPhase {
  return { type: 'unload', motion, weightLb: 30_000, flowLbPerSecond: 900, ...overrides };
}

function simulatePhases(phases: CartPhase[], cart: Partial<SimulatedCart> = {}) {
  return [
    ...simulateCart({ ...DEFAULT_CART, initialGrainLb: 40_000, graduationLb: 5, ...cart }, phases, createRandom(7)),
  ];
}

function collectStatuses(events: SimulationEvent[]) {
  const detector = createDefaultDetector();
  return events.flatMap((event) => {
    if (event.type === 'trueUnload') return [];
    detector.handleEvent(event);
    return { timeMs: event.timeMs, ...detector.getStatus() };
  });
}

function expectOneRecord(events: SimulationEvent[], expectedLb: number, toleranceLb = 400) {
  const { records } = runDetection(events);
  expect(records).toHaveLength(1);
  expect(Math.abs(records[0]!.weightLb - expectedLb)).toBeLessThan(toleranceLb);
  return records[0]!;
}

const ARRIVAL = [createHold('driving', 32), createHold('creeping', 8)];
const DEPARTURE = [createHold('creeping', 5), createHold('driving', 60)];

describe('records', () => {
  test('an unload without a stop as estimated', () => {
    const events = simulatePhases([...ARRIVAL, createUnload('creeping'), ...DEPARTURE]);
    expect(expectOneRecord(events, 30_000).isEstimated).toBe(true);
  });

  test('the end of the flow rather than the time of detection', () => {
    const { records, trueUnloads } = runDetection(simulatePhases([...ARRIVAL, createUnload('creeping'), ...DEPARTURE]));
    expect(Math.abs(records[0]!.endedAtMs - trueUnloads[0]!.endedAtMs)).toBeLessThan(4000);
  });

  test('the grain added since the last stable weight', () => {
    const phases = [
      createHold('parked', 8),
      createFill(20_000),
      ...ARRIVAL,
      createUnload('parked'),
      createHold('parked', 8),
    ];
    expectOneRecord(simulatePhases(phases), 30_000);
  });

  test('an exact weight when the cart drove from its stable weight to the truck', () => {
    const phases = [createHold('parked', 8), ...ARRIVAL, createUnload('creeping'), createHold('parked', 8)];
    expect(expectOneRecord(simulatePhases(phases), 30_000, 30).isEstimated).toBe(false);
  });

  test('one unload across a pause between hoppers', () => {
    expectOneRecord(simulatePhases([...ARRIVAL, createUnload('creeping', { pauseMs: 11_000 }), ...DEPARTURE]), 30_000);
  });

  test('one unload when the gate is nearly closed before the end', () => {
    const slowUnload = createUnload('parked', { weightLb: 2000, flowLbPerSecond: 60 });
    expectOneRecord(simulatePhases([...ARRIVAL, createUnload('parked'), slowUnload, ...DEPARTURE]), 32_000);
  });

  test('a small unload while the auger prevents a stable weight', () => {
    const smallUnload = createUnload('vibrating', { weightLb: 900, flowLbPerSecond: 250 });
    const phases = [...ARRIVAL, createHold('vibrating', 10), smallUnload, createHold('vibrating', 10), ...DEPARTURE];
    expectOneRecord(simulatePhases(phases), 900, 50);
  });

  test('an unload directly between two fills', () => {
    const phases = [createHold('parked', 8), createFill(15_000), createUnload('creeping'), createFill(15_000)];
    expectOneRecord(simulatePhases(phases), 30_000, 1500);
  });

  test('an unload with bursts and outliers', () => {
    const cart = { burstIntervalMs: 2000, outlierProbability: 0.02 };
    expectOneRecord(simulatePhases([...ARRIVAL, createUnload('creeping'), ...DEPARTURE], cart), 30_000);
  });
});

describe('records nothing for', () => {
  test('a heavy cart that stops on different slopes', () => {
    const phases = range(20).flatMap(() => [createHold('parked', 10), createHold('driving', 40)]);
    const cart = { initialGrainLb: 110_000, emptyWeightLb: 30_000, maxSlopeDegrees: 6.5 };
    expect(runDetection(simulatePhases(phases, cart)).records).toEqual([]);
  });

  test.each([0, 80_000])('two seconds of corrupt samples at %d lb', (rawLb) => {
    const events = simulatePhases([createHold('parked', 29), createHold('driving', 90)]).map((event) =>
      event.type === 'weight' && event.timeMs >= 30_000 && event.timeMs < 32_000 ? { ...event, rawLb } : event,
    );
    expect(runDetection(events).records).toEqual([]);
  });

  test('the remainder of a slow unload after the link returns', () => {
    const unload = createUnload('creeping', { flowLbPerSecond: 90, outage: { delayMs: 40_000, durationMs: 5000 } });
    expect(runDetection(simulatePhases([...ARRIVAL, unload, ...DEPARTURE])).records).toEqual([]);
  });
});

test('starts the next record from the first baseline after a reset', () => {
  const events = simulatePhases([createHold('driving', 20), createUnload('creeping'), ...DEPARTURE]);
  const firstStatus = collectStatuses(events).find(({ baselineWeightLb }) => baselineWeightLb !== null)!;
  expect(runDetection(events).records[0]!.weightCurve.weightsLb[0]).toBe(firstStatus.baselineWeightLb);
});

describe('activeUnload', () => {
  const START_MS = 20_000;
  const collectUnloadStatuses = (motion: CartMotion) =>
    collectStatuses(simulatePhases([createHold(motion, START_MS / 1000), createUnload(motion), ...DEPARTURE]));

  test.each([
    ['parked', 5000],
    ['creeping', 12_000],
  ] as const)('of a %s cart starts within %d ms', (motion, maxDelayMs) => {
    const firstStatus = collectUnloadStatuses(motion).find(({ activeUnload }) => activeUnload)!;
    expect(firstStatus.timeMs - START_MS).toBeLessThan(maxDelayMs);
  });

  test('reports a constant flow within 10%', () => {
    const statuses = collectUnloadStatuses('parked').filter(({ timeMs }) => timeMs > 30_000 && timeMs < 50_000);
    const errors = statuses.map(({ activeUnload }) => Math.abs(activeUnload!.flowLbPerSecond - 900));
    expect(Math.max(...errors)).toBeLessThan(90);
  });

  test('keeps baselineWeightLb at its start weight', () => {
    const status = collectUnloadStatuses('creeping').find(({ timeMs }) => timeMs === 45_000)!;
    expect(status.baselineWeightLb).toBe(status.activeUnload!.startWeightLb);
  });

  test('stays null during ten minutes on rough ground', () => {
    const statuses = collectStatuses(simulatePhases([createHold('driving', 600)], { roughness: 2.5 }));
    expect(statuses.filter(({ activeUnload }) => activeUnload)).toEqual([]);
  });
});

test.each(SCENARIO_NAMES)('finds exactly the true unloads of the %s scenario', (name) => {
  const score = scoreRuns(range(2).map((seed) => runDetection(simulateScenario(name, seed))));
  expect(score).toMatchObject({ missedCount: 0, falseCount: 0, splitCount: 0 });
  expect(score.medianErrorPct).toBeLessThan(1);
});
