import { createDefaultCrops } from '@cartload/domain/default-crops';
import { MAX_LOAD_WEIGHT_LB, MAX_NAME_LENGTH } from '@cartload/domain/entities/common';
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

/** The second name has no position at which a line may break. */
const LONGEST_NAMES = ['Lindqvist homestead', 'LindqvistHomestead'].map((text) => text.padEnd(MAX_NAME_LENGTH, text));

/** Gives the lists and carts of farm LONGEST_NAMES, and each of its loads the maximum weight. */
export async function maximizeRecords({ client, transactions }: TestFarm): Promise<void> {
  const { farmId } = client.account;
  const { fields, trucks, destinations, carts } = createDemoSeason(farmId, { transactionCount: 0 });
  const updatedAt = new Date().toISOString();
  const renameItems = <Item>(items: Item[]) =>
    items.map((item, index) => ({ ...item, updatedAt, name: LONGEST_NAMES[index % LONGEST_NAMES.length]! }));

  await pushAllRecords(client, {
    crops: renameItems(createDefaultCrops(farmId)),
    fields: renameItems(fields),
    trucks: renameItems(trucks),
    destinations: renameItems(destinations),
    carts: renameItems(carts),
    transactions: transactions.map((transaction) => ({ ...transaction, updatedAt, weightLb: MAX_LOAD_WEIGHT_LB })),
  });
}
