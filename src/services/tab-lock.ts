/** Lets one browser tab run the app, because a second tab cannot open the database. */
export interface TabLock {
  /** Resolves to false while another tab holds the lock. */
  tryAcquire(): Promise<boolean>;
  /** Makes the other tab release the lock, and resolves once this tab holds it. */
  takeOver(): Promise<void>;
  /** True while this tab reloads because another tab called takeOver. */
  isHandingOver(): boolean;
}
