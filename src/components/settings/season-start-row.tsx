import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { useState } from 'react';

import { ItemRow } from '@/components/ui/item-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { updateRecord } from '@/db/repositories/records';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';
import { useFarmMutation } from '@/hooks/use-farm-data';

function getMonthName(month: number): string {
  return dayjs(new Date(2000, month - 1)).format('MMMM');
}

const MONTH_OPTIONS = range(1, 13).map((month) => ({ value: month, label: getMonthName(month) }));

export function SeasonStartRow() {
  const { farm } = useCatalog();
  const { canEdit } = useCapabilities();
  const [isOpen, setIsOpen] = useState(false);
  const saveMonth = useFarmMutation((scope, seasonStartMonth: number) =>
    updateRecord(scope, 'farms', scope.farmId, { seasonStartMonth }),
  );

  return (
    <>
      <ItemRow
        title={`A season starts in ${getMonthName(farm.seasonStartMonth)}`}
        caption="Lists, totals and reports show one season"
        onPress={canEdit ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <OptionSheet
          title="First month of a season"
          options={MONTH_OPTIONS}
          selectedValue={farm.seasonStartMonth}
          onSelect={saveMonth.mutate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
