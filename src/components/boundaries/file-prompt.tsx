import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MAX_FILE_SIZE_MB, MAX_OUTLINE_COUNT, MAX_UNZIPPED_SIZE_MB } from '@/lib/boundaries/boundary-file';
import { formatNumber } from '@/lib/format-number';

interface FilePromptProps {
  errorMessage: string | null;
  isReading: boolean;
  onPickFile(): void;
}

export function FilePrompt({ errorMessage, isReading, onPickFile }: FilePromptProps) {
  return (
    <Screen
      title="Import boundaries"
      isNarrow
      hasControls={false}
      footer={<Button label="Choose a file" icon="folder-open-outline" isBusy={isReading} onPress={onPickFile} />}
    >
      {errorMessage && <Banner tone="error" icon="alert-circle" title="Nothing was imported" message={errorMessage} />}
      {/* Keeps EmptyView from pushing the formats to the bottom of a tall screen. */}
      <View>
        <EmptyView
          icon="vector-polygon"
          title="Bring in your field maps"
          message="Get a boundary file from your farm software, agronomist or FSA office. You see every field before anything is saved."
        />
      </View>
      <RowGroup>
        <ItemRow
          icon="folder-zip"
          tone="warning"
          title="Shapefile"
          caption="A .zip with the .shp, .dbf and .prj files"
        />
        <ItemRow icon="earth" tone="info" title="Google Earth" caption="A .kml or .kmz file" />
        <ItemRow icon="code-json" title="GeoJSON" caption="A .geojson or .json file" />
      </RowGroup>
      <Text variant="caption" isCentered>
        Up to {MAX_FILE_SIZE_MB} MB ({MAX_UNZIPPED_SIZE_MB} MB unzipped) and {formatNumber(MAX_OUTLINE_COUNT)} outlines.
      </Text>
    </Screen>
  );
}
