import type { ListItem, ListName } from '@cartload/domain/entities/lists';
import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { SeasonPicker } from '@/components/pickers/season-picker';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyView } from '@/components/ui/empty-view';
import { FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';
import { useIsWideDesktop } from '@/hooks/use-is-desktop';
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

const MIN_THREE_COLUMN_WIDTH = 1600;

export function ListScreen({ listName }: { listName: ListName }) {
  const { label, pluralLabel, icon, tone } = LIST_APPEARANCE[listName];
  const noun = label.toLowerCase();
  const { canEdit, canUseProTools } = useCapabilities();
  const isWideDesktop = useIsWideDesktop();
  const desktopColumnCount = useWindowDimensions().width >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  const items: ListItem[] = useCatalog()[listName];
  const archivedCount = items.filter((item) => item.archived).length;
  const addAction = { label: `Add a ${noun}`, onPress: () => router.push(`/lists/${listName}/new`) };
  const importProps = listName === 'fields' &&
    canEdit && {
      label: canUseProTools ? 'Import boundaries' : 'Import boundaries with Pro',
      icon: 'vector-polygon' as const,
      onPress: () => router.push('/boundary-import'),
    };
  const importButton = importProps && (
    <Button {...importProps} variant={items.length === 0 ? 'plain' : 'tonal'} isCompact />
  );

  if (items.length === 0) {
    return (
      <Screen title={pluralLabel} isNarrow={!isWideDesktop}>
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
      actions={
        <>
          {isWideDesktop && importProps && <Chip {...importProps} />}
          {listName === 'fields' && <SeasonPicker />}
        </>
      }
      isNarrow={!isWideDesktop}
      isScrollable={false}
      floatingButton={canEdit && <FloatingButton accessibilityLabel={addAction.label} onPress={addAction.onPress} />}
    >
      <ListRows
        listName={listName}
        items={items}
        header={!isWideDesktop && importButton}
        columnCount={isWideDesktop ? desktopColumnCount : 1}
      />
    </Screen>
  );
}
