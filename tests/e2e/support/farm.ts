import type { FastifyInstance } from 'fastify';

import { createDemoSeason } from '../../../dev/demo/demo-season';
import { pushAllRecords, setLicenseCount, signInClient } from '../../../dev/server/injected-client';
import { createTestEmail } from '../../support/test-email';

export interface FarmOptions {
  /** 0 is the free plan. */
  licenseCount: number;
  /** The size of the demo season. 0 leaves the farm without records. */
  transactionCount: number;
}

/** Creates a new user's farm on the server. client is that user's backup phone. */
export async function createFarm(app: FastifyInstance, { licenseCount, transactionCount }: FarmOptions) {
  const email = createTestEmail();
  const client = await signInClient(app, email);
  if (licenseCount > 0) await setLicenseCount(client, licenseCount);
  const season = transactionCount > 0 ? createDemoSeason(client.account.farmId, { transactionCount }) : null;
  if (season) await pushAllRecords(client, season);
  return { email, client, transactions: season?.transactions ?? [] };
}

export type TestFarm = Awaited<ReturnType<typeof createFarm>>;
