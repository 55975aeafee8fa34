import { MIN_TEAM_LICENSE_COUNT } from '@cartload/domain/plans';

import { getApiErrorCode, type ApiErrorCode } from './api-error';

const FAILURE_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: 'Cartload couldn’t reach its server. Check your connection and try again.',
  promptUnanswered: 'Cart is asking about an unload. Answer that first, so that the load stays with this farm.',
  rateLimited: 'There were too many tries. Wait a while and try again.',
  ownerRequired: 'Only the team’s owner can do that.',
  teamPlanRequired: `Team needs ${MIN_TEAM_LICENSE_COUNT} or more Pro licenses.`,
  noLicenseAvailable: 'Every license on the team is in use. The owner can add one or remove a member.',
  invalidInvite: 'That code is wrong, used or expired. Check it, or ask the owner for a new one.',
  alreadyInTeam: 'You are already on this or another team.',
  membersRemain: 'Remove the other members on the Team screen first.',
  invalidReceipt: 'The App Store’s receipt could not be verified. Try Restore purchases.',
  otherFarmReceipt: 'This Apple Account’s subscription belongs to another farm. Sign in with that farm’s account.',
};

/** Tells the user why a request failed and what to do next. */
export function describeRequestFailure(error: unknown): string {
  const code = getApiErrorCode(error);
  return (code && FAILURE_MESSAGES[code]) ?? 'That didn’t work. Try again in a moment.';
}
