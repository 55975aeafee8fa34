import { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';

import { ApiError } from '../services/api-error';
import type { IdentityVerifier } from './verifiers';

const CERTIFICATE_TIMEOUT_MS = 5000;
const idTokenSchema = z.jwt({ alg: 'RS256' });

/** Accepts the ID tokens that Google issued to one of clientIds. */
export function createGoogleVerifier(clientIds: string[]): IdentityVerifier {
  const client = new OAuth2Client({ transporterOptions: { timeout: CERTIFICATE_TIMEOUT_MS } });

  return {
    async verifyIdToken(idToken) {
      if (!idTokenSchema.safeParse(idToken).success)
        throw new ApiError('unauthenticated', 'idToken is not an RS256 JWT');
      // Fetched and cached first, so that an outage at Google is a server error and not a rejected token.
      await client.getFederatedSignonCertsAsync();
      // The library's error is dropped because its message contains the token.
      const ticket = await client.verifyIdToken({ idToken, audience: clientIds }).catch(() => null);
      const claims = ticket?.getPayload();
      if (!claims?.email || !claims.email_verified) {
        throw new ApiError('unauthenticated', 'idToken has an invalid signature, aud, iss, exp or email_verified');
      }
      return { subject: claims.sub, email: claims.email, displayName: claims.name ?? claims.email };
    },
  };
}
