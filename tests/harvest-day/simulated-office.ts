// The desktop site, on which someone corrects loads: old ones, and new ones whose GPS fix is still pending.
import { MINUTE_MS } from '@cartload/domain/durations';
import { sortBy } from 'es-toolkit';

import type { FarmScope } from '@/db/farm-scope';
import { editTransaction, type TransactionValues } from '@/db/repositories/loads';
import { listRecords } from '@/db/repositories/records';
import { startAppRuntime } from '@/runtime/app-runtime';

import type { Random } from '../../dev/random';
import { insertTruck } from '../support/records';
import type { SimulatedBackend } from './simulated-backend';

const EDIT_INTERVAL_MS = 4 * MINUTE_MS;
const REFRESH_INTERVAL_MS = 5000;

export async function startSimulatedOffice(backend: SimulatedBackend, email: string, random: Random) {
  const services = backend.createServices({ clientType: 'desktop' });
  services.googleSignIn.presetEmail = email;
  const runtime = await startAppRuntime(services);
  await runtime.signInFlow.signInWithGoogle();
  const truck = await runtime.farmData.write(insertTruck);
  await runtime.sync.syncNow();

  /** The last value that the office gave each property, by transaction id. */
  const editsById = new Map<string, Partial<TransactionValues>>();

  async function editLoad(scope: FarmScope, target: 'newest' | 'random'): Promise<void> {
    const loads = sortBy(await listRecords(scope, 'transactions'), ['recordedAt', 'weightLb']);
    const load = target === 'newest' ? loads.at(-1) : random.pickItem(loads);
    if (!load) return;
    const changes = random.pickItem<Partial<TransactionValues>>([
      { notes: `Checked at ${new Date().toISOString()}` },
      { truckId: truck.id },
      // The oracle needs the original weight, which a recovered load keeps only in weightLb.
      ...(load.measuredWeightLb === null ? [] : [{ weightLb: load.weightLb + 100 }]),
    ]);
    await editTransaction(scope, load.id, changes);
    editsById.set(load.id, { ...editsById.get(load.id), ...changes });
  }

  return {
    runtime,
    editsById,

    async advanceTo(timeMs: number, isFixPending: boolean): Promise<void> {
      if (isFixPending && timeMs % REFRESH_INTERVAL_MS === 0) {
        void runtime.sync.syncNow().then(() => runtime.farmData.write((scope) => editLoad(scope, 'newest')));
      }
      if (timeMs % EDIT_INTERVAL_MS === 0) await runtime.farmData.write((scope) => editLoad(scope, 'random'));
    },
  };
}
