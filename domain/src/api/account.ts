// How a device changes farm
//
// A session is bound to one farm, Account.farmId. Joining a team, leaving it or being removed from it changes the
// user's farm but none of the user's sessions, so that each device can first upload what it holds. Every device of the
// user, the one that asked included, follows the same steps:
//   1. An Account arrives, from any route, whose device.nextFarmId is not null.
//   2. The device pushes its pending records of Account.farmId, as far as device.access allows. Records that are not
//      accepted stay on the device under that farm, and are uploaded if the device ever returns to it.
//   3. It calls switchFarm, whose Account has the new farmId. If records were saved in the user's own farm meanwhile,
//      it calls reopenOwnFarm and repeats from step 2.
//   4. It activates that farm and runs a full resync.
// Step 4 applies to every Account whose farmId is not the active farm, which covers a lost switchFarm response.
import { z } from 'zod';

import { idSchema, timestampSchema } from '../entities/common';
import { entitlementSchema } from '../plans';

export const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

const deviceStatusSchema = z.object({
  /**
   * What this device may do in Account.farmId.
   * - `full`: push and pull.
   * - `readOnly`: the desktop site on the free plan. It pulls; a push fails with `proRequired`.
   * - `otherBackupDevice`: the free plan backs up another phone. claimBackupDevice or Pro restores access.
   * - `noLicense`: the plan no longer covers this member. More licenses restore access.
   * - `membershipEnded`: the user left the team or was removed. nextFarmId is set.
   * In the last three states a pull returns no records, and a push stores only what accessEndedAt allows.
   */
  access: z.enum(['full', 'readOnly', 'otherBackupDevice', 'noLicense', 'membershipEnded']),
  /**
   * When this device lost access. It can still push transactions that the server does not have and whose recordedAt
   * is not later, with the new list items and carts that they reference. Null while it has access, and when it never
   * had any.
   */
  accessEndedAt: timestampSchema.nullable(),
  /** The user's current farm, when this session is still bound to another one. */
  nextFarmId: idSchema.nullable(),
  /** The carts whose stored recordingDeviceId is this device. Absent from an Account that an earlier version saved. */
  cartIds: z.array(idSchema).optional(),
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

/** The signed-in user, the session's farm and its plan. */
export const accountSchema = z.object({
  uid: idSchema,
  displayName: z.string(),
  email: z.string(),
  /** A UUID, which a purchase passes to the App Store as appAccountToken. */
  farmId: idSchema,
  role: roleSchema,
  /** The farm's members, the owner included. Absent from an Account that an earlier version saved. */
  memberCount: z.int().optional(),
  entitlement: entitlementSchema,
  /** Changes when the server is restored from a backup. The device must then run a full resync. */
  syncEpoch: z.int(),
  device: deviceStatusSchema,
  /** The name of the one phone that the free plan backs up. Null on Pro, and before any phone has signed in. */
  backupDeviceName: z.string().nullable(),
  /** Free text that says where to buy Pro outside the App Store; null when the server has none configured. */
  salesContact: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export function canReadFarm({ access }: Pick<DeviceStatus, 'access'>): boolean {
  return access === 'full' || access === 'readOnly';
}
