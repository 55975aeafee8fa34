// A stand-in for react-native-ble-plx's BleManager with one bridge in range, written from the library's source. It
// reproduces the behaviors that the link must handle, and proves nothing about a real radio.
import { EventEmitter } from 'eventemitter3';

export const BRIDGE_ID = 'C4:BE:84:00:11:22';

export const BRIDGE_PROFILES = {
  'Nordic UART': ['6e400001-b5a3-f393-e0a9-e50e24dcca9e', '6e400003-b5a3-f393-e0a9-e50e24dcca9e'],
  'HM-10': ['0000ffe0-0000-1000-8000-00805f9b34fb', '0000ffe1-0000-1000-8000-00805f9b34fb'],
  Microchip: ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-1e4d-4bd9-ba61-23c647249616'],
};

const ERROR_CODES = {
  cancelled: 2,
  timedOut: 3,
  poweredOff: 102,
  connectionFailed: 200,
  notConnected: 205,
  notFound: 404,
};

type NativeListener = (error: object | null, value: object | null) => void;

function createError(name: keyof typeof ERROR_CODES): Error {
  return Object.assign(new Error(name), { errorCode: ERROR_CODES[name] });
}

export class FakeBleManager {
  profile = BRIDGE_PROFILES['Nordic UART'];
  isConnected = false;
  isScanning = false;
  /** GATT error 133: every connect fails until cancelDeviceConnection is called. */
  hasGattError = false;
  /** The options of each connectToDevice call. */
  readonly connectOptions: { timeout?: number }[] = [];

  private isInRange = true;
  private pendingConnect: { resolve(): void; reject(error: Error): void } | null = null;
  private readonly events = new EventEmitter();

  constructor(private bluetoothState = 'PoweredOn') {}

  setBluetoothState(state: string): void {
    this.bluetoothState = state;
    this.events.emit('state', state);
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (isInRange) this.pendingConnect?.resolve();
    else this.endConnection();
  }

  emitNotification(bytes: Uint8Array): void {
    this.events.emit('notification', null, { value: Buffer.from(bytes).toString('base64') });
  }

  emitDisconnect(): void {
    this.events.emit('disconnect', null, { id: BRIDGE_ID });
  }

  emitScanResult(error: object | null, device: object | null): void {
    const defaults = { id: BRIDGE_ID, name: null, localName: null, rssi: -60, serviceUUIDs: null };
    this.events.emit('scan', error, device && { ...defaults, ...device });
  }

  async state(): Promise<string> {
    return this.bluetoothState;
  }

  onStateChange(listener: NativeListener) {
    return this.addListener('state', listener);
  }

  async startDeviceScan(serviceUuids: string[] | null, _options: unknown, listener: NativeListener): Promise<void> {
    if (this.bluetoothState !== 'PoweredOn') throw createError('poweredOff');
    this.isScanning = true;
    // A filtered scan misses a bridge that does not advertise its service.
    if (serviceUuids === null) this.events.on('scan', listener);
  }

  async stopDeviceScan(): Promise<void> {
    this.isScanning = false;
    this.events.removeAllListeners('scan');
  }

  async connectToDevice(_deviceId: string, options: { timeout?: number }): Promise<void> {
    this.connectOptions.push(options);
    if (await this.isDeviceConnected()) this.endConnection();
    try {
      if (this.hasGattError) throw createError('connectionFailed');
      if (!this.isInRange) await this.waitUntilInRange(options.timeout);
      this.isConnected = true;
    } catch (error) {
      this.emitDisconnect();
      throw error;
    }
  }

  async cancelDeviceConnection(): Promise<void> {
    this.hasGattError = false;
    this.pendingConnect?.reject(createError('cancelled'));
    if (!this.isConnected) throw createError('notConnected');
    this.endConnection();
  }

  async isDeviceConnected(): Promise<boolean> {
    return this.isConnected;
  }

  onDeviceDisconnected(_deviceId: string, listener: NativeListener) {
    return this.addListener('disconnect', listener);
  }

  async discoverAllServicesAndCharacteristicsForDevice() {
    if (!this.isConnected) throw createError('notConnected');
    return { serviceUUIDs: ['00001800-0000-1000-8000-00805f9b34fb', this.profile[0]] };
  }

  monitorCharacteristicForDevice(
    _deviceId: string,
    _serviceUuid: string,
    characteristicUuid: string,
    listener: NativeListener,
  ) {
    const emitError = (error: Error) => void Promise.resolve().then(() => listener(error, null));
    if (characteristicUuid !== this.profile[1]) emitError(createError('notFound'));
    const subscription = this.addListener('notification', listener);
    return {
      remove() {
        subscription.remove();
        emitError(createError('cancelled'));
      },
    };
  }

  private async waitUntilInRange(timeoutMs: number | undefined): Promise<void> {
    const timer = timeoutMs && setTimeout(() => this.pendingConnect?.reject(createError('timedOut')), timeoutMs);
    try {
      await new Promise<void>((resolve, reject) => (this.pendingConnect = { resolve, reject }));
    } finally {
      clearTimeout(timer);
      this.pendingConnect = null;
    }
  }

  private endConnection(): void {
    if (!this.isConnected) return;
    this.isConnected = false;
    this.emitDisconnect();
  }

  private addListener(eventName: string, listener: NativeListener) {
    this.events.on(eventName, listener);
    return { remove: () => void this.events.off(eventName, listener) };
  }
}
