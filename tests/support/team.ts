// A signed-in device that runs the whole runtime against a server, on a fake clock.
import { afterEach, jest } from '@jest/globals';
import type { FastifyInstance } from 'fastify';

import { startAppRuntime, type AppRuntime } from '@/runtime/app-runtime';

import type { NodeServices } from '../../dev/node/create-node-services';
import { setLicenseCount, signInClient } from '../../dev/server/injected-client';
import { enableFakeClock } from './clock';
import { pairTestScale, SETTLE_MS } from './scale';
import { createConnectedServices, interceptRequests } from './sync';

const STEP_MS = 100;

const openRequests: Promise<unknown>[] = [];
let runningRuntime: AppRuntime | undefined;

afterEach(() => runningRuntime?.stop());

/** Waits for the server's responses after each step, so the fake clock never runs ahead of them. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    jest.advanceTimersByTime(STEP_MS);
    await waitForResponses();
  }
}

export async function waitForResponses(): Promise<void> {
  do {
    await Promise.all(openRequests.splice(0));
    await new Promise(setImmediate);
  } while (openRequests.length > 0);
}

/** Services whose requests waitForResponses knows about. */
export function createTrackedServices(app: FastifyInstance): NodeServices {
  const services = createConnectedServices(app);
  interceptRequests(services, '/', (forwardRequest) => {
    const response = forwardRequest();
    openRequests.push(response);
    return response;
  });
  return services;
}

/** A second call with the same services is an app restart. */
export async function startSignedInApp(services: NodeServices, email: string): Promise<AppRuntime> {
  await runningRuntime?.stop();
  const runtime = await startAppRuntime(services);
  runningRuntime = runtime;
  services.googleSignIn.presetEmail = email;
  if (!runtime.session.getState().account) await runtime.signInFlow.signInWithGoogle();
  await runtime.sync.syncNow();
  return runtime;
}

/** Starts a tablet whose cart is stable at 30,000 lb, and a client for the farm's owner. */
export async function startTeamCart({ app, email }: { app: FastifyInstance; email: string }, licenseCount = 3) {
  enableFakeClock();
  const owner = await signInClient(app, email, { clientType: 'desktop' });
  await setLicenseCount(owner, licenseCount);
  const services = createTrackedServices(app);
  const runtime = await startSignedInApp(services, email);
  services.scaleLink.setWeight(30_000);
  await pairTestScale(runtime);
  await runtime.sync.syncNow();
  await advanceTime(SETTLE_MS);

  const getLiveCart = async () => (await owner.callRoute('getLiveCarts')).carts[0]!;
  return { owner, services, runtime, getLiveCart };
}
