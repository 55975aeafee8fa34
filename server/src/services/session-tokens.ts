import { createSecretKey } from 'node:crypto';

import jwt, { type JwtPayload } from 'jsonwebtoken';

import type { Session } from '../store/rows';

const ALGORITHM = 'HS256';

export interface SessionTokens {
  signToken(session: Session): string;
  /** Returns the session id, or null when token is malformed, forged or expired. */
  verifyToken(token: string): string | null;
}

export function createSessionTokens(secret: string): SessionTokens {
  const key = createSecretKey(secret, 'utf8');

  return {
    signToken({ id, uid, deviceId, clientType }) {
      return jwt.sign({ sid: id, deviceId, clientType }, key, { algorithm: ALGORITHM, subject: uid, expiresIn: '1h' });
    },

    verifyToken(token) {
      try {
        return (jwt.verify(token, key, { algorithms: [ALGORITHM] }) as JwtPayload).sid;
      } catch {
        return null;
      }
    },
  };
}
