import { MINUTE_MS } from '@cartload/domain/durations';
import { isEqual, sumBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FarmData } from '@/db/farm-data';
import { findById } from '@/db/repositories/catalog';
import { getTruckLoad, rewindTruckCutoff, type TruckLoad } from '@/db/repositories/truck-loads';
import type { AlarmKind } from '@/services/alarm';

import type { LiveState, LiveUnload } from '../live-state';
import type { Recorder } from '../recorder';
import { createTruckAlarm } from './truck-alarm';
import type { TruckFill } from './truck-fill';

/** Long enough for a truck to reach a nearby bin, dump and return. */
const IDLE_QUESTION_DELAY_MS = 10 * MINUTE_MS;
/** More than a cart's weight bounces as it drives off. */
const MIN_CONTINUED_FLOW_LB = 2000;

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
  /** The progress of the auto unload during which the truck was changed or emptied. */
  let unloadedAtChangeLb: number | null = null;

  function findSelectedTruck() {
    return findById(farmData.catalog.getState().trucks, recorder.setup.getState().selection.truckId);
  }

  /** The grain on the truck that has no transaction yet: unsaved unloads and unanswered recovery prompts. */
  function listPendingLoads({ truckId, emptiedAt }: TruckLoad) {
    const { unsavedUnloads } = recorder.writeStatus.getState();
    return [
      ...unsavedUnloads.map((unload) => ({ ...unload, timeMs: unload.endedAtMs })),
      ...recorder.state.getState().recoveryPrompts,
    ].filter(({ context, timeMs }) => context.selection.truckId === truckId && timeMs > Date.parse(emptiedAt));
  }

  /** An unload stays active for a while after its flow stops. It belongs to the next truck only if it continues. */
  function getTruckUnload(): LiveUnload | null {
    const { activeUnload } = recorder.live.getState();
    if (!activeUnload || activeUnload.unloadedLb >= (unloadedAtChangeLb ?? 0) + MIN_CONTINUED_FLOW_LB) {
      unloadedAtChangeLb = null;
    }
    return unloadedAtChangeLb === null ? activeUnload : null;
  }

  function updateQuestion(lastLoadedAtMs: number | null, isReceivingGrain: boolean): void {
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
    const { name: truckName, capacityLb } = truck;
    const activeUnload = getTruckUnload();
    const pendingLoads = listPendingLoads(storedLoad);
    const activeLb = activeUnload?.unloadedLb ?? 0;
    const loadedLb = storedLoad.weightLb + sumBy(pendingLoads, (load) => load.weightLb) + activeLb;
    const lastLoadedAtMs = Math.max(storedLoad.lastLoadedAtMs ?? 0, ...pendingLoads.map((load) => load.timeMs));

    if (activeUnload) alarm.checkFill(capacityLb - loadedLb, activeUnload.flowLbPerSecond);
    else alarm.reset();

    updateQuestion(lastLoadedAtMs || null, activeLb > 0);
    const lastGrainAtMs = activeLb > 0 ? Infinity : lastLoadedAtMs;
    const question = askedAtMs === null ? null : { askedAtMs, hasLaterGrain: lastGrainAtMs > askedAtMs };
    const nextFill = { truckName, capacityLb, storedLoad, loadedLb, question };
    if (!isEqual(nextFill, fill.getState())) fill.setState(nextFill, true);
  }

  async function readStoredLoad(truckId: string): Promise<void> {
    const load = await farmData.read((scope) => getTruckLoad(scope, truckId));
    if (load.truckId !== storedLoad?.truckId || load.emptiedAt !== storedLoad.emptiedAt) {
      const { activeUnload } = recorder.live.getState();
      unloadedAtChangeLb = activeUnload?.mode === 'auto' ? activeUnload.unloadedLb : null;
      askedAtMs = null;
      alarm.reset();
    }
    storedLoad = load;
    updateFill();
    if (Date.parse(load.emptiedAt) > Date.now()) await farmData.write((scope) => rewindTruckCutoff(scope, truckId));
  }

  function refreshTruck(): void {
    truck = findSelectedTruck();
    if (!truck?.capacityLb) return updateFill();
    readStoredLoad(truck.id).catch((error: unknown) => console.warn('Reading the truck load failed', error));
  }

  function handleLiveChange(live: LiveState, previous: LiveState): void {
    const isClockSetBack = live.timeMs < previous.timeMs;
    if (isClockSetBack) {
      askedAtMs &&= Math.min(askedAtMs, live.timeMs);
      refreshTruck();
    }
    updateFill();
  }

  const unsubscribers = [
    recorder.live.subscribe(handleLiveChange),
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
