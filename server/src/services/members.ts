import type { Team } from '@cartload/domain/api/team';

import type { Store } from '../store/store';
import { getRequiredLicenseCount, listCurrentMemberships, type Caller } from './access';
import { ApiError } from './api-error';
import { getCurrentTimestamp } from './clock';
import { requireOwner, requireTeamAccess } from './guards';

export async function getTeam(store: Store, caller: Caller): Promise<Team> {
  const { licenseCount } = caller.entitlement;
  const memberships = listCurrentMemberships(caller.memberships);
  const hasMembersToRemove = caller.role === 'owner' && memberships.length > 1;
  if (!hasMembersToRemove) requireTeamAccess(caller);

  const users = await store.users.listRows({ currentFarmId: caller.farmId });
  const members = memberships.flatMap(({ uid, farmId, role, joinedAt }, memberIndex) => {
    const user = users.find((candidate) => candidate.uid === uid);
    if (!user) return [];
    const hasLicense = licenseCount >= getRequiredLicenseCount(memberIndex);
    return { uid, farmId, role, joinedAt, displayName: user.displayName, email: user.email, hasLicense };
  });
  return { licenseCount, members };
}

/** Returns uid to their own farm. Repeating it changes nothing. */
function endMembership(store: Store, farmId: string, uid: string): Promise<void> {
  return store.runTransaction([farmId], async (queries) => {
    const membership = await queries.memberships.findRow({ farmId, uid });
    const user = await queries.users.findRow({ uid });
    if (!membership || !user) throw new ApiError('notFound', `The farm has no member with uid ${uid}`);
    if (membership.role === 'owner') throw new ApiError('ownerCannotLeave', `uid ${uid} owns the farm`);
    if (membership.endedAt !== null) return;

    await queries.memberships.updateRows({ farmId, uid }, { endedAt: getCurrentTimestamp() });
    await queries.users.updateRows({ uid }, { currentFarmId: user.ownFarmId });
  });
}

export async function removeMember(store: Store, caller: Caller, uid: string): Promise<void> {
  requireOwner(caller);
  await endMembership(store, caller.farmId, uid);
}

export function leaveTeam(store: Store, { user, farmId }: Caller): Promise<void> {
  // On a retry, only the session still names the team.
  const teamFarmId = user.currentFarmId === user.ownFarmId ? farmId : user.currentFarmId;
  return endMembership(store, teamFarmId, user.uid);
}
