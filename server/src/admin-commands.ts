import { maxBy } from 'es-toolkit';
import { z } from 'zod';

import { setDirectLicenses } from './services/billing';
import { getCurrentTimestamp, getNextVersion } from './services/clock';
import { loadEntitlement } from './services/entitlements';
import type { Store } from './store/store';

const USAGE = `Expected one of these commands:
  grant-licenses EMAIL COUNT LAST_DAY   Set the account's directly sold licenses, through LAST_DAY (YYYY-MM-DD, UTC)
  revoke-licenses EMAIL                 End the account's directly sold licenses now
  increment-sync-epoch                  After a database restore, make every device upload its records again`;

const licenseCountSchema = z.coerce.number().int().min(1).max(1000);

async function setAccountLicenses(store: Store, email: string, licenseCount: number, endsAt: string): Promise<string> {
  const users = await store.users.listRows({ email: email.trim().toLowerCase() });
  const [user] = users;
  if (!user) throw new Error(`No account has EMAIL ${email}. The customer must sign in once first.`);
  if (users.length > 1) throw new Error(`${users.length} accounts have EMAIL ${email}`);

  await setDirectLicenses(store, user.ownFarmId, licenseCount, endsAt);
  const entitlement = await loadEntitlement(store, user.ownFarmId);
  if (entitlement.tier === 'free') return `${user.email}: free plan`;
  return `${user.email}: Pro, license count ${entitlement.licenseCount}, until ${entitlement.expiresAt}`;
}

function grantLicenses(store: Store, email: string, count: string, lastDay: string): Promise<string> {
  const licenseCount = licenseCountSchema.safeParse(count).data;
  if (!licenseCount) throw new Error(`COUNT must be an integer from 1 to 1000, received ${count}`);
  const endsAt = `${lastDay}T23:59:59.999Z`;
  if (!z.iso.date().safeParse(lastDay).success || endsAt < getCurrentTimestamp()) {
    throw new Error(`LAST_DAY must be today or later, as YYYY-MM-DD, received ${lastDay}`);
  }
  return setAccountLicenses(store, email, licenseCount, endsAt);
}

async function incrementSyncEpoch(store: Store): Promise<string> {
  const farmStates = await store.farmStates.listRows({});
  const syncEpoch = getNextVersion(maxBy(farmStates, (farmState) => farmState.syncEpoch)?.syncEpoch ?? 0);
  await store.farmStates.updateRows({}, { syncEpoch });
  return `Set syncEpoch to ${syncEpoch} for ${farmStates.length} farms`;
}

/** Runs the command that commandArguments name, and returns the line to print. */
export async function runAdminCommand(store: Store, commandArguments: string[]): Promise<string> {
  const [commandName, email, count, lastDay] = commandArguments;
  if (commandName === 'grant-licenses' && email && count && lastDay) return grantLicenses(store, email, count, lastDay);
  if (commandName === 'revoke-licenses' && email && !count)
    return setAccountLicenses(store, email, 0, getCurrentTimestamp());
  if (commandName === 'increment-sync-epoch' && !email) return incrementSyncEpoch(store);
  throw new Error(USAGE);
}
