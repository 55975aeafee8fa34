import { useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useSeason, useSeasonYears } from '@/hooks/use-season';

/** The header chip that switches the season being viewed. */
export function SeasonPicker() {
  const { seasonYear, currentSeasonYear, setSeasonYear } = useSeason();
  const [isOpen, setIsOpen] = useState(false);
  const options = useSeasonYears().map((year) => ({
    value: year,
    label: `${year} harvest`,
    caption: year === currentSeasonYear ? 'Current season' : undefined,
  }));

  return (
    <>
      <Chip
        label={String(seasonYear)}
        accessibilityLabel={`Season: ${seasonYear}`}
        tone={seasonYear === currentSeasonYear ? 'neutral' : 'warning'}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Season"
          options={options}
          selectedValue={seasonYear}
          onSelect={setSeasonYear}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
