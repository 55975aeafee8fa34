import { ListItemPicker } from '@/components/lists/list-item-picker';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { useRuntime } from '@/context/runtime-context';
import { useFieldSuggestion } from '@/hooks/use-field-suggestion';
import { useCurrentSelection } from '@/hooks/use-preferences';
import { useSeason } from '@/hooks/use-season';
import { useSelectionPicker } from '@/hooks/use-selection-picker';

export function FieldSuggestionBanner() {
  const { preferences } = useRuntime();
  const { field, dismissField } = useFieldSuggestion();
  const selection = useCurrentSelection();
  const { selectField, pickerProps } = useSelectionPicker({
    selection,
    seasonYear: useSeason().currentSeasonYear,
    onChange(changes) {
      const { fieldId, cropId } = { ...selection, ...changes };
      preferences.setState({ currentFieldId: fieldId, currentCropId: cropId });
    },
  });

  return (
    <>
      {field && (
        <Banner
          tone="info"
          icon="map-marker-radius"
          title={`Harvesting ${field.name}?`}
          message="The cart was filled inside its boundary."
        >
          <Grid columnCount={2}>
            <Button
              label="No"
              accessibilityLabel={`No, not ${field.name}`}
              variant="bannerSecondary"
              onPress={() => dismissField(field.id)}
            />
            <Button
              label="Switch"
              accessibilityLabel={`Switch to ${field.name}`}
              onPress={() => selectField(field.id)}
            />
          </Grid>
        </Banner>
      )}
      {pickerProps && <ListItemPicker {...pickerProps} />}
    </>
  );
}
