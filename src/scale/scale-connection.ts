// Keeps one connection to the paired scale and turns its bytes into ScaleEvents. A link that delivers no weight or
// fault frame is never announced as connected, so a powered bridge on a switched-off indicator emits no events.
import { EventEmitter } from 'eventemitter3';
import { createStore } from 'zustand/vanilla';

import { Deadline } from './deadline';
import { createStreamDecoder, type DecoderStatistics, type StreamDecoder } from './decoders/stream-decoder';
import type { ScaleConnectionState, ScaleEvent, ScalePairing, ScaleProblem, ScaleReading } from './scale-events';
import type { ConnectOptions, ScaleLink } from './scale-link';

const RETRY_INTERVAL_MS = 5000;
/** Ten frames of the slowest indicator. The Bluetooth library reports some disconnects late or never. */
const DATA_TIMEOUT_MS = 10_000;

interface Attempt {
  startedAtMs: number;
  decoder: StreamDecoder;
  hasReceivedBytes: boolean;
  close(): void;
}

export class ScaleConnection {
  readonly state = createStore<ScaleConnectionState>(() => ({ pairing: null, status: 'idle', problem: null }));
  /** The undecoded traffic, for diagnostics. */
  readonly linkEvents = new EventEmitter<{ open: [DecoderStatistics]; bytes: [Uint8Array, timeMs: number] }>();

  private readonly events = new EventEmitter<{ event: [ScaleEvent] }>();
  /** The data timeout while the link is open, and the next retry between attempts. */
  private readonly deadline = new Deadline();
  private attempt: Attempt | null = null;
  private lastFrameTimeMs = 0;
  private isRetryPaused = false;

  constructor(private readonly link: ScaleLink) {}

  /** A listener added while the scale is connected first receives a `connected` event. */
  subscribe(listener: (event: ScaleEvent) => void): () => void {
    if (this.isConnected) listener({ type: 'connected', timeMs: Date.now() });
    this.events.on('event', listener);
    return () => void this.events.off('event', listener);
  }

  connect(options: ConnectOptions): void {
    const { pairing } = this.state.getState();
    if (!pairing || this.isConnected) return;
    this.startAttempt(pairing, options);
    this.state.setState({ status: 'connecting', problem: null });
  }

  disconnect(): void {
    this.closeAttempt();
    this.leaveConnectedStatus({ status: 'idle', problem: null }, true);
  }

  /** Runs a data timeout or retry that a paused timer has missed. */
  checkDeadline(): void {
    this.deadline.expireIfDue();
  }

  /** A pending attempt is not cancelled: on iOS it uses no power and wakes the app when the scale returns. */
  setRetryPaused(isRetryPaused: boolean): void {
    const isResuming = this.isRetryPaused && !isRetryPaused;
    this.isRetryPaused = isRetryPaused;
    if (isResuming) this.retry();
  }

  /** Closes the link and cancels its timeout, without an event or a change of state. */
  closeAttempt(): void {
    this.deadline.cancel();
    this.attempt?.close();
    this.attempt = null;
  }

  private get isConnected(): boolean {
    return this.state.getState().status === 'connected';
  }

  private retry(): void {
    const { pairing, status } = this.state.getState();
    if (!pairing || status !== 'connecting' || this.attempt || this.isRetryPaused) return;
    this.startAttempt(pairing, { isUserWaiting: false });
  }

  private startAttempt(pairing: ScalePairing, options: ConnectOptions): void {
    this.closeAttempt();
    const attempt: Attempt = {
      startedAtMs: Date.now(),
      decoder: createStreamDecoder(pairing.indicatorUnit),
      hasReceivedBytes: false,
      close: this.link.connect(pairing.scaleDeviceId, options, {
        onOpen: () => {
          this.linkEvents.emit('open', attempt.decoder.statistics);
          this.restartDataTimeout(attempt);
        },
        onBytes: (bytes) => this.handleBytes(attempt, bytes),
        onFailure: (failure) => this.handleFailure(attempt, failure),
      }),
    };
    this.attempt = attempt;
  }

  private restartDataTimeout(attempt: Attempt): void {
    attempt.hasReceivedBytes = false;
    this.deadline.start(DATA_TIMEOUT_MS, () => {
      const silenceProblem = this.isConnected ? 'unreachable' : 'noData';
      this.handleFailure(attempt, attempt.hasReceivedBytes ? 'unreadableData' : silenceProblem);
    });
  }

  private handleBytes(attempt: Attempt, bytes: Uint8Array): void {
    const timeMs = Date.now();
    // The data timeout passed while timers were paused. The link works, but listeners must see the gap.
    if (this.isConnected && timeMs - this.lastFrameTimeMs >= DATA_TIMEOUT_MS) {
      this.leaveConnectedStatus({ status: 'connecting', problem: 'unreachable' }, false);
      this.linkEvents.emit('open', attempt.decoder.statistics);
    }
    attempt.hasReceivedBytes = true;
    const readings = attempt.decoder.decodeChunk(bytes, timeMs);
    this.linkEvents.emit('bytes', bytes, timeMs);
    for (const reading of readings) {
      if (this.attempt === attempt) this.handleReading(attempt, reading);
    }
    this.checkDeadline();
  }

  private handleReading(attempt: Attempt, reading: ScaleReading): void {
    if (reading.type !== 'moisture') {
      this.lastFrameTimeMs = reading.timeMs;
      this.restartDataTimeout(attempt);
      if (!this.isConnected) {
        this.state.setState({ status: 'connected', problem: null });
        this.events.emit('event', { type: 'connected', timeMs: reading.timeMs });
      }
    }
    if (this.isConnected) this.events.emit('event', reading);
  }

  private handleFailure(attempt: Attempt, problem: ScaleProblem): void {
    // After a drop the next attempt is immediate, because iOS suspends an app that has no pending connect.
    const elapsedMs = this.isConnected ? RETRY_INTERVAL_MS : Math.abs(Date.now() - attempt.startedAtMs);
    // Many bridges accept one connection, which a watching device must leave to the recording device.
    const isRecording = this.state.getState().pairing?.role === 'record';
    this.closeAttempt();
    this.leaveConnectedStatus({ status: isRecording ? 'connecting' : 'idle', problem }, false);

    if (!isRecording) return;
    if (elapsedMs >= RETRY_INTERVAL_MS) this.retry();
    else this.deadline.start(RETRY_INTERVAL_MS - elapsedMs, () => this.retry());
  }

  private leaveConnectedStatus(nextState: Omit<ScaleConnectionState, 'pairing'>, isUserRequested: boolean): void {
    const wasConnected = this.isConnected;
    this.state.setState(nextState);
    if (wasConnected) this.events.emit('event', { type: 'disconnected', timeMs: Date.now(), isUserRequested });
  }
}
