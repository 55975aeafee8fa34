import { HOUR_MS } from '@cartload/domain/durations';

const MAX_AGE_MS = 2 * HOUR_MS;
/** Two hours of the longest indicator frame at 10 per second. A faster source shortens the log. */
export const MAX_LOG_CHARACTER_COUNT = 5_000_000;
/** Rows are joined and dropped in segments of this duration. */
const SEGMENT_DURATION_MS = 10_000;

interface Segment {
  startedAtMs: number;
  wasLinkOpen: boolean;
  rows: string[];
  characterCount: number;
}

/** The scale's recent output, in the trace format that `npm run replay-traces` reads. It is held in memory. */
export class WeightLog {
  private readonly segments: Segment[] = [];
  private characterCount = 0;
  private isLinkOpen = false;

  addConnect(timeMs: number): void {
    this.addDisconnect(timeMs);
    this.addRow(timeMs, 'connect', '');
    this.isLinkOpen = true;
  }

  addDisconnect(timeMs: number): void {
    if (this.isLinkOpen) this.addRow(timeMs, 'disconnect', '');
    this.isLinkOpen = false;
  }

  addBytes(bytes: Uint8Array, timeMs: number): void {
    this.addRow(timeMs, 'bytes', Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(''));
  }

  addWeight(rawLb: number, timeMs: number): void {
    this.addRow(timeMs, 'weight', rawLb.toFixed(2));
  }

  /** Returns null when the log is empty. */
  getStartTimeMs(nowMs: number): number | null {
    this.dropOldSegments(nowMs);
    return this.segments[0]?.startedAtMs ?? null;
  }

  formatCsv(nowMs: number): string {
    this.dropOldSegments(nowMs);
    const [firstSegment] = this.segments;
    // A replay ignores rows before a `connect`, and the original one may have been dropped.
    const connectRow = firstSegment?.wasLinkOpen ? `${firstSegment.startedAtMs},connect,\n` : '';
    return `timeMs,event,value\n${connectRow}${this.segments.flatMap((segment) => segment.rows).join('')}`;
  }

  private addRow(timeMs: number, event: string, value: string): void {
    const row = `${timeMs},${event},${value}\n`;
    const segment = this.getSegment(timeMs);
    segment.rows.push(row);
    segment.characterCount += row.length;
    this.characterCount += row.length;
    this.dropOldSegments(timeMs);
  }

  private getSegment(timeMs: number): Segment {
    const lastSegment = this.segments.at(-1);
    if (lastSegment && Math.abs(timeMs - lastSegment.startedAtMs) < SEGMENT_DURATION_MS) return lastSegment;
    if (lastSegment) lastSegment.rows = [lastSegment.rows.join('')];
    const segment: Segment = { startedAtMs: timeMs, wasLinkOpen: this.isLinkOpen, rows: [], characterCount: 0 };
    this.segments.push(segment);
    return segment;
  }

  private dropOldSegments(nowMs: number): void {
    for (let oldest = this.segments[0]; oldest; oldest = this.segments[0]) {
      if (nowMs - oldest.startedAtMs <= MAX_AGE_MS && this.characterCount <= MAX_LOG_CHARACTER_COUNT) return;
      this.characterCount -= oldest.characterCount;
      this.segments.shift();
    }
  }
}
