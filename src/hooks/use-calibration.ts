import { keepPreviousData } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { listTicketLoads } from '@/db/repositories/calibration-loads';
import { listCalibrations } from '@/db/repositories/calibrations';
import { updateRecord } from '@/db/repositories/records';
import { findCurrentAttempt, findUnconfirmedLoad } from '@/lib/calibration/known-weight-attempts';
import { storedMonitorReadings } from '@/lib/calibration/monitor-check';
import { findReadingProblem, type ReadingPair } from '@/lib/calibration/readings';

import { useFarmMutation, useFarmQuery } from './use-farm-data';

export function useCalibrationLog() {
  return useFarmQuery(['calibrationLog'], listCalibrations);
}

export function useTicketLoads(cartId: string, maxCount: number) {
  return useFarmQuery(['ticketLoads', cartId, maxCount], (scope) => listTicketLoads(scope, cartId, maxCount), {
    placeholderData: keepPreviousData,
  });
}

export function useKnownWeightReadings(cartId: string) {
  return useFarmQuery(['knownWeightReadings', cartId], (scope) => findCurrentAttempt(scope, cartId));
}

export function useMonitorReadings() {
  return useFarmQuery(['monitorReadings'], storedMonitorReadings.get);
}

export function useUnconfirmedLoad() {
  return useFarmQuery(['unconfirmedLoad'], findUnconfirmedLoad);
}

/** Why readings can no longer be used, or null. */
export function useReadingProblem(readings: ReadingPair | null): string | null {
  const { recorder } = useRuntime();
  return useStore(
    recorder.state,
    ({ lastSample }) => readings && lastSample && findReadingProblem(readings, lastSample),
  );
}

export function useDeleteMonitorCheck(): (id: string) => void {
  const showToast = useToast();
  const { mutate } = useFarmMutation((scope, { id, deleted }: { id: string; deleted: boolean }) =>
    updateRecord(scope, 'calibrationRecords', id, { deleted }),
  );
  return (id) => {
    const action = { label: 'Undo', onPress: () => mutate({ id, deleted: false }) };
    mutate({ id, deleted: true }, { onSuccess: () => showToast({ message: 'Check deleted.', action }) });
  };
}
