// The whole app runtime in a tractor's cab, with an operator who accepts recovery prompts after a while.
import { MINUTE_MS } from '@cartload/domain/durations';

import { startAppRuntime, type AppRuntime } from '@/runtime/app-runtime';

import type { Random } from '../../dev/random';
import { pairTestScale } from '../support/scale';
import { createCartWorkday, type CartKind } from './cart-workday';
import { isFaultActive, scheduleTabletFaults } from './fault-schedule';
import type { SimulatedBackend } from './simulated-backend';
import { SimulatedLocation } from './simulated-location';
import { SimulatedScale } from './simulated-scale';

const BACKGROUND_TICK_INTERVAL_MS = 5000;
const PROMPT_ANSWER_INTERVAL_MS = 10 * MINUTE_MS;

export type SimulatedTablet = Awaited<ReturnType<typeof startSimulatedTablet>>;

interface TabletOptions {
  backend: SimulatedBackend;
  email: string;
  cartKind: CartKind;
  faultDurationMs: number;
  random: Random;
}

export async function startSimulatedTablet({ backend, email, cartKind, faultDurationMs, random }: TabletOptions) {
  const faults = scheduleTabletFaults(faultDurationMs, random);
  const workday = createCartWorkday(cartKind, faultDurationMs, random);
  const scale = new SimulatedScale(workday);
  const location = new SimulatedLocation(random);
  const services = backend.createServices({ scaleLink: scale, location });
  const { network, sqlDriver } = services;

  let runtime: AppRuntime = await startAppRuntime(services);
  let isRunning = true;
  services.googleSignIn.presetEmail = email;
  await runtime.signInFlow.signInWithGoogle();
  await pairTestScale(runtime);
  await runtime.sync.syncNow();

  async function updateProcess(isKilled: boolean): Promise<void> {
    if (isRunning && isKilled) {
      await runtime.stop();
      location.cancelRequests();
      isRunning = false;
    } else if (!isRunning && !isKilled && !sqlDriver.isDiskFull) {
      // The app cannot start while its database rejects writes.
      runtime = await startAppRuntime(services);
      isRunning = true;
    }
  }

  function acceptPrompts({ recorder }: AppRuntime): void {
    for (const { id, weightLb } of recorder.state.getState().recoveryPrompts) {
      recorder.acceptRecoveryPrompt(id, weightLb);
    }
  }

  return {
    cartKind,
    cartId: runtime.recorder.setup.getState().binding.cart!.id,
    faults,
    durationMs: workday.durationMs,
    groundTruth: scale.groundTruth,
    location,
    getRuntime: () => runtime,

    async advanceTo(timeMs: number): Promise<void> {
      sqlDriver.isDiskFull = isFaultActive(faults, 'writeFailure', timeMs);
      const isOnline = !isFaultActive(faults, 'offline', timeMs);
      if (isOnline !== network.state.getState().isOnline) network.setOnline(isOnline);
      await updateProcess(isFaultActive(faults, 'appKill', timeMs));

      scale.advanceTo(timeMs, !isFaultActive(faults, 'bluetoothDrop', timeMs));
      location.deliverDueFixes();
      if (timeMs % BACKGROUND_TICK_INTERVAL_MS === 0) services.backgroundExecution.emitTick();
      if (timeMs % PROMPT_ANSWER_INTERVAL_MS === 0 && isRunning) acceptPrompts(runtime);
    },
  };
}
