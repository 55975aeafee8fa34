import type { ConnectOptions, LinkListener } from '@/scale/scale-link';

import { FakeScale } from '../../dev/services/fake-scale';
import { createWeightFrame, encodeText } from '../../dev/services/scale-frames';
import type { SimulationEvent } from '../../dev/simulation/cart-simulator';
import type { CartWorkday } from './cart-workday';
import type { Interval } from './fault-schedule';
import type { GroundTruth } from './ground-truth';

/** Sends the readings of a workday as indicator frames, and logs when the app was connected to receive them. */
export class SimulatedScale extends FakeScale {
  readonly groundTruth: GroundTruth;
  private attempt: { listener: LinkListener; connection: Interval | null } | null = null;
  private nextEvent: SimulationEvent | undefined;

  constructor(private readonly workday: CartWorkday) {
    super();
    this.groundTruth = { grainLbBySecond: workday.grainLbBySecond, unloads: [], readings: [], connections: [] };
    this.nextEvent = workday.events.next().value;
  }

  override connect(_scaleDeviceId: string, _options: ConnectOptions, listener: LinkListener): () => void {
    this.attempt = { listener, connection: null };
    return () => {
      this.attempt = null;
    };
  }

  advanceTo(timeMs: number, isInRange: boolean): void {
    if (!isInRange) this.attempt?.listener.onFailure('unreachable');
    while (this.nextEvent && (this.nextEvent.type !== 'weight' || this.nextEvent.timeMs <= timeMs)) {
      const event = this.nextEvent;
      if (event.type === 'weight' && isInRange) this.sendWeight(event.rawLb, timeMs);
      if (event.type === 'trueUnload') {
        this.groundTruth.unloads.push({ startMs: event.startedAtMs, endMs: event.endedAtMs, weightLb: event.weightLb });
      }
      this.nextEvent = this.workday.events.next().value;
    }
  }

  private sendWeight(rawLb: number, timeMs: number): void {
    const { attempt } = this;
    if (!attempt) return;
    if (!attempt.connection) {
      attempt.connection = { startMs: timeMs, endMs: timeMs };
      this.groundTruth.connections.push(attempt.connection);
      attempt.listener.onOpen();
    }
    attempt.connection.endMs = timeMs;
    this.groundTruth.readings.push({ timeMs, rawLb });
    attempt.listener.onBytes(encodeText(createWeightFrame(rawLb)));
  }
}
