// Stores the pairing and keeps it consistent with the carts: a device whose role is `record` has exactly one cart.
import type { MassUnit } from '@cartload/domain/units';
import { Mutex } from 'async-mutex';

import type { FarmData } from '@/db/farm-data';
import type { FarmScope } from '@/db/farm-scope';
import {
  createDeviceCart,
  findDeviceCart,
  readDeviceCart,
  releaseDeviceCart,
  takeOverCart,
} from '@/db/repositories/carts';
import { findById, type Catalog } from '@/db/repositories/catalog';
import { defineDeviceValue } from '@/db/repositories/device-state';

import type { ScaleConnection } from './scale-connection';
import type { ScalePairing } from './scale-events';

const storedPairing = defineDeviceValue<ScalePairing>('scalePairing');

export class PairingManager {
  private readonly mutex = new Mutex();

  constructor(
    private readonly connection: ScaleConnection,
    private readonly farmData: FarmData,
    private readonly deviceId: string,
  ) {}

  /** Loads the stored pairing, and connects when this device records. */
  async restore(): Promise<void> {
    const pairing = await this.farmData.read(storedPairing.get);
    this.connection.state.setState({ pairing });
    if (pairing?.role !== 'record') return;
    if (this.getDeviceCartId()) this.connection.connect({ isUserWaiting: false });
    else await this.switchToWatching(pairing);
  }

  pair(pairing: ScalePairing, cartId = this.getDeviceCartId()): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.replacePairing(pairing, cartId);
      this.connection.connect({ isUserWaiting: true });
    });
  }

  forget(): Promise<void> {
    return this.mutex.runExclusive(() => this.replacePairing(null, null));
  }

  async setIndicatorUnit(indicatorUnit: MassUnit): Promise<void> {
    const { pairing } = this.connection.state.getState();
    if (pairing && pairing.indicatorUnit !== indicatorUnit) await this.pair({ ...pairing, indicatorUnit });
  }

  /** Handles a sync or a farm switch that left this device without its cart. */
  async handleCatalogChange(catalog: Catalog, previousCatalog: Catalog): Promise<void> {
    const previousCart = findDeviceCart(previousCatalog.carts, this.deviceId);
    if (!previousCart) return;
    await this.mutex.runExclusive(async () => {
      const { pairing } = this.connection.state.getState();
      if (pairing?.role !== 'record' || this.getDeviceCartId()) return;
      if (findById(catalog.carts, previousCart.id)) return this.switchToWatching(pairing);
      await this.farmData.write(async (scope) => {
        const hasCart = (await readDeviceCart(scope, this.deviceId)) !== null;
        if (!hasCart) await this.assignCart(scope, pairing, null);
      });
    });
  }

  private getDeviceCartId(): string | null {
    return findDeviceCart(this.farmData.catalog.getState().carts, this.deviceId)?.id ?? null;
  }

  private async switchToWatching(pairing: ScalePairing): Promise<void> {
    await this.replacePairing({ ...pairing, role: 'watch' }, null);
    this.connection.state.setState({ problem: 'takenOver' });
  }

  private async replacePairing(pairing: ScalePairing | null, cartId: string | null): Promise<void> {
    // Disconnected first, so that no weight from the previous scale is attributed to the next cart.
    this.connection.disconnect();
    await this.farmData.write(async (scope) => {
      await storedPairing.set(scope, pairing);
      if (pairing?.role === 'record') await this.assignCart(scope, pairing, cartId);
      else await releaseDeviceCart(scope, this.deviceId);
    });
    this.connection.state.setState({ pairing });
  }

  private async assignCart(scope: FarmScope, pairing: ScalePairing, cartId: string | null): Promise<void> {
    const scale = { scaleDeviceId: pairing.scaleDeviceId, scaleName: pairing.scaleName };
    if (cartId) await takeOverCart(scope, this.deviceId, cartId, scale);
    else await createDeviceCart(scope, this.deviceId, scale);
  }
}
