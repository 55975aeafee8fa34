import type { ListItem, ListName } from '@cartload/domain/entities/lists';
import { router } from 'expo-router';

import { SeasonPicker } from '@/components/pickers/season-picker';
import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';
import { formatCount } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

import { LIST_APPEARANCE } from './list-appearance';
import { ListRows } from './list-rows';

const EMPTY_MESSAGES: Record<ListName, string> = {
  fields: 'Add your fields to see what each one yields.',
  crops: 'Add a crop to see weights in bushels.',
  trucks: 'Add the trucks and wagons that the cart unloads into.',
  destinations: 'Add the bins, bags, elevators and contracts that your grain goes to.',
};

export function ListScreen({ listName }: { listName: ListName }) {
  const { label, pluralLabel, icon, tone } = LIST_APPEARANCE[listName];
  const noun = label.toLowerCase();
  const { canEdit, canUseProTools } = useCapabilities();
  const items: ListItem[] = useCatalog()[listName];
  const archivedCount = items.filter((item) => item.archived).length;
  const addAction = { label: `Add a ${noun}`, onPress: () => router.push(`/lists/${listName}/new`) };
  const importButton = listName === 'fields' && canEdit && (
    <Button
      label={canUseProTools ? 'Import boundaries' : 'Import boundaries with Pro'}
      icon="vector-polygon"
      variant={items.length === 0 ? 'plain' : 'tonal'}
      isCompact
      onPress={() => router.push('/boundary-import')}
    />
  );

  if (items.length === 0) {
    return (
      <Screen title={pluralLabel} isNarrow>
        <EmptyView
          icon={icon}
          tone={tone}
          title={`No ${listName} yet`}
          message={EMPTY_MESSAGES[listName]}
          action={canEdit ? addAction : undefined}
        >
          {importButton}
        </EmptyView>
      </Screen>
    );
  }

  return (
    <Screen
      title={pluralLabel}
      subtitle={joinCaption(
        formatCount(items.length - archivedCount, noun),
        archivedCount > 0 && `${archivedCount} archived`,
      )}
      actions={listName === 'fields' && <SeasonPicker />}
      isNarrow
      isScrollable={false}
      floatingButton={canEdit && <FloatingButton accessibilityLabel={addAction.label} onPress={addAction.onPress} />}
    >
      <ListRows listName={listName} items={items} header={importButton} />
    </Screen>
  );
}
