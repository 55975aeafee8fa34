// Every JSON route. Success is status 200 with `response`; failure is errorResponseSchema. A route without `body` takes
// no body and no Content-Type. Every route but those marked isPublic needs `Authorization: Bearer <sessionToken>`, and
// takes the user, farm and device from that session alone.
import { z } from 'zod';

import { idSchema } from '../entities/common';
import { accountSchema } from './account';
import { refreshRequestSchema, refreshResponseSchema, signInRequestSchema, signInResponseSchema } from './auth';
import { liveCartsResponseSchema, liveReadingSchema, pendingCartSettingsSchema, settingsChangeSchema } from './carts';
import { exportKeySchema, exportKeyStatusSchema } from './reports';
import { pullQuerySchema, pullResponseSchema, pushRequestSchema, pushResponseSchema } from './sync';
import { inviteSchema, joinTeamRequestSchema, teamSchema } from './team';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:name` stands for params[name]. */
  path: string;
  isPublic?: boolean;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

const emptySchema = z.object({});
const cartParamsSchema = z.object({ id: idSchema });

export const API_ROUTES = {
  /** Succeeds while the database answers. */
  checkHealth: { method: 'GET', path: '/health', isPublic: true, response: emptySchema },

  /** The first sign-in creates the user and a farm. The owner's first phone becomes the backup device. */
  signIn: {
    method: 'POST',
    path: '/auth/google',
    isPublic: true,
    body: signInRequestSchema,
    response: signInResponseSchema,
  },
  /** Only `unauthenticated` means that the session has ended. */
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    isPublic: true,
    body: refreshRequestSchema,
    response: refreshResponseSchema,
  },
  /** Ends the session at once and clears the cookie. It also succeeds for a session that has already ended. */
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    isPublic: true,
    body: refreshRequestSchema,
    response: emptySchema,
  },

  getAccount: { method: 'GET', path: '/me', response: accountSchema },
  /** Deletes the user, every session, and the user's own farm with its records. Fails with `membersRemain`. */
  deleteAccount: { method: 'DELETE', path: '/me', response: emptySchema },
  /** Moves the free plan's backup to this phone. Fails with `ownerRequired`. */
  claimBackupDevice: { method: 'POST', path: '/me/backup-device', response: accountSchema },
  /** Binds the session to Account.device.nextFarmId, if any. See account.ts. */
  switchFarm: { method: 'POST', path: '/me/switch-farm', response: accountSchema },
  /** Binds the session to the user's own farm, for records that were saved there while switchFarm was in flight. */
  reopenOwnFarm: { method: 'POST', path: '/me/own-farm', response: accountSchema },

  /** Fails with `farmMismatch`, or with `proRequired` for the desktop site on the free plan. */
  pushRecords: { method: 'POST', path: '/sync/push', body: pushRequestSchema, response: pushResponseSchema },
  /** Succeeds in every access state, so a device always learns its state from its next sync. */
  pullRecords: { method: 'GET', path: '/sync/pull', query: pullQuerySchema, response: pullResponseSchema },

  /**
   * Records a StoreKit 2 signed transaction, after a purchase or a restore. An expired or refunded one succeeds and
   * grants nothing. Fails with `invalidReceipt` or `otherFarmReceipt`.
   */
  submitReceipt: {
    method: 'POST',
    path: '/billing/receipts',
    body: z.object({ signedTransaction: z.string().min(1).max(20_000) }),
    response: accountSchema,
  },
  /** App Store Server Notifications, version 2. */
  receiveAppStoreNotification: {
    method: 'POST',
    path: '/billing/app-store-notifications',
    isPublic: true,
    body: z.object({ signedPayload: z.string().min(1).max(100_000) }),
    response: emptySchema,
  },

  /** Fails with `teamPlanRequired`, unless members remain from a lapsed plan, so that the owner can remove them. */
  getTeam: { method: 'GET', path: '/team/members', response: teamSchema },
  /** For the owner, on any plan. Fails with `ownerRequired` or `ownerCannotLeave`. */
  removeMember: {
    method: 'DELETE',
    path: '/team/members/:uid',
    params: z.object({ uid: idSchema }),
    response: emptySchema,
  },
  /** The code lasts seven days. Fails with `teamPlanRequired`, `ownerRequired` or `noLicenseAvailable`. */
  createInvite: { method: 'POST', path: '/team/invites', response: inviteSchema },
  /**
   * Sets Account.device.nextFarmId to the team's farm; a retry with the same code succeeds. Fails with
   * `invalidInvite`, `noLicenseAvailable`, `alreadyInTeam`, `membersRemain` or `rateLimited`.
   */
  joinTeam: { method: 'POST', path: '/team/join', body: joinTeamRequestSchema, response: accountSchema },
  /**
   * Sets Account.device.nextFarmId to the user's own farm. Sync first: afterwards the team accepts only new
   * transactions. Fails with `ownerCannotLeave`.
   */
  leaveTeam: { method: 'POST', path: '/team/leave', response: accountSchema },

  /** Fails with `teamPlanRequired`. */
  getLiveCarts: { method: 'GET', path: '/carts/live', response: liveCartsResponseSchema },
  /** Fails with `teamPlanRequired`, `notRecordingDevice`, or `notFound` until the cart has been pushed. */
  putLiveReading: {
    method: 'PUT',
    path: '/carts/:id/live',
    params: cartParamsSchema,
    body: liveReadingSchema,
    response: emptySchema,
  },
  /** Fails with `teamPlanRequired`, `ownerRequired` or `notFound`. */
  changeCartSettings: {
    method: 'PATCH',
    path: '/carts/:id/settings',
    params: cartParamsSchema,
    body: settingsChangeSchema,
    response: pendingCartSettingsSchema,
  },
  /** Clears the pending change if it still has this version. Fails with `notRecordingDevice` or `notFound`. */
  acknowledgeCartSettings: {
    method: 'POST',
    path: '/carts/:id/settings/acknowledgement',
    params: cartParamsSchema,
    body: pendingCartSettingsSchema.pick({ version: true }),
    response: emptySchema,
  },

  /** For the owner, on any plan. */
  getExportKeyStatus: { method: 'GET', path: '/reports/key', response: exportKeyStatusSchema },
  /** Replaces the farm's one read-only key. Fails with `proRequired` or `ownerRequired`. */
  createExportKey: { method: 'POST', path: '/reports/key', response: exportKeySchema },
  /** For the owner, on any plan. */
  revokeExportKey: { method: 'DELETE', path: '/reports/key', response: emptySchema },
} as const satisfies Record<string, RouteDefinition>;

type Routes = typeof API_ROUTES;
export type RouteName = keyof Routes;

/** The parts among params, query and body that the route declares. */
export type RouteRequest<Name extends RouteName> = {
  [Part in Extract<keyof Routes[Name], 'params' | 'query' | 'body'>]: z.infer<Routes[Name][Part]>;
};
export type RouteResponse<Name extends RouteName> = z.infer<Routes[Name]['response']>;
