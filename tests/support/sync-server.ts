// Reads and changes an account on the server, through a desktop session so that it takes no device's backup.
import type { EntityName } from '@cartload/domain/entities/registry';
import type { FastifyInstance } from 'fastify';

import { setLicenseCount, signInClient } from '../../dev/server/injected-client';
import { pullEntity } from './server-clients';

export async function grantLicenses(app: FastifyInstance, email: string, licenseCount: number): Promise<void> {
  await setLicenseCount(await signInClient(app, email, { clientType: 'desktop' }), licenseCount);
}

/** Returns the stored records of the user's current farm, tombstones included. */
export async function listServerRecords(app: FastifyInstance, email: string, entityName: EntityName) {
  return pullEntity(await signInClient(app, email, { clientType: 'desktop' }), entityName);
}

export async function listServerLoadIds(app: FastifyInstance, email: string): Promise<string[]> {
  return (await listServerRecords(app, email, 'transactions')).map(({ id }) => id).sort();
}
