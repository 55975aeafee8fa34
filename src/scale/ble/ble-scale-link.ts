import { Mutex } from 'async-mutex';
import { memoize, noop } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import type { BleError, Device, State } from 'react-native-ble-plx';

import type {
  BluetoothStatus,
  ConnectOptions,
  LinkListener,
  NearbyDevice,
  ScaleLink,
  ScanListener,
} from '../scale-link';
import { BLE_ERROR_CODES, LOW_LATENCY_SCAN_MODE, type BleClient } from './ble-client';
import { BleConnection } from './ble-connection';
import { findSerialTransport } from './serial-transports';

const USER_CONNECT_TIMEOUT_MS = 15_000;
/**
 * On iOS a pending connect wakes a suspended app when the scale returns. On Android the native timeout is the event
 * that starts the next attempt while JavaScript timers are paused.
 */
const AUTOMATIC_CONNECT_TIMEOUTS_MS = { ios: undefined, android: 5000 };

const STATUS_BY_STATE: Record<`${State}`, BluetoothStatus> = {
  PoweredOn: 'ready',
  // The brief state of a new client on iOS. scan and connect wait for it to end.
  Unknown: 'ready',
  PoweredOff: 'off',
  Resetting: 'off',
  Unauthorized: 'permissionDenied',
  Unsupported: 'unsupported',
};

export interface BluetoothPermission {
  getStatus(): Promise<'granted' | 'permissionRequired' | 'permissionDenied'>;
  request(): Promise<void>;
}

interface BleScaleLinkOptions {
  /** Called once, and not before permission is granted, because on iOS it shows the system prompt. */
  createClient(): BleClient;
  permission: BluetoothPermission;
  platform: 'ios' | 'android';
}

export class BleScaleLink implements ScaleLink {
  private client: BleClient | null = null;
  private readonly events = new EventEmitter<{ stateChange: [] }>();
  /** On Android a second connectToDevice call drops the device's existing connection. */
  private readonly getDeviceMutex = memoize((_deviceId: string) => new Mutex());

  constructor(private readonly options: BleScaleLinkOptions) {}

  async getStatus(): Promise<BluetoothStatus> {
    const permissionStatus = await this.options.permission.getStatus();
    return permissionStatus === 'granted' ? STATUS_BY_STATE[await this.getClient().state()] : permissionStatus;
  }

  requestPermission(): Promise<void> {
    return this.options.permission.request();
  }

  onStatusChange(listener: () => void): () => void {
    this.events.on('stateChange', listener);
    return () => void this.events.off('stateChange', listener);
  }

  scan(listener: ScanListener): () => void {
    let isStopped = false;

    function handleError(error: Partial<BleError>): void {
      if (isStopped) return;
      listener.onFailure(error.errorCode === BLE_ERROR_CODES.locationServicesDisabled ? 'locationOff' : 'failed');
    }

    async function startScan(client: BleClient): Promise<void> {
      if (isStopped) return;
      // No service filter, because many bridges do not advertise their service. Android's default low-power mode
      // listens only briefly, and can miss a bridge that advertises about once a second.
      await client.startDeviceScan(null, { scanMode: LOW_LATENCY_SCAN_MODE }, (error, device) => {
        if (error) handleError(error);
        else if (device) listener.onDevice(createNearbyDevice(device));
      });
    }

    this.getPoweredOnClient().then(startScan).catch(handleError);
    return () => {
      if (!isStopped) this.client?.stopDeviceScan().catch(noop);
      isStopped = true;
    };
  }

  connect(scaleDeviceId: string, { isUserWaiting }: ConnectOptions, listener: LinkListener): () => void {
    const timeoutMs = isUserWaiting ? USER_CONNECT_TIMEOUT_MS : AUTOMATIC_CONNECT_TIMEOUTS_MS[this.options.platform];
    const connection = new BleConnection(scaleDeviceId, listener);
    this.getDeviceMutex(scaleDeviceId)
      .runExclusive(async () => connection.run(await this.getPoweredOnClient(), timeoutMs))
      .catch(() => connection.fail('unreachable'));
    return () => connection.close();
  }

  private getClient(): BleClient {
    if (!this.client) {
      this.client = this.options.createClient();
      // With emitCurrentState, the library can leave a rejection unhandled.
      this.client.onStateChange(() => this.events.emit('stateChange'), false);
    }
    return this.client;
  }

  private async getPoweredOnClient(): Promise<BleClient> {
    const permissionStatus = await this.options.permission.getStatus();
    if (permissionStatus !== 'granted') throw new Error(`Bluetooth permission status is ${permissionStatus}`);
    const state = await this.waitForKnownState();
    if (state !== 'PoweredOn') throw new Error(`Bluetooth state is ${state}`);
    return this.getClient();
  }

  private async waitForKnownState(): Promise<`${State}`> {
    let removeListener = noop;
    const knownState = new Promise<`${State}`>((resolve, reject) => {
      const readState = () => {
        this.getClient()
          .state()
          .then((state: `${State}`) => state !== 'Unknown' && resolve(state), reject);
      };
      removeListener = this.onStatusChange(readState);
      readState();
    });
    return knownState.finally(removeListener);
  }
}

function createNearbyDevice({ id, localName, name, rssi, serviceUUIDs }: Device): NearbyDevice {
  // iOS caches `name` across a rename, and some bridges pad their name with NUL or end it with CR LF.
  const printableName = (localName ?? name ?? '').replace(/[\x00-\x1f]/g, '').trim();
  return {
    id,
    name: printableName || null,
    // Core Bluetooth reports 127 when the strength is unavailable.
    rssiDbm: rssi !== null && rssi < 0 ? rssi : null,
    hasKnownService: findSerialTransport(serviceUUIDs) !== undefined,
  };
}
