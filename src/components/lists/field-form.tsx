import type { Field } from '@cartload/domain/entities/lists';
import { EMPTY_FIELD_SEASON_TERMS, getFieldSeasonTerms } from '@cartload/domain/field-season';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { FieldMap } from '@/components/boundaries/field-map';
import { FormInput } from '@/components/forms/form-input';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { insertFieldWithTerms, updateFieldWithTerms } from '@/db/repositories/field-seasons';
import { useCatalog } from '@/hooks/use-catalog';
import { useListForm } from '@/hooks/use-list-form';
import { useSeason } from '@/hooks/use-season';
import { getFieldBoundary } from '@/lib/boundaries/field-boundary';
import { createFieldFormSchema } from '@/lib/list-forms';
import { formatNumberInput } from '@/lib/number-input';

import { FieldCropInput } from './field-crop-input';
import { ListFormScreen } from './list-form-screen';

export function FieldForm({ field }: { field: Field | null }) {
  const { fieldSeasons } = useCatalog();
  const season = useSeason();
  // The inputs keep the season that the form opened with.
  const [seasonYear] = useState(season.seasonYear);
  const terms = field ? getFieldSeasonTerms(field, fieldSeasons, seasonYear) : EMPTY_FIELD_SEASON_TERMS;
  const boundary = field && getFieldBoundary(field);

  const { form, control } = useListForm({
    listName: 'fields',
    item: field,
    createSchema: createFieldFormSchema,
    defaultValues: {
      ...terms,
      name: field?.name ?? '',
      acres: formatNumberInput(terms.acres),
      landlordSharePct: formatNumberInput(terms.landlordSharePct),
    },
    insertItem: (scope, values) => insertFieldWithTerms(scope, seasonYear, values),
    updateItem: (scope, id, changes) => updateFieldWithTerms(scope, id, seasonYear, changes),
  });

  return (
    <ListFormScreen form={form} illustration={boundary && <FieldMap field={field} boundary={boundary} />}>
      <FormInput control={control} name="name" label="Name" autoCapitalize="words" autoFocus={!field} />
      <Section title={`${seasonYear} harvest`}>
        <Controller
          control={control}
          name="cropId"
          render={({ field: input }) => <FieldCropInput cropId={input.value} onChange={input.onChange} />}
        />
      </Section>
      <Grid columnCount={2}>
        <FormInput control={control} name="acres" label="Acres" suffix="ac" isNumeric />
        <FormInput control={control} name="insuranceUnit" label="Insurance unit" autoCorrect={false} />
      </Grid>
      <FormInput control={control} name="landlordName" label="Landlord" autoCapitalize="words" />
      <FormInput control={control} name="landlordSharePct" label="Landlord’s share" suffix="%" isNumeric />
      <Text variant="caption">
        Only the name is required. Earlier seasons keep their figures, and all but the crop carry on into later seasons.
      </Text>
    </ListFormScreen>
  );
}
