// Finds unloads in a stream of weights: exactly between two stable weights, and by estimate when the cart is moving.
// This file prepares the samples and reports the results; transitions.ts decides. See docs/unload-detection.md.
import { describeBaseline } from './baseline-status';
import type { ActiveUnload, DetectedUnload, UnloadDetector } from './detector-types';
import { hasSuspectedDecline } from './flow-rules';
import { LEVEL_SECONDS, type Level } from './levels';
import { createSampleClock } from './sample-clock';
import { advanceStabilityWindow, isWindowStable } from './stability';
import { calculateMedianLb, fitLine, type WeightPoint } from './statistics';
import { getPointsSince, handleAverage, handleStableSample, type DetectorState, type Transition } from './transitions';
import { createWeightCurve } from './weight-curve';
import { appendSample, createWeightHistory, getLiveWeightLb, restartAverages } from './weight-history';

const INITIAL_STATE: DetectorState = { phase: 'initial', baseline: null };

export function createUnloadDetector(initialThresholdLb: number): UnloadDetector {
  const clock = createSampleClock();
  let thresholdLb = initialThresholdLb;
  let state = INITIAL_STATE;
  let history = createWeightHistory();
  let stabilityWindow: WeightPoint[] = [];
  let isStable = false;

  function describeUnload(start: Level, end: Level): DetectedUnload {
    return {
      weightLb: start.weightLb - end.weightLb,
      startedAtMs: clock.toSampleTimeMs(start.elapsedMs),
      endedAtMs: clock.toSampleTimeMs(end.elapsedMs),
      isEstimated: start.kind !== 'stable' || end.kind !== 'stable',
      weightCurve: createWeightCurve(start, end, history.averages),
    };
  }

  function describeActiveUnload(start: Level): ActiveUnload {
    return {
      startedAtMs: clock.toSampleTimeMs(start.elapsedMs),
      startWeightLb: start.weightLb,
      unloadedLb: Math.max(0, start.weightLb - getLiveWeightLb(history)),
      flowLbPerSecond: Math.max(0, fitLine(getPointsSince(history.recentSamples, start)).flowLbPerSecond),
    };
  }

  function applyTransition({ state: nextState, unload }: Transition): DetectedUnload | null {
    const detectedUnload = unload ? describeUnload(unload.start, unload.end) : null;
    // The decline that just ended must not be confirmed a second time.
    if (state.phase !== 'idle' && nextState.phase === 'idle') history.averages = history.averages.slice(-LEVEL_SECONDS);
    state = nextState;
    return detectedUnload;
  }

  return {
    addSample({ timeMs, weightLb, isApproximate }) {
      const { elapsedMs, isAfterGap } = clock.advanceTo(timeMs);
      const sample = { elapsedMs, weightLb };
      if (isAfterGap || isApproximate) stabilityWindow = [];
      if (!isApproximate) advanceStabilityWindow(stabilityWindow, sample);
      isStable = isWindowStable(stabilityWindow);

      const hasNewAverage = appendSample(history, sample);
      // Ground can cancel a slow flow for 3 s. Without a baseline, that level would discard the drop before it.
      const isLevel = isStable && (state.baseline !== null || !hasSuspectedDecline(history.averages));
      if (!isLevel) return hasNewAverage ? applyTransition(handleAverage(state, history, thresholdLb)) : null;

      // The first samples of a slow flow still count as stable, and the median ignores them.
      const stablePoint = { elapsedMs, weightLb: Math.round(calculateMedianLb(stabilityWindow)) };
      const unload = applyTransition(handleStableSample(state, stablePoint, history, thresholdLb));
      restartAverages(history, stablePoint);
      return unload;
    },
    getStatus: () => ({
      isStable,
      activeUnload: state.phase === 'unloading' ? describeActiveUnload(state.baseline) : null,
      ...describeBaseline(state, history.averages),
      partialUnload: state.phase === 'initial' && state.baseline ? describeActiveUnload(state.baseline) : null,
    }),
    setThreshold(nextThresholdLb) {
      thresholdLb = nextThresholdLb;
    },
    convertWeights(convertWeightLb) {
      function convertPoint<Point extends WeightPoint>(point: Point): Point {
        return { ...point, weightLb: convertWeightLb(point.weightLb) };
      }
      if (state.baseline) state = { ...state, baseline: convertPoint(state.baseline) };
      stabilityWindow = stabilityWindow.map(convertPoint);
      history = {
        rawSamples: history.rawSamples.map(convertPoint),
        recentSamples: history.recentSamples.map(convertPoint),
        lastMean: history.lastMean && convertPoint(history.lastMean),
        averages: history.averages.map(convertPoint),
      };
    },
    reset() {
      state = INITIAL_STATE;
      history = createWeightHistory();
      stabilityWindow = [];
      isStable = false;
    },
  };
}
