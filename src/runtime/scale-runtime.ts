import type { MassUnit } from '@cartload/domain/units';
import type { StoreApi } from 'zustand/vanilla';

import { startBackgroundRecording } from '@/scale/background-recording';
import { createDeviceAccess, type DeviceAccess } from '@/scale/device-access';
import { PairingManager } from '@/scale/pairing-manager';
import { ScaleConnection } from '@/scale/scale-connection';
import { ScaleDiagnostics } from '@/scale/scale-diagnostics';
import type { ScaleConnectionState, ScaleEvent, ScalePairing } from '@/scale/scale-events';

import type { CoreRuntime } from './core-runtime';
import type { RuntimePart } from './runtime-part';

export interface ScaleRuntime {
  scale: {
    state: StoreApi<ScaleConnectionState>;
    /** While the scale is connected, listener receives a `connected` event before this call returns. */
    subscribe(listener: (event: ScaleEvent) => void): () => void;
    /**
     * Stores pairing and starts connecting. A `record` pairing takes over cartId, or creates a cart when cartId is
     * null. The default is the cart that this device already records for, if any.
     */
    pair(pairing: ScalePairing, cartId?: string | null): Promise<void>;
    connect(): void;
    disconnect(): void;
    /** Removes the pairing. The cart and its loads remain. */
    forget(): Promise<void>;
    setIndicatorUnit(indicatorUnit: MassUnit): Promise<void>;
    diagnostics: ScaleDiagnostics;
  };
  deviceAccess: DeviceAccess;
}

export async function startScaleRuntime(runtime: CoreRuntime): Promise<RuntimePart<ScaleRuntime>> {
  const { services, farmData, deviceId } = runtime;
  const deviceAccess = createDeviceAccess(services);
  const connection = new ScaleConnection(services.scaleLink);
  const diagnostics = new ScaleDiagnostics(connection);
  const pairingManager = new PairingManager(connection, farmData, deviceId);
  await pairingManager.restore();

  function handleSystemChange(): void {
    void deviceAccess.refresh();
    connection.checkDeadline();
  }

  const cleanups = [
    startBackgroundRecording(connection, services.backgroundExecution, deviceAccess),
    services.scaleLink.onStatusChange(handleSystemChange),
    services.backgroundExecution.onForegroundChange(handleSystemChange),
    farmData.catalog.subscribe((catalog, previousCatalog) => {
      pairingManager
        .handleCatalogChange(catalog, previousCatalog)
        .catch((error: unknown) => console.warn('Updating the scale pairing failed', error));
    }),
    () => connection.closeAttempt(),
  ];
  await deviceAccess.refresh();

  const scale: ScaleRuntime['scale'] = {
    state: connection.state,
    subscribe: (listener) => connection.subscribe(listener),
    pair: (pairing, cartId) => pairingManager.pair(pairing, cartId),
    connect: () => connection.connect({ isUserWaiting: true }),
    disconnect: () => connection.disconnect(),
    forget: () => pairingManager.forget(),
    setIndicatorUnit: (indicatorUnit) => pairingManager.setIndicatorUnit(indicatorUnit),
    diagnostics,
  };

  return {
    members: { scale, deviceAccess },
    async stop() {
      for (const cleanup of cleanups) cleanup();
    },
  };
}
