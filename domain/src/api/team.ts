import { z } from 'zod';

import { idSchema, timestampSchema } from '../entities/common';
import { roleSchema } from './account';

/** Crockford's Base32, which has no I, L, O or U. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 8;

/** Accepts a code as people type it: in any case, with spaces or dashes, and with O for 0 or I and L for 1. */
export const inviteCodeSchema = z
  .string()
  .toUpperCase()
  .overwrite((code) =>
    code
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .length(INVITE_CODE_LENGTH, `Enter the ${INVITE_CODE_LENGTH} letters and digits of the invite code.`);

export const joinTeamRequestSchema = z.object({ code: inviteCodeSchema });

/** A single-use code, formatted as `7K2M-9QXD`. The server stores only its hash, so it is returned once. */
export const inviteSchema = z.object({ code: z.string(), expiresAt: timestampSchema });
export type Invite = z.infer<typeof inviteSchema>;

const memberSchema = z.object({
  uid: idSchema,
  farmId: idSchema,
  role: roleSchema,
  displayName: z.string(),
  email: z.string(),
  joinedAt: timestampSchema,
  /** When the plan shrinks, the members who joined first keep their licenses. */
  hasLicense: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const teamSchema = z.object({
  licenseCount: z.int(),
  /** The owner first, then by joinedAt. Each member uses one license. */
  members: z.array(memberSchema),
});
export type Team = z.infer<typeof teamSchema>;
