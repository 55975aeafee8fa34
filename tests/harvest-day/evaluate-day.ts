import { ENTITY_NAMES } from '@cartload/domain/entities/registry';
import type { Transaction } from '@cartload/domain/entities/transaction';
import { countBy, identity } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';

import { listRecords } from '@/db/repositories/records';
import type { AppRuntime } from '@/runtime/app-runtime';

import { listServerRecords } from '../support/sync-server';
import { checkLoadNumbers, checkOfficeEdits, checkPositions, checkReplica } from './record-checks';
import type { SimulatedTablet } from './simulated-tablet';
import { checkUnloads, type LoadEntry } from './unload-oracle';

interface FinishedDay {
  app: FastifyInstance;
  email: string;
  startedAtMs: number;
  tablets: SimulatedTablet[];
  runtimes: AppRuntime[];
  editsById: Map<string, Partial<Transaction>>;
}

function listLoadEntries(cartLoads: Transaction[], { recorder }: AppRuntime, startedAtMs: number): LoadEntry[] {
  const recordEntries = cartLoads.map(({ recordedAt, weightLb, measuredWeightLb, isEstimated }): LoadEntry => {
    const timeMs = Date.parse(recordedAt) - startedAtMs;
    if (measuredWeightLb === null) return { kind: 'recovered', timeMs, weightLb };
    return { kind: isEstimated ? 'estimated' : 'exact', timeMs, weightLb: measuredWeightLb };
  });
  const { recoveryPrompts } = recorder.state.getState();
  const promptEntries = recoveryPrompts.map(({ timeMs, weightLb }): LoadEntry => ({
    kind: 'recovered',
    timeMs: timeMs - startedAtMs,
    weightLb,
  }));
  return [...recordEntries, ...promptEntries];
}

async function checkReplicas({ app, email, runtimes }: FinishedDay): Promise<string[]> {
  const discrepancies: string[] = [];
  for (const entityName of ENTITY_NAMES) {
    const serverRecords = (await listServerRecords(app, email, entityName)) as object[];
    for (const [index, { farmData }] of runtimes.entries()) {
      const deviceRecords = await farmData.read((scope) => listRecords(scope, entityName));
      discrepancies.push(...checkReplica(`Device ${index}`, deviceRecords, serverRecords));
    }
  }
  return discrepancies;
}

export async function evaluateDay(day: FinishedDay) {
  const loads = (await listServerRecords(day.app, day.email, 'transactions')) as Transaction[];
  const carts = day.tablets.map((tablet) => {
    const cartLoads = loads.filter(({ cartId }) => cartId === tablet.cartId);
    const entries = listLoadEntries(cartLoads, tablet.getRuntime(), day.startedAtMs);
    return { ...tablet, cartLoads, entries, ...checkUnloads(tablet.groundTruth, entries) };
  });
  const allEntries = carts.flatMap(({ entries }) => entries);
  const allVisibilities = carts.flatMap(({ visibilities }) => visibilities);

  return {
    unloadCounts: countBy(allVisibilities, identity),
    entryCounts: countBy(allEntries, ({ kind }) => kind),
    editedLoadCount: day.editsById.size,
    discrepancies: {
      unloads: carts.flatMap(({ cartKind, discrepancies }) => discrepancies.map((text) => `${cartKind}: ${text}`)),
      loadNumbers: carts.flatMap(({ cartLoads }) => checkLoadNumbers(cartLoads)),
      positions: carts.flatMap(({ cartLoads, location }) => checkPositions(cartLoads, location.deliveredPositions)),
      officeEdits: checkOfficeEdits(loads, day.editsById),
      replicas: await checkReplicas(day),
    },
  };
}
