import type { ScaleRuntime } from '@/runtime/scale-runtime';
import type { ScalePairing } from '@/scale/scale-events';

import { MANUAL_SCALE } from '../../dev/services/fake-scale';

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
