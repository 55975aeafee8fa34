import dayjs from 'dayjs';
import { useState } from 'react';

import { DateTimeInput } from '@/components/forms/date-time-input';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { useToday } from '@/hooks/use-today';
import { formatDayParam, type DayInterval } from '@/lib/day-interval';

const PRESETS = [
  { label: 'Today', firstDaysAgo: 0, lastDaysAgo: 0 },
  { label: 'Yesterday', firstDaysAgo: 1, lastDaysAgo: 1 },
  { label: 'Last 7 days', firstDaysAgo: 6, lastDaysAgo: 0 },
];

interface DateFilterSheetProps {
  onSelect(days: DayInterval): void;
  onClose(): void;
}

export function DateFilterSheet({ onSelect, onClose }: DateFilterSheetProps) {
  const today = useToday();
  const [firstDate, setFirstDate] = useState(today);
  const [lastDate, setLastDate] = useState(today);
  const days = { firstDay: formatDayParam(firstDate), lastDay: formatDayParam(lastDate) };
  const isReversed = days.lastDay < days.firstDay;
  const formatPastDay = (daysAgo: number) => formatDayParam(dayjs(today).subtract(daysAgo, 'day'));

  return (
    <BottomSheet
      title="Date"
      onClose={onClose}
      footer={<Button label="Show these dates" isDisabled={isReversed} onPress={() => onSelect(days)} />}
    >
      <RowGroup>
        {PRESETS.map(({ label, firstDaysAgo, lastDaysAgo }) => (
          <ItemRow
            key={label}
            title={label}
            onPress={() => onSelect({ firstDay: formatPastDay(firstDaysAgo), lastDay: formatPastDay(lastDaysAgo) })}
          />
        ))}
      </RowGroup>
      <Grid columnCount={2}>
        <DateTimeInput label="From" mode="date" value={firstDate} onChange={setFirstDate} />
        <DateTimeInput
          label="To"
          mode="date"
          value={lastDate}
          onChange={setLastDate}
          error={isReversed ? 'Choose a day on or after the first.' : undefined}
        />
      </Grid>
    </BottomSheet>
  );
}
