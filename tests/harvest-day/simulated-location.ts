import { remove } from 'es-toolkit';

import { POSITION_TIMEOUT_MS, type Position } from '@/services/location';

import type { Random } from '../../dev/random';
import { FakeLocation } from '../../dev/services/fake-location';

/** Answers each request late, and with a unique position that identifies the request. */
export class SimulatedLocation extends FakeLocation {
  readonly deliveredPositions: Position[] = [];
  private requests: { dueAtMs: number; resolve(position: Position): void }[] = [];

  constructor(private readonly random: Random) {
    super();
  }

  get isFixPending(): boolean {
    return this.requests.length > 0;
  }

  override getPosition(): Promise<Position> {
    const dueAtMs = Date.now() + this.random.getUniform(0, POSITION_TIMEOUT_MS);
    return new Promise((resolve) => this.requests.push({ dueAtMs, resolve }));
  }

  deliverDueFixes(): void {
    for (const { resolve } of remove(this.requests, ({ dueAtMs }) => dueAtMs <= Date.now())) {
      const position = { lat: this.random.getUniform(42, 42.1), lon: this.random.getUniform(-93.8, -93.7) };
      this.deliveredPositions.push(position);
      resolve(position);
    }
  }

  cancelRequests(): void {
    this.requests = [];
  }
}
