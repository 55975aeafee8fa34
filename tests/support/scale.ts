import { openCoreRuntime } from '@/runtime/core-runtime';
import { startScaleRuntime, type ScaleRuntime } from '@/runtime/scale-runtime';
import type { ScaleEvent, ScalePairing } from '@/scale/scale-events';

import { createNodeServices } from '../../dev/node/create-node-services';
import { MANUAL_SCALE } from '../../dev/services/fake-scale';

/** Long enough for a constant weight to become stable. */
export const SETTLE_MS = 4000;

/**
 * Pairs FakeScale's manually driven scale, and creates the device's cart unless the role is `watch`. It resolves after
 * the first frame, so set the starting weight before the call. In a screen test, wrap it in `act`.
 */
export async function pairTestScale(runtime: ScaleRuntime, overrides: Partial<ScalePairing> = {}): Promise<void> {
  await runtime.scale.pair({
    scaleDeviceId: MANUAL_SCALE.id,
    scaleName: MANUAL_SCALE.name,
    role: 'record',
    indicatorUnit: 'lb',
    ...overrides,
  });
}

/** Starts only the core and scale runtimes, and collects the scale's events. */
export async function startScaleDevice(services = createNodeServices()) {
  const core = await openCoreRuntime(services);
  const { members, stop } = await startScaleRuntime(core);
  const events: ScaleEvent[] = [];
  members.scale.subscribe((event) => events.push(event));
  return { ...core, ...members, services, events, stop };
}
