import type { Crop } from '@cartload/domain/entities/lists';

import { FormInput } from '@/components/forms/form-input';
import { Banner } from '@/components/ui/banner';
import { insertListItem } from '@/db/repositories/list-items';
import { updateRecord } from '@/db/repositories/records';
import { useListForm } from '@/hooks/use-list-form';
import { createCropFormSchema } from '@/lib/list-forms';
import { formatNumberInput } from '@/lib/number-input';

import { CropStandardInputs } from './crop-standard-inputs';
import { ListFormScreen } from './list-form-screen';

export function CropForm({ crop }: { crop: Crop | null }) {
  const { form, control } = useListForm({
    listName: 'crops',
    item: crop,
    createSchema: createCropFormSchema,
    defaultValues: {
      name: crop?.name ?? '',
      testWeightLbPerBu: formatNumberInput(crop && crop.testWeightLbPerBu),
      standardMoisturePct: formatNumberInput(crop && crop.standardMoisturePct),
    },
    insertItem: (scope, values) => insertListItem(scope, 'crops', values),
    updateItem: (scope, id, changes) => updateRecord(scope, 'crops', id, changes),
  });

  return (
    <ListFormScreen form={form}>
      <FormInput control={control} name="name" label="Name" autoCapitalize="words" autoFocus={!crop} />
      <CropStandardInputs control={control} testWeightName="testWeightLbPerBu" moistureName="standardMoisturePct" />
      {crop && (
        <Banner
          tone="warning"
          icon="information-outline"
          title="These apply to every season"
          message="A new test weight changes every bushel figure for this crop, and a new standard moisture every dry figure."
        />
      )}
    </ListFormScreen>
  );
}
