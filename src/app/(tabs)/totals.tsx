import { router, useLocalSearchParams } from 'expo-router';

import { BalanceSection } from '@/components/destinations/balance-section';
import { LIST_APPEARANCE } from '@/components/lists/list-appearance';
import { SeasonPicker } from '@/components/pickers/season-picker';
import { UnitPicker } from '@/components/pickers/unit-picker';
import { SeasonTotals } from '@/components/totals/season-totals';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TwoColumns } from '@/components/ui/two-columns';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { useSeason } from '@/hooks/use-season';

const TAB_NAMES = ['fields', 'trucks', 'destinations'] as const;
const TAB_OPTIONS = TAB_NAMES.map((value) => ({ value, label: LIST_APPEARANCE[value].pluralLabel }));

export default function TotalsScreen() {
  const params = useLocalSearchParams<{ tab?: string }>();
  const { seasonYear } = useSeason();
  const hasTwoColumns = useHasTwoColumns();
  const listName = TAB_NAMES.find((name) => name === params.tab) ?? 'fields';

  return (
    <Screen
      title="Totals"
      subtitle={`${seasonYear} harvest`}
      actions={
        <>
          <SeasonPicker />
          <UnitPicker />
        </>
      }
    >
      <TwoColumns
        first={
          <>
            <SegmentedControl
              label="Totals by"
              options={TAB_OPTIONS}
              value={listName}
              onChange={(tab) => router.setParams({ tab })}
            />
            <SeasonTotals listName={listName} />
          </>
        }
        second={(hasTwoColumns || listName === 'destinations') && <BalanceSection />}
      />
    </Screen>
  );
}
