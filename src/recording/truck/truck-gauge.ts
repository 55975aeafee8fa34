import { isEqual, sumBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FarmData } from '@/db/farm-data';
import { findById } from '@/db/repositories/catalog';
import { getTruckLoad, type TruckLoad } from '@/db/repositories/truck-loads';
import type { AlarmKind } from '@/services/alarm';

import type { Recorder } from '../recorder';
import { createTruckAlarm } from './truck-alarm';
import type { TruckFill } from './truck-fill';

/** Long enough for a truck to reach a nearby bin, dump and return. */
const IDLE_QUESTION_DELAY_MS = 10 * 60_000;

export interface TruckGauge {
  /** Null unless the selected truck has a capacity. */
  fill: StoreApi<TruckFill | null>;
  /** Answers that the truck still holds its load. */
  confirmLoad(): void;
  stop(): void;
}

export function startTruckGauge(
  farmData: FarmData,
  recorder: Recorder,
  raiseAlarm: (kind: AlarmKind) => void,
): TruckGauge {
  const fill = createStore<TruckFill | null>(() => null);
  const alarm = createTruckAlarm(raiseAlarm);
  let truck = findSelectedTruck();
  let storedLoad: TruckLoad | null = null;
  let askedAtMs: number | null = null;
  /** The lastLoadedAtMs that the last question was about, so one pause asks once. */
  let questionedLoadAtMs: number | null = null;
  let isReselected = false;

  function findSelectedTruck() {
    return findById(farmData.catalog.getState().trucks, recorder.setup.getState().selection.truckId);
  }

  function updateQuestion({ lastLoadedAtMs }: TruckLoad, isReceivingGrain: boolean): void {
    const nowMs = Date.now();
    if (lastLoadedAtMs === null) {
      askedAtMs = null;
    } else {
      const isIdle = !isReceivingGrain && nowMs - lastLoadedAtMs >= IDLE_QUESTION_DELAY_MS;
      if (isReselected || (isIdle && questionedLoadAtMs !== lastLoadedAtMs)) askedAtMs = nowMs;
      if (isIdle) questionedLoadAtMs = lastLoadedAtMs;
    }
    isReselected = false;
  }

  function updateFill(): void {
    if (!truck?.capacityLb || storedLoad?.truckId !== truck.id) return fill.setState(null, true);
    const { id: truckId, name: truckName, capacityLb } = truck;
    const { activeUnload } = recorder.live.getState();
    const unsavedLb = sumBy(recorder.writeStatus.getState().unsavedUnloads, ({ context, weightLb }) =>
      context.selection.truckId === truckId ? weightLb : 0,
    );
    const pendingLb = unsavedLb + (activeUnload?.unloadedLb ?? 0);
    const loadedLb = storedLoad.weightLb + pendingLb;

    if (activeUnload) alarm.checkFill(capacityLb - loadedLb, activeUnload.flowLbPerSecond);
    else alarm.reset();

    updateQuestion(storedLoad, pendingLb > 0);
    const lastGrainAtMs = pendingLb > 0 ? Infinity : (storedLoad.lastLoadedAtMs ?? 0);
    const question = askedAtMs === null ? null : { askedAtMs, hasLaterGrain: lastGrainAtMs > askedAtMs };
    const nextFill = { truckName, capacityLb, storedLoad, loadedLb, question };
    if (!isEqual(nextFill, fill.getState())) fill.setState(nextFill, true);
  }

  async function readStoredLoad(truckId: string): Promise<void> {
    const load = await farmData.read((scope) => getTruckLoad(scope, truckId));
    if (load.truckId !== storedLoad?.truckId || load.emptiedAt !== storedLoad.emptiedAt) {
      askedAtMs = null;
      alarm.reset();
    }
    storedLoad = load;
    updateFill();
  }

  function refreshTruck(): void {
    truck = findSelectedTruck();
    if (!truck?.capacityLb) return updateFill();
    readStoredLoad(truck.id).catch((error: unknown) => console.warn('Reading the truck load failed', error));
  }

  const unsubscribers = [
    recorder.live.subscribe(updateFill),
    farmData.onChange(refreshTruck),
    recorder.setup.subscribe(({ selection }, previous) => {
      if (selection.truckId === previous.selection.truckId) return;
      storedLoad = null;
      isReselected = true;
      refreshTruck();
    }),
  ];
  refreshTruck();

  return {
    fill,
    confirmLoad() {
      askedAtMs = null;
      updateFill();
    },
    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
