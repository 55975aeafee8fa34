import { DEFAULT_CART_SETTINGS } from '@cartload/domain/entities/cart';

import type { IndicatorFault, ScaleEvent, WeightSample } from '@/scale/scale-events';

import type { ActiveUnload, DetectedUnload, DetectorStatus } from './detection/detector-types';
import { calculateRawWeightLb } from './detection/displayed-weight';
import { createScaleEventDetector, type DetectionSettings } from './detection/scale-event-detector';

/** Supported indicators send at least one frame a second. */
export const STALE_AFTER_MS = 3000;

export const DEFAULT_DETECTION_SETTINGS: DetectionSettings = { ...DEFAULT_CART_SETTINGS, tareOffsetLb: 0 };

export interface ScaleStatus extends Pick<DetectorStatus, 'isBaselineMoving' | 'partialUnload'> {
  /** Null when the scale is disconnected, silent or reporting a fault. */
  sample: WeightSample | null;
  fault: IndicatorFault | null;
  isStable: boolean;
  /** The detector's active unload, whatever the mode, from when it first reaches thresholdLb. */
  detectedUnload: ActiveUnload | null;
  /** The detector's baseline before calibration and tare. */
  baselineRawLb: number | null;
  /** The settings that detectedUnload and the last completed unload are weighed with. */
  settings: DetectionSettings;
}

export type ScaleReader = ReturnType<typeof createScaleReader>;

/** Runs the detector and holds the scale's latest reading. */
export function createScaleReader() {
  let settings = DEFAULT_DETECTION_SETTINGS;
  const detector = createScaleEventDetector(settings);
  let lastEvent: ScaleEvent | null = null;
  let status = detector.getStatus();
  let hasReachedThreshold = false;

  return {
    /** Returns the unload that event completes. An active unload keeps the settings that it started with. */
    handleEvent(event: ScaleEvent, currentSettings: DetectionSettings): DetectedUnload | null {
      if (currentSettings !== settings && !status.activeUnload) {
        settings = currentSettings;
        detector.setSettings(settings);
      }
      if (event.type !== 'moisture') lastEvent = event;
      const completedUnload = detector.handleEvent(event);
      status = detector.getStatus();
      const { activeUnload } = status;
      hasReachedThreshold =
        activeUnload !== null && (hasReachedThreshold || activeUnload.unloadedLb >= settings.thresholdLb);
      return completedUnload;
    },

    getStatus(timeMs: number): ScaleStatus {
      const { isStable, activeUnload, baselineWeightLb, isBaselineMoving, partialUnload } = status;
      const freshEvent = lastEvent && timeMs - lastEvent.timeMs < STALE_AFTER_MS ? lastEvent : null;
      const sample = freshEvent?.type === 'weight' ? freshEvent : null;
      return {
        sample,
        fault: freshEvent?.type === 'fault' ? freshEvent.fault : null,
        isStable: isStable && sample !== null,
        detectedUnload: hasReachedThreshold ? activeUnload : null,
        baselineRawLb: baselineWeightLb === null ? null : calculateRawWeightLb(baselineWeightLb, settings),
        isBaselineMoving,
        partialUnload,
        settings,
      };
    },

    /** Ensures that no drop up to now is detected later. A stable weight has no undecided drop. */
    discardPendingDrop(): void {
      if (status.isStable && !status.activeUnload) return;
      detector.reset();
      status = detector.getStatus();
    },
  };
}
