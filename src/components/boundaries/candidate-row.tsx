import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { formatAcres } from '@/lib/boundaries/acres';
import type { MatchedCandidate } from '@/lib/boundaries/import-fields';
import { joinCaption } from '@/lib/format-text';

import { OutlineThumbnail } from './outline-thumbnail';

interface CandidateRowProps {
  candidate: MatchedCandidate;
  isSelected: boolean;
  onSelectedChange(isSelected: boolean): void;
  onRename(): void;
}

function describeOutcome({ existingField, boundaryGeoJson, typedAcres }: MatchedCandidate): string {
  if (!existingField) return 'New field';
  const name = existingField.archived ? `${existingField.name} (archived)` : existingField.name;
  if (existingField.boundaryGeoJson === boundaryGeoJson) return `Already saved as ${name}`;
  const change = existingField.boundaryGeoJson ? `Replaces the boundary of ${name}` : `Adds a boundary to ${name}`;
  return typedAcres === null ? change : `${change} and keeps your ${formatAcres(typedAcres)}`;
}

export function CandidateRow({ candidate, isSelected, onSelectedChange, onRename }: CandidateRowProps) {
  const { name, acres, boundary, outlines, problem } = candidate;
  const summary = (
    <>
      <OutlineThumbnail boundary={boundary} size={64} />
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={8}>
          {name}
        </Text>
        <Text variant="caption">
          {joinCaption(formatAcres(acres), outlines.length > 1 && `${outlines.length} parts`)}
        </Text>
        {problem ? (
          <Text variant="caption" color="error">
            {problem}
          </Text>
        ) : (
          <Text variant="caption" color={candidate.existingField ? 'info' : 'primary'}>
            {describeOutcome(candidate)}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {problem ? (
        <View style={styles.summary}>
          <Icon name="alert-circle" color="error" />
          {summary}
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => onSelectedChange(!isSelected)}
          style={styles.summary}
        >
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'primary' : 'foregroundMuted'}
          />
          {summary}
        </Touchable>
      )}
      <IconButton icon="pencil-outline" label={`Rename ${name}`} color="foregroundMuted" onPress={onRename} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  text: { flex: 1, gap: 2 },
});
