import { toByteArray } from 'base64-js';
import { noop, withTimeout } from 'es-toolkit';
import type { Subscription } from 'react-native-ble-plx';

import type { LinkFailure, LinkListener } from '../scale-link';
import { BLE_ERROR_CODES, type BleClient } from './ble-client';
import { findSerialTransport } from './serial-transports';

const DISCOVERY_TIMEOUT_MS = 20_000;
/** On iOS a cancellation resolves with the disconnect event, which may never arrive. */
const CANCEL_TIMEOUT_MS = 3000;

/** One connection attempt and the connection that results from it. */
export class BleConnection {
  private isClosed = false;
  private resolveClosed = noop;
  private readonly closed = new Promise<void>((resolve) => (this.resolveClosed = resolve));
  private readonly subscriptions: Subscription[] = [];

  constructor(
    private readonly deviceId: string,
    private readonly listener: LinkListener,
  ) {}

  /** Resolves once the connection has ended and its native resources are released. Never rejects. */
  async run(client: BleClient, timeoutMs: number | undefined): Promise<void> {
    if (this.isClosed) return;
    const opening = this.open(client, timeoutMs).catch(() => this.fail('unreachable'));
    await this.closed;
    for (const subscription of this.subscriptions) subscription.remove();
    // Also after a failed attempt: Android otherwise repeats GATT error 133.
    await this.cancel(client);
    await opening;
  }

  close(): void {
    this.isClosed = true;
    this.resolveClosed();
  }

  fail(failure: LinkFailure): void {
    if (this.isClosed) return;
    this.close();
    this.listener.onFailure(failure);
  }

  private async open(client: BleClient, timeoutMs: number | undefined): Promise<void> {
    await client.connectToDevice(this.deviceId, timeoutMs === undefined ? {} : { timeout: timeoutMs });
    // The first cancellation can precede the native connect call, and then has no effect.
    if (this.isClosed) return this.cancel(client);

    const device = await withTimeout(
      () => client.discoverAllServicesAndCharacteristicsForDevice(this.deviceId),
      DISCOVERY_TIMEOUT_MS,
    );
    if (this.isClosed) return;
    const transport = findSerialTransport(device.serviceUUIDs);
    if (!transport) return this.fail('unsupportedDevice');

    const { serviceUuid, characteristicUuid } = transport;
    this.subscriptions.push(
      client.onDeviceDisconnected(this.deviceId, () => void this.handleDisconnectEvent(client)),
      client.monitorCharacteristicForDevice(this.deviceId, serviceUuid, characteristicUuid, (error, characteristic) => {
        if (error?.errorCode === BLE_ERROR_CODES.characteristicNotFound) this.fail('unsupportedDevice');
        else if (error) this.fail('unreachable');
        else if (characteristic?.value && !this.isClosed) this.listener.onBytes(toByteArray(characteristic.value));
      }),
    );
    this.listener.onOpen();
  }

  private async handleDisconnectEvent(client: BleClient): Promise<void> {
    // The event can be a late or repeated report of the previous connection's end.
    const isConnected = await client.isDeviceConnected(this.deviceId).catch(() => false);
    if (!isConnected) this.fail('unreachable');
  }

  private async cancel(client: BleClient): Promise<void> {
    // The library rejects when there is nothing to cancel.
    await withTimeout(() => client.cancelDeviceConnection(this.deviceId), CANCEL_TIMEOUT_MS).catch(noop);
  }
}
