/** A timeout that a native event can also expire, because Android pauses JavaScript timers in the background. */
export class Deadline {
  private pending: { startedAtMs: number; durationMs: number; onExpired(): void } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Replaces the pending timeout. */
  start(durationMs: number, onExpired: () => void): void {
    this.cancel();
    this.pending = { startedAtMs: Date.now(), durationMs, onExpired };
    this.timer = setTimeout(() => this.expire(), durationMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.pending = null;
  }

  expireIfDue(): void {
    // The absolute value keeps a clock that was set back from postponing the timeout.
    if (this.pending && Math.abs(Date.now() - this.pending.startedAtMs) >= this.pending.durationMs) this.expire();
  }

  private expire(): void {
    const expired = this.pending;
    this.cancel();
    expired?.onExpired();
  }
}
