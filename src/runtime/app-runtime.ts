import type { Services } from '@/services/services';

import { startAccountRuntime, type AccountRuntime } from './account-runtime';
import { openCoreRuntime, type CoreRuntime } from './core-runtime';
import { startRecordingRuntime, type RecordingRuntime } from './recording-runtime';
import type { RuntimePart } from './runtime-part';
import { startScaleRuntime, type ScaleRuntime } from './scale-runtime';
import { startTeamRuntime, type TeamRuntime } from './team-runtime';

/** The long-lived objects of the app. They exist outside the component tree, so they also run with no screen mounted. */
export type AppRuntime = CoreRuntime &
  ScaleRuntime &
  RecordingRuntime &
  AccountRuntime &
  TeamRuntime & { stop(): Promise<void> };

export async function startAppRuntime(services: Services): Promise<AppRuntime> {
  const startedParts: RuntimePart<unknown>[] = [];

  function registerPart<Members>(part: RuntimePart<Members>): Members {
    startedParts.unshift(part);
    return part.members;
  }

  async function stopParts(): Promise<void> {
    for (const part of startedParts.splice(0)) await part.stop();
  }

  try {
    const core = await openCoreRuntime(services);
    const scale = registerPart(await startScaleRuntime(core));
    const recording = registerPart(await startRecordingRuntime({ ...core, ...scale }));
    const account = registerPart(await startAccountRuntime({ ...core, ...recording }));
    const team = registerPart(await startTeamRuntime({ ...core, ...recording, ...account }));
    return { ...core, ...account, ...scale, ...recording, ...team, stop: stopParts };
  } catch (error) {
    // A retry must not leave a second recorder running.
    await stopParts();
    throw error;
  }
}
