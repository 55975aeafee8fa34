import {
  Environment,
  InAppOwnershipType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { PRO_PLANS } from '@cartload/domain/plans';
import { z } from 'zod';

import { ApiError } from '../services/api-error';
import type { LicenseGrant } from '../store/rows';
import type { ReceiptVerifier } from './verifiers';

interface AppStoreSettings {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Asks Apple's OCSP responder whether a certificate was revoked. */
  checksRevocation: boolean;
}

/** The library skips signature verification for the other environments, Xcode and LocalTesting. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const purchaseSchema = z.object({
  appAccountToken: z.guid().toLowerCase(),
  transactionId: z.string(),
  originalTransactionId: z.string(),
  inAppOwnershipType: z.literal(InAppOwnershipType.PURCHASED),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().default(Infinity),
  signedDate: z.number(),
});

/** Returns null unless transaction is a Pro plan that was bought for a farm. */
function buildGrant(transaction: JWSTransactionDecodedPayload): LicenseGrant | null {
  const plan = PRO_PLANS.find(({ planId }) => planId === transaction.productId);
  const purchase = purchaseSchema.safeParse(transaction).data;
  if (!plan || !purchase) return null;
  return {
    farmId: purchase.appAccountToken,
    id: purchase.transactionId,
    subscriptionId: purchase.originalTransactionId,
    licenseCount: plan.licenseCount,
    startsAt: new Date(purchase.purchaseDate).toISOString(),
    endsAt: new Date(Math.min(purchase.expiresDate, purchase.revocationDate)).toISOString(),
    issuedAt: new Date(purchase.signedDate).toISOString(),
  };
}

/** With null settings, every receipt is refused. */
export function createAppStoreVerifier(settings: AppStoreSettings | null): ReceiptVerifier {
  const verifiers = ENVIRONMENTS.flatMap((environment) => {
    if (!settings) return [];
    const { rootCertificates, checksRevocation, bundleId, appAppleId } = settings;
    return new SignedDataVerifier(rootCertificates, checksRevocation, environment, bundleId, appAppleId);
  });

  async function verifyInAnyEnvironment<Payload>(verify: (verifier: SignedDataVerifier) => Promise<Payload>) {
    for (const verifier of verifiers) {
      try {
        return await verify(verifier);
      } catch (error) {
        const isRefusal =
          error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
        if (!isRefusal) throw error;
      }
    }
    throw new ApiError('invalidReceipt', 'The data is not signed by the App Store for the configured app');
  }

  async function decodeGrant(signedTransaction: string): Promise<LicenseGrant | null> {
    return buildGrant(
      await verifyInAnyEnvironment((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction)),
    );
  }

  return {
    async verifyTransaction(signedTransaction) {
      const grant = await decodeGrant(signedTransaction);
      if (!grant) throw new ApiError('invalidReceipt', 'productId, appAccountToken or inAppOwnershipType is invalid');
      return grant;
    },

    async verifyNotification(signedPayload) {
      const { data } = await verifyInAnyEnvironment((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
      return data?.signedTransactionInfo ? decodeGrant(data.signedTransactionInfo) : null;
    },
  };
}
