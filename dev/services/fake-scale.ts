import { clamp } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { IndicatorFault } from '@/scale/scale-events';
import type { BluetoothStatus, ConnectOptions, LinkListener, ScaleLink, ScanListener } from '@/scale/scale-link';

import { createDemoCartSamples } from '../simulation/demo-cart';
import { createUnitlessFrame, createWeightFrame, encodeText, FAULT_FRAMES } from './scale-frames';

export const FRAME_INTERVAL_MS = 200;
const DEFAULT_RATE_LB_PER_S = 1000;
const DEMO_SEED = 1;
const DEMO_MOISTURE_PCT = 17.2;

/** Fills and unloads by itself. */
export const DEMO_SCALE = { id: 'demo-scale', name: 'Demo scale', rssiDbm: -52, hasKnownService: true };
/** Follows setWeight, fill and unload. */
export const MANUAL_SCALE = { id: 'manual-scale', name: 'Simulator scale', rssiDbm: -71, hasKnownService: true };
const OTHER_DEVICE = { id: 'cab-radio', name: 'Cab radio', rssiDbm: -88, hasKnownService: false };

interface FakeScaleState {
  bluetoothStatus: BluetoothStatus;
  isInRange: boolean;
  /** `unreadable` is what a wrong baud rate produces. */
  output: 'weights' | 'unitless' | 'unreadable' | 'silent';
  fault: IndicatorFault | null;
  moisturePct: number | null;
}

/** Sends indicator frames as bytes on a timer, so the app's decoders run as they do with a real scale. */
export class FakeScale implements ScaleLink {
  readonly state = createStore<FakeScaleState>(() => ({
    bluetoothStatus: 'ready',
    isInRange: true,
    output: 'weights',
    fault: null,
    moisturePct: null,
  }));
  /** The status after the user answers the permission prompt. */
  promptResult: BluetoothStatus = 'ready';

  private readonly demoSamples = createDemoCartSamples(DEMO_SEED);
  private ramp = { startLb: 0, endLb: 0, startedAtMs: 0, rateLbPerS: 0 };

  getWeight(): number {
    const { startLb, endLb, startedAtMs, rateLbPerS } = this.ramp;
    const maxChangeLb = (Math.max(0, Date.now() - startedAtMs) / 1000) * rateLbPerS;
    return clamp(endLb, startLb - maxChangeLb, startLb + maxChangeLb);
  }

  setWeight(weightLb: number): void {
    this.ramp = { startLb: weightLb, endLb: weightLb, startedAtMs: Date.now(), rateLbPerS: 0 };
  }

  /** Starts adding amountLb, and returns the duration in milliseconds. */
  fill(amountLb: number, rateLbPerS = DEFAULT_RATE_LB_PER_S): number {
    const startLb = this.getWeight();
    this.ramp = { startLb, endLb: startLb + amountLb, startedAtMs: Date.now(), rateLbPerS };
    return Math.ceil((Math.abs(amountLb) / rateLbPerS) * 1000);
  }

  /** Starts removing amountLb, and returns the duration in milliseconds. */
  unload(amountLb: number, rateLbPerS = DEFAULT_RATE_LB_PER_S): number {
    return this.fill(-amountLb, rateLbPerS);
  }

  setMoisture(moisturePct: number | null): void {
    this.state.setState({ moisturePct });
  }

  setFault(fault: IndicatorFault | null): void {
    this.state.setState({ fault });
  }

  setOutput(output: FakeScaleState['output']): void {
    this.state.setState({ output });
  }

  setBluetoothStatus(bluetoothStatus: BluetoothStatus): void {
    this.state.setState({ bluetoothStatus });
  }

  /** Drops the connection, and fails every attempt until restoreLink. */
  dropLink(): void {
    this.state.setState({ isInRange: false });
  }

  restoreLink(): void {
    this.state.setState({ isInRange: true });
  }

  async getStatus(): Promise<BluetoothStatus> {
    return this.state.getState().bluetoothStatus;
  }

  async requestPermission(): Promise<void> {
    if (this.state.getState().bluetoothStatus === 'permissionRequired') this.setBluetoothStatus(this.promptResult);
  }

  onStatusChange(listener: () => void): () => void {
    return this.state.subscribe((state, previousState) => {
      if (state.bluetoothStatus !== previousState.bluetoothStatus) listener();
    });
  }

  scan(listener: ScanListener): () => void {
    const timer = setInterval(() => {
      if (this.isReachable()) [OTHER_DEVICE, DEMO_SCALE, MANUAL_SCALE].forEach((device) => listener.onDevice(device));
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  connect(scaleDeviceId: string, _options: ConnectOptions, listener: LinkListener): () => void {
    let isClosed = false;
    let closeStream: (() => void) | undefined;

    // A microtask, so that a test is connected without advancing its clock.
    void Promise.resolve().then(() => {
      if (isClosed) return;
      if (!this.isReachable()) listener.onFailure('unreachable');
      else if (scaleDeviceId === OTHER_DEVICE.id) listener.onFailure('unsupportedDevice');
      else closeStream = this.openStream(scaleDeviceId === DEMO_SCALE.id, listener);
      if (isClosed) closeStream?.();
    });

    return () => {
      isClosed = true;
      closeStream?.();
    };
  }

  private isReachable(): boolean {
    const { bluetoothStatus, isInRange } = this.state.getState();
    return bluetoothStatus === 'ready' && isInRange;
  }

  private openStream(isDemo: boolean, listener: LinkListener): () => void {
    const sendFrames = () => {
      const weightLb = isDemo ? this.demoSamples.next().value.weightLb : this.getWeight();
      const text = this.createFrames(weightLb, isDemo ? DEMO_MOISTURE_PCT : null);
      if (text) listener.onBytes(encodeText(text));
    };

    const timer = setInterval(sendFrames, FRAME_INTERVAL_MS);
    const unsubscribe = this.state.subscribe(() => {
      if (this.isReachable()) return;
      closeStream();
      listener.onFailure('unreachable');
    });
    function closeStream(): void {
      clearInterval(timer);
      unsubscribe();
    }

    listener.onOpen();
    sendFrames();
    return closeStream;
  }

  private createFrames(weightLb: number, defaultMoisturePct: number | null): string {
    const { output, fault, moisturePct } = this.state.getState();
    if (output === 'silent') return '';
    if (output === 'unreadable') return 'x~f`x~\r';
    const weightFrame = output === 'unitless' ? createUnitlessFrame(weightLb) : createWeightFrame(weightLb);
    const sentMoisturePct = moisturePct ?? defaultMoisturePct;
    return (fault ? FAULT_FRAMES[fault] : weightFrame) + (sentMoisturePct === null ? '' : `M,${sentMoisturePct}\n`);
  }
}
