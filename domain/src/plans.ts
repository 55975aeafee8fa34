import { z } from 'zod';

import { timestampSchema } from './entities/common';

export const MIN_TEAM_LICENSE_COUNT = 3;

export const clientTypeSchema = z.enum(['phone', 'desktop']);
export type ClientType = z.infer<typeof clientTypeSchema>;

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  licenseCount: z.int().nonnegative(),
  /** End of the paid period; null on the free plan. */
  expiresAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', licenseCount: 0, expiresAt: null };

export interface Capabilities {
  /** False only on the desktop site without Pro. */
  canEdit: boolean;
  canSyncEveryDevice: boolean;
  /** Reports, boundary import and farm software exports. */
  canUseProTools: boolean;
  /** Members, live carts and remote settings. */
  canUseTeam: boolean;
}

/** The plan rules for the screens and the server. A device without an account passes FREE_ENTITLEMENT. */
export function getCapabilities(entitlement: Entitlement, clientType: ClientType): Capabilities {
  const isPro = entitlement.tier === 'pro';
  return {
    canEdit: isPro || clientType === 'phone',
    canSyncEveryDevice: isPro,
    canUseProTools: isPro,
    canUseTeam: isPro && entitlement.licenseCount >= MIN_TEAM_LICENSE_COUNT,
  };
}

/** The yearly App Store subscriptions, one per license count. planId is the App Store product id. */
export const PRO_PLANS = [1, 2, 3, 4, 5, 6, 8, 10].map((licenseCount) => ({
  planId: `cartload.pro.yearly.${licenseCount}`,
  licenseCount,
}));
