import { canReadFarm } from '@cartload/domain/api/account';
import { MIN_TEAM_LICENSE_COUNT, type Capabilities } from '@cartload/domain/plans';

import type { Queries } from '../store/store';
import { listCurrentMemberships, type Caller } from './access';
import { ApiError } from './api-error';

export function requireFarmAccess(caller: Caller): void {
  if (!canReadFarm(caller)) throw new ApiError('accessEnded', `device.access is ${caller.access}`);
}

export function requireOwner(caller: Caller): void {
  if (caller.role !== 'owner') throw new ApiError('ownerRequired', `role must be owner, but is ${caller.role}`);
}

export function requireProTools(capabilities: Capabilities): void {
  if (!capabilities.canUseProTools) throw new ApiError('proRequired', 'entitlement.tier must be pro');
}

export function requireTeamAccess(caller: Caller): void {
  if (!caller.capabilities.canUseTeam) {
    const { licenseCount } = caller.entitlement;
    throw new ApiError(
      'teamPlanRequired',
      `licenseCount must be ${MIN_TEAM_LICENSE_COUNT} or more, not ${licenseCount}`,
    );
  }
  requireFarmAccess(caller);
}

export async function requireNoOtherMembers(queries: Queries, farmId: string): Promise<void> {
  const memberCount = listCurrentMemberships(await queries.memberships.listRows({ farmId })).length;
  if (memberCount > 1) throw new ApiError('membersRemain', `The user's own farm has ${memberCount} members`);
}
