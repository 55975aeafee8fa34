// A farm's plan is a function of its license grants and the time. No job has to run when a plan lapses, and the order
// in which grants arrive does not matter.
import { shiftTimestamp } from '@cartload/domain/entities/common';
import { FREE_ENTITLEMENT, type Entitlement } from '@cartload/domain/plans';
import { groupBy, sortBy, sumBy } from 'es-toolkit';

import type { LicenseGrant } from '../store/rows';
import type { Queries } from '../store/store';
import { getCurrentTimestamp } from './clock';

/** Returns the plan at timestamp. The licenses of separate subscriptions add up. */
export function getEntitlementAt(grants: LicenseGrant[], timestamp: string): Entitlement {
  const subscriptions = groupBy(sortBy(grants, ['startsAt', 'issuedAt']), (grant) => grant.subscriptionId);
  const activeGrants = Object.values(subscriptions)
    // The first grant applies before its startsAt too, because the seller's clock may be ahead.
    .map((history) => history.findLast((grant) => grant.startsAt <= timestamp) ?? history[0]!)
    .filter((grant) => grant.licenseCount > 0 && grant.endsAt > timestamp);

  const [earliestEndingGrant] = sortBy(activeGrants, ['endsAt']);
  if (!earliestEndingGrant) return FREE_ENTITLEMENT;
  return {
    tier: 'pro',
    licenseCount: sumBy(activeGrants, (grant) => grant.licenseCount),
    expiresAt: earliestEndingGrant.endsAt,
  };
}

/** For a farm with fewer than licenseCount licenses at timestamp, returns when it last had that many, or null. */
export function findLapseTime(grants: LicenseGrant[], licenseCount: number, timestamp: string): string | null {
  const changeTimes = grants
    .flatMap((grant) => [grant.startsAt, grant.endsAt])
    .filter((changeTime) => changeTime <= timestamp)
    .sort();
  const lapseTime = changeTimes.findLast((changeTime) => {
    const timeBeforeChange = shiftTimestamp(changeTime, -1);
    return getEntitlementAt(grants, timeBeforeChange).licenseCount >= licenseCount;
  });
  return lapseTime ?? null;
}

export async function loadEntitlement(queries: Queries, farmId: string): Promise<Entitlement> {
  return getEntitlementAt(await queries.licenseGrants.listRows({ farmId }), getCurrentTimestamp());
}
