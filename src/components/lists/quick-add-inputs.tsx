import type { ListName } from '@cartload/domain/entities/lists';

import { FormInput } from '@/components/forms/form-input';
import { FormSegments } from '@/components/forms/form-segments';
import { Banner } from '@/components/ui/banner';
import type { QuickAdd } from '@/hooks/use-quick-add';

import { CropStandardInputs } from './crop-standard-inputs';
import { DESTINATION_APPEARANCE } from './list-appearance';

export function QuickAddInputs({ listName, quickAdd }: { listName: ListName; quickAdd: QuickAdd }) {
  const { control, archivedDuplicate, hasFailed, restoreItem } = quickAdd;
  return (
    <>
      <FormInput control={control} name="name" label="Name" autoCapitalize="words" autoFocus />
      {listName === 'destinations' && (
        <FormSegments control={control} name="type" label="Type" options={Object.values(DESTINATION_APPEARANCE)} />
      )}
      {listName === 'crops' && (
        <CropStandardInputs control={control} testWeightName="testWeightLbPerBu" moistureName="standardMoisturePct" />
      )}
      {archivedDuplicate && (
        <Banner
          tone="info"
          icon="archive-outline"
          title={`You archived ${archivedDuplicate.name}`}
          action={{ label: 'Restore', onPress: () => restoreItem(archivedDuplicate.id) }}
        />
      )}
      {/* The sheet covers the toast that reports a failed save. */}
      {hasFailed && (
        <Banner tone="error" icon="alert-circle" title="Not saved" message="Nothing was added. Try again." />
      )}
    </>
  );
}
