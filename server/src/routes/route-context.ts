import type { Account } from '@cartload/domain/api/account';

import type { AddRoute } from '../http/router';
import { loadCaller, type Caller } from '../services/access';
import { buildAccount } from '../services/accounts';
import type { SessionTokens } from '../services/session-tokens';
import type { Store } from '../store/store';
import type { IdentityVerifier, ReceiptVerifier } from '../verifiers/verifiers';

export interface RouteContext {
  addRoute: AddRoute;
  store: Store;
  sessionTokens: SessionTokens;
  identityVerifier: IdentityVerifier;
  receiptVerifier: ReceiptVerifier;
  salesContact: string | null;
}

/** Returns the caller's Account after a request has changed it. */
export async function reloadAccount({ store, salesContact }: RouteContext, caller: Caller): Promise<Account> {
  return buildAccount(await loadCaller(store, caller.session.id), salesContact);
}
