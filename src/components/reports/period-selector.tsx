import dayjs from 'dayjs';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { DateFilterSheet } from '@/components/transactions/date-filter-sheet';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useToday } from '@/hooks/use-today';
import { formatDayParam, type DayInterval } from '@/lib/day-interval';

interface PeriodSelectorProps {
  /** Null is the whole season. */
  days: DayInterval | null;
  onChange(days: DayInterval | null): void;
}

export function PeriodSelector({ days, onChange }: PeriodSelectorProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const today = dayjs(useToday());
  const lastDay = formatDayParam(today);
  const presets = [
    { value: 'season', label: 'Season', days: null },
    { value: 'week', label: '7 days', days: { firstDay: formatDayParam(today.subtract(6, 'day')), lastDay } },
    { value: 'today', label: 'Today', days: { firstDay: lastDay, lastDay } },
  ];

  function selectOption(value: string) {
    const preset = presets.find((option) => option.value === value);
    if (preset) onChange(preset.days);
    else setIsSheetOpen(true);
  }

  function selectDays(selectedDays: DayInterval) {
    setIsSheetOpen(false);
    onChange(selectedDays);
  }

  return (
    <>
      <SegmentedControl
        label="Period"
        options={[...presets, { value: 'dates', label: 'Dates' }]}
        value={presets.find((preset) => isEqual(preset.days, days))?.value ?? 'dates'}
        onChange={selectOption}
      />
      {isSheetOpen && <DateFilterSheet onSelect={selectDays} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
