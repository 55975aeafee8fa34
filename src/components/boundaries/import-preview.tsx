import { FlashList } from '@shopify/flash-list';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroupItem } from '@/components/ui/row-group-item';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/context/confirmation-context';
import { useBoundaryImport } from '@/hooks/use-boundary-import';
import { formatAcres } from '@/lib/boundaries/acres';
import type { Outline } from '@/lib/boundaries/boundary-file';
import type { FieldCandidate } from '@/lib/boundaries/field-candidates';
import { formatCount } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

import { CandidateRow } from './candidate-row';
import { NamePropertyPicker } from './name-property-picker';
import { RenameSheet } from './rename-sheet';

interface ImportPreviewProps {
  fileName: string;
  outlines: Outline[];
  onPickFile(): void;
}

const DISCARD_REQUEST = {
  title: 'Choose another file?',
  message: 'The names that you typed have not been saved.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

export function ImportPreview({ fileName, outlines, onPickFile }: ImportPreviewProps) {
  const requestConfirmation = useConfirmation();
  const preview = useBoundaryImport(outlines);
  const { candidates, selectedCandidates } = preview;
  const [renamedCandidate, setRenamedCandidate] = useState<FieldCandidate | null>(null);
  const selectedAcres = sumBy(selectedCandidates, (candidate) => candidate.acres);

  async function pickAnotherFile() {
    if (!preview.hasTypedNames || (await requestConfirmation(DISCARD_REQUEST))) onPickFile();
  }

  const header = (
    <View style={styles.header}>
      <NamePropertyPicker outlines={outlines} nameProperty={preview.nameProperty} onChange={preview.setNameProperty} />
      <Section
        title={joinCaption(`${selectedCandidates.length} of ${candidates.length}`, formatAcres(selectedAcres))}
        trailing={
          <Button
            label={preview.hasExclusions ? 'Select all' : 'Select none'}
            variant="plain"
            isCompact
            onPress={preview.toggleAll}
          />
        }
      />
    </View>
  );

  return (
    <Screen
      title="Choose fields"
      subtitle={fileName}
      isNarrow
      isScrollable={false}
      actions={<IconButton icon="folder-open-outline" label="Choose another file" onPress={pickAnotherFile} />}
      footer={
        <Button
          label={`Import ${formatCount(selectedCandidates.length, 'field')}`}
          isDisabled={selectedCandidates.length === 0}
          isBusy={preview.isImporting}
          onPress={preview.importSelected}
        />
      }
    >
      <FlashList
        data={candidates}
        keyExtractor={(candidate) => candidate.name}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === candidates.length - 1}>
            <CandidateRow
              candidate={item}
              isSelected={selectedCandidates.includes(item)}
              onSelectedChange={(isSelected) => preview.setIsSelected(item, isSelected)}
              onRename={() => setRenamedCandidate(item)}
            />
          </RowGroupItem>
        )}
      />
      {renamedCandidate && (
        <RenameSheet
          name={renamedCandidate.name}
          onRename={(name) => preview.renameCandidate(renamedCandidate, name)}
          onClose={() => setRenamedCandidate(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs } });
