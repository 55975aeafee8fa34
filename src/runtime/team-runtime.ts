import type { AccountRuntime } from './account-runtime';
import type { CoreRuntime } from './core-runtime';
import type { RuntimePart } from './runtime-part';
import type { RecordingRuntime } from './recording-runtime';

export type TeamRuntime = object;

export async function startTeamRuntime(
  _runtime: CoreRuntime & RecordingRuntime & AccountRuntime,
): Promise<RuntimePart<TeamRuntime>> {
  return { members: {}, stop: async () => undefined };
}
