import type { IndicatorFault, ScaleEvent, WeightSample } from '@/scale/scale-events';

import type { DetectedUnload, DetectorStatus } from './detector-types';
import { calculateDisplayedWeightLb, calculateRawWeightLb, type WeightAdjustment } from './displayed-weight';
import { createUnloadDetector } from './unload-detector';

export interface DetectionSettings extends WeightAdjustment {
  thresholdLb: number;
}

export interface ScaleEventDetector {
  /** Returns the unload that this event completes, if any. */
  handleEvent(event: ScaleEvent): DetectedUnload | null;
  getStatus(): DetectorStatus;
  /** Keeps an active unload. Its weights, and baselineWeightLb, are converted to the new tare and calibration. */
  setSettings(settings: DetectionSettings): void;
  /** Discards all history, including an active unload. */
  reset(): void;
}

/** The indicator's zero or span can change during these faults. Any other fault is only a gap in the samples. */
const REZEROING_FAULTS: readonly IndicatorFault[] = ['notZeroed', 'menuOpen', 'calibrating'];

export function createScaleEventDetector(initialSettings: DetectionSettings): ScaleEventDetector {
  const detector = createUnloadDetector(initialSettings.thresholdLb);
  let settings = initialSettings;
  let lastBasis: WeightSample['basis'] | null = null;
  let hasFault = false;

  function addWeight({ timeMs, rawLb, isApproximate, basis }: WeightSample): DetectedUnload | null {
    if (basis !== lastBasis) detector.reset();
    lastBasis = basis;
    hasFault = false;
    return detector.addSample({ timeMs, weightLb: calculateDisplayedWeightLb(rawLb, settings), isApproximate });
  }

  return {
    handleEvent(event) {
      if (event.type === 'weight') return addWeight(event);
      if (event.type === 'connected' || event.type === 'disconnected') detector.reset();
      if (event.type === 'fault') {
        hasFault = true;
        if (REZEROING_FAULTS.includes(event.fault)) detector.reset();
      }
      return null;
    },
    getStatus: () => (hasFault ? { ...detector.getStatus(), isStable: false } : detector.getStatus()),
    setSettings(nextSettings) {
      const { calibrationFactor, tareOffsetLb } = settings;
      if (nextSettings.calibrationFactor !== calibrationFactor || nextSettings.tareOffsetLb !== tareOffsetLb) {
        detector.convertWeights((weightLb) =>
          calculateDisplayedWeightLb(calculateRawWeightLb(weightLb, settings), nextSettings),
        );
      }
      detector.setThreshold(nextSettings.thresholdLb);
      settings = nextSettings;
    },
    reset: detector.reset,
  };
}
