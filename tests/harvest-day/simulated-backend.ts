// The real server on PostgreSQL, behind an unreliable network. Requests are delivered one at a time while the clock
// stands still, so a seed always gives the same order of events.
import type { FastifyInstance, InjectOptions } from 'fastify';

import type { NodeServices } from '../../dev/node/create-node-services';
import type { Random } from '../../dev/random';
import { startServerInstance, type TestServer } from '../support/server';
import { createConnectedServices, dropRequest, dropResponse, interceptRequests } from '../support/sync';

/** Applies to the request and again to its response. */
const LOSS_PROBABILITY = 0.03;
/** Below the pool's idle timeout, so that most requests need no new database connection. */
const HEALTH_CHECK_INTERVAL_MS = 9000;

export type SimulatedBackend = Awaited<ReturnType<typeof startSimulatedBackend>>;

export async function startSimulatedBackend(databaseUrl: string, random: Random) {
  let server: TestServer | null = await startServerInstance(databaseUrl);
  let isUnreliable = false;
  const pendingDeliveries: (() => unknown)[] = [];
  /** Follows the server across restarts. */
  const app = { inject: (options: InjectOptions) => server!.app.inject(options) } as FastifyInstance;

  function deliverRequest<Result>(forwardRequest: () => Promise<Result>): Promise<Result> {
    if (!server || random.getUniform(0, 1) < LOSS_PROBABILITY) return dropRequest();
    return random.getUniform(0, 1) < LOSS_PROBABILITY ? dropResponse(forwardRequest) : forwardRequest();
  }

  /** A request that the device aborts still reaches the server. */
  function enqueueRequest<Result>(forwardRequest: () => Promise<Result>, { signal }: RequestInit): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (signal?.aborted) return reject(signal.reason);
      signal?.addEventListener('abort', reject);
      pendingDeliveries.push(async () => {
        const response = deliverRequest(forwardRequest);
        await Promise.allSettled([response]);
        pendingDeliveries.push(() => resolve(response));
      });
    });
  }

  async function setServerRunning(shouldRun: boolean): Promise<void> {
    if (shouldRun) {
      server ??= await startServerInstance(databaseUrl);
    } else {
      await server?.close();
      server = null;
    }
  }

  return {
    app,
    close: () => setServerRunning(false),

    createServices(overrides: Partial<NodeServices>): NodeServices {
      const services = createConnectedServices(app, overrides);
      interceptRequests(services, '/', (forwardRequest, init) =>
        isUnreliable ? enqueueRequest(forwardRequest, init) : forwardRequest(),
      );
      return services;
    },

    /** From the first call on, a request and its response each take one call to arrive, and may be lost. */
    async advanceTo(timeMs: number, isServerRunning: boolean): Promise<void> {
      isUnreliable = true;
      await setServerRunning(isServerRunning);
      if (timeMs % HEALTH_CHECK_INTERVAL_MS === 0) await server?.store.checkConnection();
      for (const deliver of pendingDeliveries.splice(0)) await deliver();
    },

    async endFaults(): Promise<void> {
      await setServerRunning(true);
      isUnreliable = false;
      while (pendingDeliveries.length > 0) await pendingDeliveries.shift()!();
    },
  };
}
