import { randomInt } from 'node:crypto';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, type Invite } from '@cartload/domain/api/team';
import { MINUTE_MS } from '@cartload/domain/durations';
import { getNextTimestamp } from '@cartload/domain/entities/common';
import { range } from 'es-toolkit';

import type { Membership, StoredInvite } from '../store/rows';
import type { Queries, Store } from '../store/store';
import { getRequiredLicenseCount, listCurrentMemberships, loadCaller, type Caller } from './access';
import { ApiError } from './api-error';
import { getCurrentTimestamp, getTimestampInDays } from './clock';
import { loadEntitlement } from './entitlements';
import { requireNoOtherMembers, requireOwner, requireTeamAccess } from './guards';
import { hashSecret } from './secrets';

const INVITE_LIFETIME_DAYS = 7;
/** Bounds the chance that a guess matches one of a farm's codes. */
const MAX_OPEN_INVITE_COUNT = 50;
const MAX_JOIN_ATTEMPT_COUNT = 10;
const JOIN_WINDOW_MS = 15 * MINUTE_MS;
const INVALID_INVITE_MESSAGE = 'code is unknown, expired or used';

function isOpenInvite(invite: StoredInvite): boolean {
  return invite.usedByUid === null && invite.expiresAt > getCurrentTimestamp();
}

function requireUnusedLicense(memberships: Membership[], licenseCount: number): void {
  const memberCount = listCurrentMemberships(memberships).length;
  if (licenseCount < getRequiredLicenseCount(memberCount)) {
    throw new ApiError('noLicenseAvailable', `The farm has ${memberCount} members and ${licenseCount} licenses`);
  }
}

export async function createInvite(store: Store, caller: Caller): Promise<Invite> {
  const { farmId } = caller;
  requireTeamAccess(caller);
  requireOwner(caller);
  requireUnusedLicense(caller.memberships, caller.entitlement.licenseCount);
  if ((await store.invites.listRows({ farmId })).filter(isOpenInvite).length >= MAX_OPEN_INVITE_COUNT) {
    throw new ApiError('rateLimited', `The farm already has ${MAX_OPEN_INVITE_COUNT} unused codes`);
  }

  const code = range(INVITE_CODE_LENGTH)
    .map(() => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)])
    .join('');
  const createdAt = getCurrentTimestamp();
  const expiresAt = getTimestampInDays(INVITE_LIFETIME_DAYS);
  await store.invites.insertRow({ farmId, codeHash: hashSecret(code), createdAt, expiresAt, usedByUid: null });
  return { code: `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`, expiresAt };
}

/** The count is stored with the user, so the limit holds across devices and server instances. */
function countJoinAttempt(store: Store, caller: Caller): Promise<void> {
  return store.runTransaction([caller.user.ownFarmId], async (queries) => {
    const { uid, joinAttemptCount, joinWindowStartedAt } = (await loadCaller(queries, caller.session.id)).user;
    if (Date.now() - Date.parse(joinWindowStartedAt) >= JOIN_WINDOW_MS) {
      await queries.users.updateRows({ uid }, { joinAttemptCount: 1, joinWindowStartedAt: getCurrentTimestamp() });
    } else if (joinAttemptCount < MAX_JOIN_ATTEMPT_COUNT) {
      await queries.users.updateRows({ uid }, { joinAttemptCount: joinAttemptCount + 1 });
    } else {
      throw new ApiError('rateLimited', `The user has tried ${joinAttemptCount} codes since ${joinWindowStartedAt}`);
    }
  });
}

async function redeemInvite(queries: Queries, sessionId: string, farmId: string, codeHash: string): Promise<void> {
  const { uid, ownFarmId, currentFarmId } = (await loadCaller(queries, sessionId)).user;
  const invite = await queries.invites.findRow({ farmId, codeHash });
  const isRetry = invite?.usedByUid === uid && currentFarmId === farmId;
  if (isRetry) return;
  if (!invite || !isOpenInvite(invite)) throw new ApiError('invalidInvite', INVALID_INVITE_MESSAGE);

  const memberships = await queries.memberships.listRows({ farmId });
  const endedAt = memberships.find((membership) => membership.uid === uid)?.endedAt;
  // A removed member must not return with an unused code from before the removal.
  if (endedAt && invite.createdAt < endedAt) throw new ApiError('invalidInvite', INVALID_INVITE_MESSAGE);
  if (currentFarmId !== ownFarmId || farmId === ownFarmId) {
    throw new ApiError('alreadyInTeam', `The user belongs to the team of farm ${currentFarmId}`);
  }
  await requireNoOtherMembers(queries, ownFarmId);
  const { licenseCount } = await loadEntitlement(queries, farmId);
  requireUnusedLicense(memberships, licenseCount);

  const joinedAt = getNextTimestamp(listCurrentMemberships(memberships).at(-1)!.joinedAt);
  await queries.memberships.upsertRow({ farmId, uid, role: 'member', joinedAt, endedAt: null });
  await queries.users.updateRows({ uid }, { currentFarmId: farmId });
  await queries.invites.updateRows({ farmId, codeHash }, { usedByUid: uid });
}

export async function joinTeam(store: Store, caller: Caller, code: string): Promise<void> {
  await countJoinAttempt(store, caller);
  const invite = await store.invites.findRow({ codeHash: hashSecret(code) });
  if (!invite) throw new ApiError('invalidInvite', INVALID_INVITE_MESSAGE);
  await store.runTransaction([invite.farmId, caller.user.ownFarmId], (queries) =>
    redeemInvite(queries, caller.session.id, invite.farmId, invite.codeHash),
  );
}
