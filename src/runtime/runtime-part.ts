/** A started subsystem. */
export interface RuntimePart<Members> {
  members: Members;
  /** Removes the subsystem's timers and listeners. It writes nothing, so it is equivalent to a process kill. */
  stop(): Promise<void>;
}
