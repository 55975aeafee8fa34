import type { CoreRuntime } from './core-runtime';
import type { RuntimePart } from './runtime-part';

export type ScaleRuntime = object;

export async function startScaleRuntime(_runtime: CoreRuntime): Promise<RuntimePart<ScaleRuntime>> {
  return { members: {}, stop: async () => undefined };
}
