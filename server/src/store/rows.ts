// The rows that exist only on the server. Timestamps are ISO strings, as in synced records.
import type { Role } from '@cartload/domain/api/account';
import type { LiveReading } from '@cartload/domain/api/carts';
import type { UnloadMode } from '@cartload/domain/entities/cart';
import type { ClientType } from '@cartload/domain/plans';

export interface User {
  uid: string;
  email: string;
  displayName: string;
  ownFarmId: string;
  /** The team that the user has joined, or ownFarmId. */
  currentFarmId: string;
  /** The invite codes tried since joinWindowStartedAt. */
  joinAttemptCount: number;
  joinWindowStartedAt: string;
}

export interface Session {
  id: string;
  uid: string;
  farmId: string;
  deviceId: string;
  deviceName: string;
  clientType: ClientType;
  refreshTokenHash: string;
  expiresAt: string;
}

/** The part of a farm that is not synced. Its row is the farm's lock. */
export interface FarmState {
  farmId: string;
  syncEpoch: number;
  /** The greatest serverUpdatedAt among the farm's records. */
  lastServerUpdatedAt: string;
  backupDeviceId: string | null;
  backupDeviceName: string | null;
}

export interface Membership {
  farmId: string;
  uid: string;
  role: Role;
  joinedAt: string;
  endedAt: string | null;
}

/** A phone from which the free plan's backup was moved. */
interface DisplacedDevice {
  farmId: string;
  deviceId: string;
  displacedAt: string;
}

/** One paid period. From startsAt it supersedes the earlier grants of the same subscriptionId. */
export interface LicenseGrant {
  farmId: string;
  id: string;
  subscriptionId: string;
  licenseCount: number;
  startsAt: string;
  endsAt: string;
  /** When the seller stated these values. The latest statement about a grant is the one stored. */
  issuedAt: string;
}

export interface StoredInvite {
  farmId: string;
  codeHash: string;
  createdAt: string;
  expiresAt: string;
  usedByUid: string | null;
}

interface StoredExportKey {
  farmId: string;
  keyHash: string;
  createdAt: string;
}

export interface StoredLiveReading extends LiveReading {
  farmId: string;
  cartId: string;
  seenAt: string;
}

/** The latest remote change of a cart. A null setting is not pending. */
export interface RemoteSettings {
  farmId: string;
  cartId: string;
  version: number;
  calibrationFactor: number | null;
  unloadMode: UnloadMode | null;
  thresholdLb: number | null;
}

export interface TableRows {
  users: User;
  sessions: Session;
  farmStates: FarmState;
  memberships: Membership;
  displacedDevices: DisplacedDevice;
  licenseGrants: LicenseGrant;
  invites: StoredInvite;
  exportKeys: StoredExportKey;
  liveReadings: StoredLiveReading;
  remoteSettings: RemoteSettings;
}
