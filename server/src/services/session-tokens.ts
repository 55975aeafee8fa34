import { webcrypto } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import type { Session } from '../store/rows';

const ALGORITHM = 'HS256';

export interface SessionTokens {
  signToken(session: Session): Promise<string>;
  /** Returns the session id, or null when token is malformed, forged or expired. */
  verifyToken(token: string): Promise<string | null>;
}

export async function createSessionTokens(secret: string): Promise<SessionTokens> {
  const keyAlgorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await webcrypto.subtle.importKey('raw', Buffer.from(secret), keyAlgorithm, false, ['sign', 'verify']);

  return {
    signToken({ id, uid, deviceId, clientType }) {
      return new SignJWT({ sid: id, deviceId, clientType })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(uid)
        .setExpirationTime('1h')
        .sign(key);
    },

    async verifyToken(token) {
      try {
        const { payload } = await jwtVerify<{ sid: string }>(token, key, { algorithms: [ALGORITHM] });
        return payload.sid;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
