import type { Account } from '@cartload/domain/api/account';

export interface SessionState {
  /** `signedOut` shows Sign-in. `local` is "Use without account". */
  status: 'signedOut' | 'local' | 'signedIn';
  /** The last known account; null unless status is `signedIn`. */
  account: Account | null;
}
