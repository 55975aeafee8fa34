import { useState } from 'react';

import { useServices } from '@/context/runtime-context';
import { listCropBalances } from '@/db/repositories/balances';
import { findRecord, type RecordValues } from '@/db/repositories/records';
import { saveTransfer, setTransferDeleted } from '@/db/repositories/transfers';

import { useFarmMutation, useFarmQuery } from './use-farm-data';

/** The transfer may be deleted. Not cached, because a form takes its initial values from the first result. */
export function useTransferWithBalances(id: string) {
  return useFarmQuery(
    ['transfer', id],
    async (scope) => {
      const transfer = await findRecord(scope, 'transfers', id);
      return transfer && { transfer, balances: await listCropBalances(scope) };
    },
    { gcTime: 0 },
  );
}

/** A null storedId gets one new id for the life of the component, so a double tap on Save creates one transfer. */
export function useSaveTransfer(storedId: string | null) {
  const { createId } = useServices();
  const [id] = useState(() => storedId ?? createId());
  return useFarmMutation((scope, values: RecordValues<'transfers'>) => saveTransfer(scope, id, values));
}

export function useSetTransferDeleted() {
  return useFarmMutation(setTransferDeleted);
}
