import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { FormInput } from '@/components/forms/form-input';
import { Grid } from '@/components/ui/grid';
import { Text } from '@/components/ui/text';

interface CropStandardInputsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  testWeightName: FieldPath<Values>;
  moistureName: FieldPath<Values>;
}

export function CropStandardInputs<Values extends FieldValues, Output>({
  control,
  testWeightName,
  moistureName,
}: CropStandardInputsProps<Values, Output>) {
  return (
    <>
      <Grid columnCount={2}>
        <FormInput control={control} name={testWeightName} label="Test weight" suffix="lb/bu" isNumeric />
        <FormInput control={control} name={moistureName} label="Standard moisture" suffix="%" isNumeric />
      </Grid>
      <Text variant="caption">
        Use the standards that the crop is traded at, such as 56&nbsp;lb/bu and 15% for corn, not what a sample
        measured.
      </Text>
    </>
  );
}
