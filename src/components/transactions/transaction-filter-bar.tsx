import { LIST_ID_KEYS, LIST_NAMES, type ListItem, type ListName } from '@cartload/domain/entities/lists';
import { partition } from 'es-toolkit';
import { useState } from 'react';

import { LIST_APPEARANCE } from '@/components/lists/list-appearance';
import { ListItemPicker } from '@/components/lists/list-item-picker';
import { SeasonPicker } from '@/components/pickers/season-picker';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { useTransactionFilter } from '@/hooks/use-transaction-filter';
import { formatDayInterval } from '@/lib/day-interval';
import { getDayInterval, UNASSIGNED_PARAM, type FilterParams } from '@/lib/transactions/filter-params';

import { DateFilterSheet } from './date-filter-sheet';

interface FilterChip {
  name: ListName | 'date';
  label: string;
  /** Null while the filter is off. */
  value: string | null;
  clearedParams: FilterParams;
}

export function TransactionFilterBar() {
  const catalog = useCatalog();
  const { params, setParams } = useTransactionFilter();
  const [openPicker, setOpenPicker] = useState<FilterChip['name'] | null>(null);
  const closePicker = () => setOpenPicker(null);

  function applyParams(changes: FilterParams) {
    closePicker();
    setParams(changes);
  }

  function getListValue(listName: ListName): string | null {
    const id = params[LIST_ID_KEYS[listName]];
    const noun = LIST_APPEARANCE[listName].label.toLowerCase();
    if (id === undefined) return null;
    if (id === UNASSIGNED_PARAM) return `No ${noun}`;
    return findById<ListItem>(catalog[listName], id)?.name ?? `Deleted ${noun}`;
  }

  const days = getDayInterval(params);
  const chips: FilterChip[] = [
    {
      name: 'date',
      label: 'Date',
      value: days && formatDayInterval(days),
      clearedParams: { firstDay: undefined, lastDay: undefined },
    },
    ...LIST_NAMES.map((name) => ({
      name,
      label: LIST_APPEARANCE[name].label,
      value: getListValue(name),
      clearedParams: { [LIST_ID_KEYS[name]]: undefined },
    })),
  ];
  const [activeChips, inactiveChips] = partition(chips, (chip) => chip.value !== null);

  return (
    <>
      {/* A new key scrolls back to the active filters. */}
      <ChipRow key={activeChips.length}>
        {!days && <SeasonPicker />}
        {[...activeChips, ...inactiveChips].map(({ name, label, value, clearedParams }) =>
          value === null ? (
            <Chip
              key={name}
              label={label}
              accessibilityLabel={`Filter by ${label.toLowerCase()}`}
              trailingIcon="chevron-down"
              onPress={() => setOpenPicker(name)}
            />
          ) : (
            <Chip
              key={name}
              label={value}
              accessibilityLabel={`Remove filter ${label}: ${value}`}
              tone="primary"
              trailingIcon="close"
              onPress={() => setParams(clearedParams)}
            />
          ),
        )}
      </ChipRow>
      {openPicker === 'date' && <DateFilterSheet onSelect={applyParams} onClose={closePicker} />}
      {openPicker !== null && openPicker !== 'date' && (
        <ListItemPicker
          listName={openPicker}
          isFilter
          selectedId={undefined}
          onSelect={(id) => applyParams({ [LIST_ID_KEYS[openPicker]]: id ?? UNASSIGNED_PARAM })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
