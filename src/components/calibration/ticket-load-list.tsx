import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { EmptyView } from '@/components/ui/empty-view';
import { ListActivity } from '@/components/ui/list-activity';
import { RowGroupItem } from '@/components/ui/row-group-item';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { TicketLoad } from '@/db/repositories/calibration-loads';
import { navigateBack } from '@/lib/navigation';

import { StepCard } from './step-card';
import { TicketLoadRow } from './ticket-load-row';

interface TicketLoadListProps {
  loads: TicketLoad[];
  selectedIds: string[];
  onToggle(id: string): void;
  onEndReached(): void;
}

export function TicketLoadList({ loads, selectedIds, onToggle, onEndReached }: TicketLoadListProps) {
  if (loads.length === 0) {
    return (
      <EmptyView
        icon="truck"
        title="No unloads yet"
        message="Load a truck from this cart, have it weighed, and come back with its ticket."
        action={{ label: 'Back to Calibration', onPress: navigateBack }}
      />
    );
  }

  return (
    <ListActivity>
      <FlashList
        data={loads}
        extraData={selectedIds}
        keyExtractor={(load) => load.id}
        onEndReached={onEndReached}
        contentContainerStyle={styles.bottomGap}
        ListHeaderComponentStyle={styles.bottomGap}
        ListHeaderComponent={
          <StepCard stepNumber={1} title="Choose the unloads" isCurrent>
            <Text color="foregroundMuted">
              Pick every unload that went onto the truck. It must have started empty and been filled by this cart alone.
            </Text>
          </StepCard>
        }
        renderItem={({ item: load, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === loads.length - 1}>
            <TicketLoadRow load={load} isSelected={selectedIds.includes(load.id)} onToggle={() => onToggle(load.id)} />
          </RowGroupItem>
        )}
      />
    </ListActivity>
  );
}

const styles = StyleSheet.create({ bottomGap: { paddingBottom: spacing.md } });
