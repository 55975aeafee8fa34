// What a session may do, derived on every request from its membership, its device and the farm's plan.
import type { DeviceStatus, Role } from '@cartload/domain/api/account';
import { getCapabilities, MIN_TEAM_LICENSE_COUNT, type Capabilities, type Entitlement } from '@cartload/domain/plans';
import { compact, sortBy } from 'es-toolkit';

import type { Membership } from '../store/rows';
import type { Queries, SessionContext } from '../store/store';
import { ApiError } from './api-error';
import { getCurrentTimestamp } from './clock';
import { findLapseTime, getEntitlementAt } from './entitlements';

type AccessState = Pick<DeviceStatus, 'access' | 'accessEndedAt'>;

interface CallerPlan extends SessionContext {
  farmId: string;
  role: Role;
  entitlement: Entitlement;
  capabilities: Capabilities;
}

export type Caller = CallerPlan & AccessState;

const FULL_ACCESS: AccessState = { access: 'full', accessEndedAt: null };

/** Returns the current members in the order in which they hold licenses. */
export function listCurrentMemberships(memberships: Membership[]): Membership[] {
  const current = memberships.filter((membership) => membership.endedAt === null);
  return sortBy(current, [({ role }) => (role === 'owner' ? 0 : 1), 'joinedAt']);
}

/** Returns the smallest plan that covers the member at memberIndex of listCurrentMemberships. */
export function getRequiredLicenseCount(memberIndex: number): number {
  return memberIndex === 0 ? 1 : Math.max(MIN_TEAM_LICENSE_COUNT, memberIndex + 1);
}

function getOwnerAccess(caller: CallerPlan, now: string): AccessState {
  const { session, farmState, capabilities } = caller;
  if (!capabilities.canEdit) return { access: 'readOnly', accessEndedAt: null };
  const isBackupDevice = farmState.backupDeviceId === null || farmState.backupDeviceId === session.deviceId;
  if (capabilities.canSyncEveryDevice || isBackupDevice) return FULL_ACCESS;

  const endTimes = compact([caller.displacedAt, findLapseTime(caller.licenseGrants, 1, now)]);
  return { access: 'otherBackupDevice', accessEndedAt: endTimes.sort().at(-1) ?? null };
}

function getMemberAccess(caller: CallerPlan, membership: Membership, now: string): AccessState {
  if (membership.endedAt !== null) return { access: 'membershipEnded', accessEndedAt: membership.endedAt };
  const requiredCount = getRequiredLicenseCount(listCurrentMemberships(caller.memberships).indexOf(membership));
  if (caller.entitlement.licenseCount >= requiredCount) return FULL_ACCESS;
  return { access: 'noLicense', accessEndedAt: findLapseTime(caller.licenseGrants, requiredCount, now) };
}

export async function loadCaller(queries: Queries, sessionId: string | null): Promise<Caller> {
  const context = sessionId === null ? null : await queries.findSessionContext(sessionId);
  const membership = context?.memberships.find(({ uid }) => uid === context.user.uid);
  if (!context || !membership)
    throw new ApiError('unauthenticated', 'The session token is missing, expired or revoked');

  const now = getCurrentTimestamp();
  const { farmId, role } = membership;
  const entitlement = getEntitlementAt(context.licenseGrants, now);
  const capabilities = getCapabilities(entitlement, context.session.clientType);
  const caller = { ...context, farmId, role, entitlement, capabilities };
  return { ...caller, ...(role === 'owner' ? getOwnerAccess(caller, now) : getMemberAccess(caller, membership, now)) };
}
