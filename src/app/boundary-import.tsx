// Only this route imports the file parsers. The router loads a route when it is first opened, not at startup.
import { FilePrompt } from '@/components/boundaries/file-prompt';
import { ImportPreview } from '@/components/boundaries/import-preview';
import { ProLock } from '@/components/ui/pro-lock';
import { Screen } from '@/components/ui/screen';
import { useBoundaryFile } from '@/hooks/use-boundary-import';
import { useCapabilities } from '@/hooks/use-capabilities';

export default function BoundaryImportScreen() {
  const { canUseProTools } = useCapabilities();
  const { file, errorMessage, isReading, pickFile } = useBoundaryFile();

  if (!canUseProTools) {
    return (
      <Screen title="Import boundaries" isNarrow>
        <ProLock
          icon="vector-polygon"
          title="Boundary import needs Pro"
          message="Add all your fields and their acres from one shapefile, KML or GeoJSON file."
        />
      </Screen>
    );
  }
  if (file) return <ImportPreview {...file} onPickFile={pickFile} />;
  return <FilePrompt errorMessage={errorMessage} isReading={isReading} onPickFile={pickFile} />;
}
