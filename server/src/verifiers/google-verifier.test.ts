import { generateKeyPairSync } from 'node:crypto';

import { OAuth2Client } from 'google-auth-library';
import jwt from 'jsonwebtoken';

import { createGoogleVerifier } from './google-verifier';

const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const otherKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const NOW_SECONDS = Math.floor(Date.now() / 1000);
const CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-client',
  sub: '1089',
  email: 'ann@example.com',
  email_verified: true,
  name: 'Ann Berg',
  iat: NOW_SECONDS,
  exp: NOW_SECONDS + 3600,
};

const verifier = createGoogleVerifier(['ios-client', 'web-client']);
const fetchCertificates = jest.spyOn(OAuth2Client.prototype, 'getFederatedSignonCertsAsync');

beforeEach(() => {
  fetchCertificates.mockResolvedValue({
    certs: { current: googleKeys.publicKey.export({ type: 'spki', format: 'pem' }) },
  });
});

function signIdToken(claims, keys = googleKeys) {
  return jwt.sign({ ...CLAIMS, ...claims }, keys.privateKey, { algorithm: 'RS256', keyid: 'current' });
}

test.each(['https://accounts.google.com', 'accounts.google.com'])('accepts a token issued by %s', async (iss) => {
  expect(await verifier.verifyIdToken(signIdToken({ iss }))).toEqual({
    subject: '1089',
    email: 'ann@example.com',
    displayName: 'Ann Berg',
  });
});

test.each([
  ['signed with another key', () => signIdToken({}, otherKeys)],
  ['without a signature', () => jwt.sign(CLAIMS, null, { algorithm: 'none' })],
  ['for another client', () => signIdToken({ aud: 'other-client' })],
  ['from another issuer', () => signIdToken({ iss: 'https://example.com' })],
  ['that has expired', () => signIdToken({ iat: NOW_SECONDS - 7200, exp: NOW_SECONDS - 3600 })],
  ['with an unverified email', () => signIdToken({ email_verified: false })],
])('refuses a token %s, without repeating it', async (_description, createIdToken) => {
  const idToken = createIdToken();
  await expect(verifier.verifyIdToken(idToken)).rejects.toMatchObject({
    code: 'unauthenticated',
    message: expect.not.stringContaining(idToken),
  });
});

test('does not report an outage at Google as a refused token', async () => {
  const outage = new Error('Failed to retrieve verification certificates');
  fetchCertificates.mockRejectedValue(outage);
  await expect(verifier.verifyIdToken(signIdToken({}))).rejects.toBe(outage);
});
