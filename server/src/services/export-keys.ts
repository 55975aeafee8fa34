import type { ExportKey } from '@cartload/domain/api/reports';
import { getCapabilities } from '@cartload/domain/plans';

import type { Store } from '../store/store';
import type { Caller } from './access';
import { ApiError } from './api-error';
import { getCurrentTimestamp } from './clock';
import { loadEntitlement } from './entitlements';
import { requireOwner, requireProTools } from './guards';
import { createSecret, hashSecret } from './secrets';

export async function findExportKeyCreationTime(store: Store, caller: Caller): Promise<string | null> {
  requireOwner(caller);
  return (await store.exportKeys.findRow({ farmId: caller.farmId }))?.createdAt ?? null;
}

export async function createExportKey(store: Store, caller: Caller): Promise<ExportKey> {
  requireProTools(caller.capabilities);
  requireOwner(caller);
  const key = createSecret();
  const createdAt = getCurrentTimestamp();
  await store.exportKeys.upsertRow({ farmId: caller.farmId, keyHash: hashSecret(key), createdAt });
  return { key, createdAt };
}

export async function revokeExportKey(store: Store, caller: Caller): Promise<void> {
  requireOwner(caller);
  await store.exportKeys.deleteRows({ farmId: caller.farmId });
}

/** Returns the id of the farm that key may export. */
export async function authorizeExportKey(store: Store, key: string): Promise<string> {
  const exportKey = await store.exportKeys.findRow({ keyHash: hashSecret(key) });
  if (!exportKey) throw new ApiError('unauthenticated', 'key is missing, unknown or revoked');
  requireProTools(getCapabilities(await loadEntitlement(store, exportKey.farmId), 'desktop'));
  return exportKey.farmId;
}
