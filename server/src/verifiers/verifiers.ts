import type { LicenseGrant } from '../store/rows';

export interface Identity {
  /** The provider's permanent id of the user. An email address can change hands. */
  subject: string;
  email: string;
  displayName: string;
}

export interface IdentityVerifier {
  /** Throws the ApiError `unauthenticated` for an invalid idToken. */
  verifyIdToken(idToken: string): Promise<Identity>;
}

/** Both methods throw the ApiError `invalidReceipt` for data that the store did not sign for this app. */
export interface ReceiptVerifier {
  verifyTransaction(signedTransaction: string): Promise<LicenseGrant>;
  /** Returns null for a notification that concerns no farm's licenses. */
  verifyNotification(signedPayload: string): Promise<LicenseGrant | null>;
}
