import type { MassUnit } from '@cartload/domain/units';

import type { FrameFormat } from './decoders/frame-format';
import type { DecoderStatistics } from './decoders/stream-decoder';
import type { ScaleConnection } from './scale-connection';
import type { ScaleEvent, ScaleReading } from './scale-events';
import { WeightLog } from './weight-log';

/** Readings older than this are not shown, and the sample rate is averaged over it. */
const RECENT_WINDOW_MS = 3000;

export type IndicatorReading = Exclude<ScaleReading, { type: 'moisture' }>;

export function getReadingUnit(reading: IndicatorReading): MassUnit {
  return reading.type === 'weight' && reading.basis.startsWith('kg') ? 'kg' : 'lb';
}

export interface DiagnosticsSnapshot {
  format: FrameFormat | null;
  samplesPerSecond: number | null;
  rejectedFrameCount: number;
  reading: IndicatorReading | null;
  moisturePct: number | null;
  /** Null when the weight log is empty. */
  logStartTimeMs: number | null;
}

/** Observes a connection for as long as it exists. The counters restart when another scale is paired. */
export class ScaleDiagnostics {
  private readonly weightLog = new WeightLog();
  private statistics: DecoderStatistics = { format: null, rejectedFrameCount: 0 };
  /** The combined statistics of the scale's earlier connections. */
  private earlierStatistics = this.statistics;
  private readonly recentReadings: ScaleReading[] = [];

  constructor(private readonly connection: ScaleConnection) {
    connection.subscribe((event) => this.handleEvent(event));
    connection.linkEvents.on('open', (statistics) => {
      if (statistics !== this.statistics) this.earlierStatistics = this.getTotalStatistics();
      this.statistics = statistics;
      this.weightLog.addConnect(Date.now());
    });
    connection.linkEvents.on('bytes', (bytes, timeMs) => {
      if (!this.isUnitlessKg()) this.weightLog.addBytes(bytes, timeMs);
    });
    connection.state.subscribe(({ pairing }, { pairing: previousPairing }) => {
      if (pairing?.scaleDeviceId === previousPairing?.scaleDeviceId) return;
      this.statistics = { format: null, rejectedFrameCount: 0 };
      this.earlierStatistics = this.statistics;
    });
  }

  getSnapshot(): DiagnosticsSnapshot {
    const nowMs = Date.now();
    this.dropOldReadings(nowMs);
    const frames = this.recentReadings.filter((reading) => reading.type !== 'moisture');
    const spanMs = (frames.at(-1)?.timeMs ?? 0) - (frames[0]?.timeMs ?? 0);
    return {
      ...this.getTotalStatistics(),
      samplesPerSecond: spanMs > 0 ? ((frames.length - 1) * 1000) / spanMs : null,
      reading: frames.at(-1) ?? null,
      moisturePct: this.recentReadings.filter((reading) => reading.type === 'moisture').at(-1)?.moisturePct ?? null,
      logStartTimeMs: this.weightLog.getStartTimeMs(nowMs),
    };
  }

  formatWeightLog(): string {
    return this.weightLog.formatCsv(Date.now());
  }

  private handleEvent(event: ScaleEvent): void {
    if (event.type === 'disconnected') {
      this.weightLog.addDisconnect(event.timeMs);
      this.recentReadings.length = 0;
    } else if (event.type !== 'connected') {
      if (event.type === 'weight' && this.isUnitlessKg()) this.weightLog.addWeight(event.rawLb, event.timeMs);
      this.recentReadings.push(event);
      this.dropOldReadings(event.timeMs);
    }
  }

  /** A replay reads unitless bytes as pounds, so the log holds the converted weights instead. */
  private isUnitlessKg(): boolean {
    return (
      this.statistics.format?.hasUnit === false && this.connection.state.getState().pairing?.indicatorUnit === 'kg'
    );
  }

  private getTotalStatistics(): DecoderStatistics {
    return {
      format: this.statistics.format ?? this.earlierStatistics.format,
      rejectedFrameCount: this.statistics.rejectedFrameCount + this.earlierStatistics.rejectedFrameCount,
    };
  }

  private dropOldReadings(nowMs: number): void {
    while (this.recentReadings[0] && Math.abs(nowMs - this.recentReadings[0].timeMs) > RECENT_WINDOW_MS) {
      this.recentReadings.shift();
    }
  }
}
