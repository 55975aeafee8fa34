import { randomUUID } from 'node:crypto';

import { getNextTimestamp, OLDEST_TIMESTAMP } from '@cartload/domain/entities/common';

import type { LicenseGrant } from '../store/rows';
import type { Store } from '../store/store';
import type { Caller } from './access';
import { ApiError } from './api-error';
import { getCurrentTimestamp } from './clock';

/** The subscriptionId of licenses sold by a dealer or by invoice. */
const DIRECT_SUBSCRIPTION_ID = 'direct';

/** Stores grant unless its farm is gone or a later statement about it, such as a refund, is already stored. */
export function recordGrant(store: Store, grant: LicenseGrant): Promise<void> {
  const { farmId, id } = grant;
  return store.runTransaction([farmId], async (queries) => {
    if (!(await queries.farmStates.findRow({ farmId }))) return;
    const stored = await queries.licenseGrants.findRow({ farmId, id });
    if (!stored || stored.issuedAt < grant.issuedAt) await queries.licenseGrants.upsertRow(grant);
  });
}

export async function recordPurchase(store: Store, caller: Caller, grant: LicenseGrant): Promise<void> {
  if (grant.farmId !== caller.farmId)
    throw new ApiError('otherFarmReceipt', `appAccountToken must be ${caller.farmId}`);
  await recordGrant(store, grant);
}

/** Replaces the directly sold licenses of farmId. A licenseCount of 0 revokes them. */
export function setDirectLicenses(store: Store, farmId: string, licenseCount: number, endsAt: string): Promise<void> {
  return store.runTransaction([farmId], async (queries) => {
    const subscription = { farmId, subscriptionId: DIRECT_SUBSCRIPTION_ID };
    const issueTimes = (await queries.licenseGrants.listRows(subscription)).map((grant) => grant.issuedAt);
    await queries.licenseGrants.insertRow({
      ...subscription,
      id: randomUUID(),
      licenseCount,
      startsAt: getCurrentTimestamp(),
      endsAt,
      issuedAt: getNextTimestamp(issueTimes.sort().at(-1) ?? OLDEST_TIMESTAMP),
    });
  });
}
