import { z } from 'zod';

/** The HTTP status of every error code. */
export const ERROR_STATUS_CODES = {
  invalidRequest: 400,
  /** The ID token, session token, refresh token or export key is missing, invalid, expired or revoked. */
  unauthenticated: 401,
  proRequired: 403,
  /** The farm has fewer than MIN_TEAM_LICENSE_COUNT licenses. */
  teamPlanRequired: 403,
  ownerRequired: 403,
  /** Account.device.access does not allow the request. */
  accessEnded: 403,
  /** The cart's recordingDeviceId on the server is not this device. */
  notRecordingDevice: 403,
  notFound: 404,
  /** The push names a farm that the session is not bound to. Nothing was stored; a pull returns the Account. */
  farmMismatch: 409,
  /** Every license of the team is in use. */
  noLicenseAvailable: 409,
  /** An owner cannot delete the account or join another team while the farm has other members. */
  membersRemain: 409,
  /** The user is already a member of a team, or owns the team that the code is for. */
  alreadyInTeam: 409,
  ownerCannotLeave: 409,
  requestTooLarge: 413,
  /** The invite code is unknown, expired or used. */
  invalidInvite: 422,
  /** The receipt is not a Cartload subscription signed by the App Store. */
  invalidReceipt: 422,
  /** The receipt was bought for another farm. */
  otherFarmReceipt: 422,
  rateLimited: 429,
  internalError: 500,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** The body of every response that is not 2xx. message is written for programmers. */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** True for the errors that the Upgrade screen resolves. */
export function isPlanErrorCode(code: string): boolean {
  return code === 'proRequired' || code === 'teamPlanRequired';
}
