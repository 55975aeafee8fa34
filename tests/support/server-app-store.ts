// Signs data in the App Store's format with a generated certificate chain.
import { generateKeyPairSync, type KeyPairKeyObjectResult } from 'node:crypto';

import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

/** Apple's library requires these extensions on the two certificates below the root. */
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: { null: {} } };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: { null: {} } };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

interface KeyHolder extends KeyPairKeyObjectResult {
  name: string;
}

function createKeyHolder(name: string): KeyHolder {
  return { name, ...generateKeyPairSync('ec', { namedCurve: 'P-256' }) };
}

function issueCertificate(subject: KeyHolder, issuer: KeyHolder, extensions: { extname: string }[]): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231235959Z',
    sbjpubkey: subject.publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    cakey: issuer.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    sigalg: 'SHA256withECDSA',
    ext: extensions,
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}

export function createAppStoreSigner() {
  const root = createKeyHolder('Test root');
  const intermediate = createKeyHolder('Test intermediate');
  const leaf = createKeyHolder('Test leaf');
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_EXTENSION]),
    issueCertificate(intermediate, root, [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload: (payload: Record<string, unknown>) =>
      jwt.sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { alg: 'ES256', x5c }, noTimestamp: true }),
  };
}
