// The logins, ID tokens and receipts that only the dev server's stand-in verifiers accept.

export const DEV_SERVER_PORT = 8787;
export const STAND_IN_ID_TOKEN_PREFIX = 'stand-in-id-token:';
export const STAND_IN_RECEIPT_PREFIX = 'stand-in-receipt:';

interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export const TEST_LOGINS = {
  free: { email: 'nora@example.com', displayName: 'Nora Hansen', description: 'Free plan, no records' },
  pro: { email: 'paul@example.com', displayName: 'Paul Brandt', description: 'Pro, with the demo season' },
  teamOwner: {
    email: 'olivia@example.com',
    displayName: 'Olivia Sorensen',
    description: 'Team owner, with three live carts',
  },
  teamMember: { email: 'miguel@example.com', displayName: 'Miguel Ortega', description: 'Member of Olivia’s team' },
} satisfies Record<string, TestLogin>;

/** An email that is not in TEST_LOGINS signs in as a new free user. */
export function createStandInIdToken(email: string): string {
  return `${STAND_IN_ID_TOKEN_PREFIX}${email}`;
}

/** A signedTransaction that replaces the plan of farmId with licenseCount licenses for a year. 0 makes it free. */
export function createStandInReceipt(farmId: string, licenseCount: number): string {
  return `${STAND_IN_RECEIPT_PREFIX}${farmId}:${licenseCount}`;
}
