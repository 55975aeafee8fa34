import type { CoreRuntime } from './core-runtime';
import type { RuntimePart } from './runtime-part';
import type { ScaleRuntime } from './scale-runtime';

export type RecordingRuntime = object;

export async function startRecordingRuntime(
  _runtime: CoreRuntime & ScaleRuntime,
): Promise<RuntimePart<RecordingRuntime>> {
  return { members: {}, stop: async () => undefined };
}
