// Simulated devices that run the app's account runtime against a server.

import type { EntityName } from '@cartload/domain/entities/registry';
import type { FastifyInstance, InjectOptions } from 'fastify';

import { listRecords } from '@/db/repositories/records';
import { openRecordingJournal } from '@/recording/recording-journal';
import { startAccountRuntime } from '@/runtime/account-runtime';
import { openCoreRuntime } from '@/runtime/core-runtime';
import type { Fetch } from '@/services/account-services';
import type { Services } from '@/services/services';

import { createNodeServices, type NodeServices } from '../../dev/node/create-node-services';

type DeviceServices = Omit<NodeServices, 'openSqlDriver'> & Pick<Services, 'openSqlDriver'>;

/** Delivers requests to app without a socket, and keeps cookies as a browser does. */
function createInjectedTransport(app: FastifyInstance): Fetch {
  const cookies: Record<string, string> = {};
  return async (url, { method, headers, body }) => {
    const payload = body instanceof Uint8Array ? Buffer.from(body) : body;
    const response = await app.inject({ url, method, headers, payload, cookies } as InjectOptions);
    for (const { name, value } of response.cookies) cookies[name] = value;
    return { ok: response.statusCode === 200, status: response.statusCode, json: async () => response.json() };
  };
}

export function createConnectedServices(app: FastifyInstance, overrides: Partial<NodeServices> = {}): NodeServices {
  const services = { ...createNodeServices(), ...overrides };
  services.network.transport = createInjectedTransport(app);
  return services;
}

/**
 * Passes each request whose path starts with pathPrefix to interceptor, which may forward it, drop it or answer it.
 * Returns a function that removes the interceptor.
 */
export function interceptRequests(
  { network }: DeviceServices,
  pathPrefix: string,
  interceptor: (forwardRequest: () => ReturnType<Fetch>, init: RequestInit) => ReturnType<Fetch>,
): () => void {
  const { transport } = network;
  network.transport = (url, init) =>
    new URL(url).pathname.startsWith(pathPrefix) ? interceptor(() => transport(url, init), init) : transport(url, init);
  return () => {
    network.transport = transport;
  };
}

export async function dropRequest(): Promise<never> {
  throw new TypeError('Network request failed');
}

export function dropResponse(forwardRequest: () => Promise<unknown>): Promise<never> {
  return forwardRequest().then(dropRequest);
}

/** Returns an array that receives the path of every later request. */
export function recordRequestPaths({ network }: DeviceServices): string[] {
  const { transport } = network;
  const paths: string[] = [];
  network.transport = (url, init) => {
    paths.push(new URL(url).pathname);
    return transport(url, init);
  };
  return paths;
}

const stopFunctions = new Map<DeviceServices, () => Promise<void>>();

/** Starting a device on the services of a running one is an app restart. */
export async function startDevice(services: DeviceServices) {
  await stopFunctions.get(services)?.();
  const core = await openCoreRuntime(services);
  const { members, stop } = await startAccountRuntime({ ...core, recorder: await openRecordingJournal(core) });
  stopFunctions.set(services, stop);

  return {
    ...core,
    ...members,
    services,
    write: core.farmData.write,
    listRecords: <Name extends EntityName>(entityName: Name) =>
      core.farmData.read((scope) => listRecords(scope, entityName)),
    getCatalog: core.farmData.catalog.getState,
    /** Signs in and completes the first sync. */
    async signIn(email: string): Promise<void> {
      services.googleSignIn.presetEmail = email;
      if (!(await members.signInFlow.signInWithGoogle())) throw new Error(`Signing in as ${email} failed`);
      await members.sync.syncNow();
    },
  };
}
export type TestDevice = Awaited<ReturnType<typeof startDevice>>;

export async function startSignedInDevice(app: FastifyInstance, email: string, overrides?: Partial<NodeServices>) {
  const device = await startDevice(createConnectedServices(app, overrides));
  await device.signIn(email);
  return device;
}

export async function stopDevices(): Promise<void> {
  for (const stop of stopFunctions.values()) await stop();
  stopFunctions.clear();
}

/** Syncs each device in turn, and throws when a sync fails. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const { sync } of devices) {
    if (!(await sync.syncNow())) throw new Error(`The sync failed with failure ${sync.status.getState().failure}`);
  }
}
