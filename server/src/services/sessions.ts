import { randomUUID } from 'node:crypto';

import type { Session } from '../store/rows';
import type { Store } from '../store/store';
import { loadCaller } from './access';
import { ApiError } from './api-error';
import { getCurrentTimestamp, getTimestampInDays } from './clock';
import { trackBackupDevice } from './devices';
import { createSecret, hashSecret } from './secrets';

/** A cart's tablet can be switched off from one harvest to the next. */
export const REFRESH_TOKEN_LIFETIME_DAYS = 730;

type Device = Pick<Session, 'deviceId' | 'deviceName' | 'clientType'>;

/** Starts a session in the user's current farm, and ends the user's earlier session on the same device. */
export async function createSession(
  store: Store,
  uid: string,
  device: Device,
): Promise<{ sessionId: string; refreshToken: string }> {
  const user = await store.users.findRow({ uid });
  if (!user) throw new ApiError('unauthenticated', `No user has uid ${uid}`);

  const sessionId = randomUUID();
  const refreshToken = createSecret();
  await store.sessions.deleteRows({ uid, deviceId: device.deviceId });
  await store.sessions.insertRow({
    ...device,
    id: sessionId,
    uid,
    farmId: user.currentFarmId,
    refreshTokenHash: hashSecret(refreshToken),
    expiresAt: getTimestampInDays(REFRESH_TOKEN_LIFETIME_DAYS),
  });
  await trackBackupDevice(store, await loadCaller(store, sessionId));
  return { sessionId, refreshToken };
}

/** Restarts the lifetime of the session of refreshToken, and returns its id. */
export async function extendSession(store: Store, refreshToken: string): Promise<string> {
  const session = await store.sessions.findRow({ refreshTokenHash: hashSecret(refreshToken) });
  if (!session || session.expiresAt <= getCurrentTimestamp()) {
    throw new ApiError('unauthenticated', 'refreshToken is missing, expired or revoked');
  }
  await store.sessions.updateRows({ id: session.id }, { expiresAt: getTimestampInDays(REFRESH_TOKEN_LIFETIME_DAYS) });
  return session.id;
}

export function endSession(store: Store, refreshToken: string): Promise<void> {
  return store.sessions.deleteRows({ refreshTokenHash: hashSecret(refreshToken) });
}
