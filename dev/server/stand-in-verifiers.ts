import { randomUUID } from 'node:crypto';

import { getNextTimestamp, OLDEST_TIMESTAMP } from '@cartload/domain/entities/common';

import { ApiError } from '../../server/src/services/api-error';
import { getCurrentTimestamp, getTimestampInDays } from '../../server/src/services/clock';
import type { LicenseGrant } from '../../server/src/store/rows';
import type { IdentityVerifier, ReceiptVerifier } from '../../server/src/verifiers/verifiers';
import { STAND_IN_ID_TOKEN_PREFIX, STAND_IN_RECEIPT_PREFIX, TEST_LOGINS } from '../test-logins';

const ID_TOKEN_PATTERN = new RegExp(`^${STAND_IN_ID_TOKEN_PREFIX}(.+)$`);
const RECEIPT_PATTERN = new RegExp(`^${STAND_IN_RECEIPT_PREFIX}([\\w-]+):(\\d{1,4})$`);

export function createStandInIdentityVerifier(): IdentityVerifier {
  return {
    async verifyIdToken(idToken) {
      const email = ID_TOKEN_PATTERN.exec(idToken)?.[1];
      if (!email) throw new ApiError('unauthenticated', `idToken must match ${ID_TOKEN_PATTERN}`);
      const login = Object.values(TEST_LOGINS).find((candidate) => candidate.email === email);
      return { subject: email, email, displayName: login?.displayName ?? email };
    },
  };
}

/** Every receipt is a new period of one subscription, so it replaces the farm's previous stand-in plan. */
export function createStandInReceiptVerifier(): ReceiptVerifier {
  let issuedAt = OLDEST_TIMESTAMP;

  async function verifyReceipt(receipt: string): Promise<LicenseGrant> {
    const [, farmId, licenseCount] = RECEIPT_PATTERN.exec(receipt) ?? [];
    if (!farmId) throw new ApiError('invalidReceipt', `The receipt must match ${RECEIPT_PATTERN}`);
    issuedAt = getNextTimestamp(issuedAt);
    return {
      farmId,
      id: randomUUID(),
      subscriptionId: 'stand-in',
      licenseCount: Number(licenseCount),
      startsAt: getCurrentTimestamp(),
      endsAt: getTimestampInDays(365),
      issuedAt,
    };
  }

  return { verifyTransaction: verifyReceipt, verifyNotification: verifyReceipt };
}
