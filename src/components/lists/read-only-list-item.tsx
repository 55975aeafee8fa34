import type { ListItem, ListName } from '@cartload/domain/entities/lists';
import { router } from 'expo-router';

import { FieldMap } from '@/components/boundaries/field-map';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useSeason } from '@/hooks/use-season';
import { getFieldBoundary } from '@/lib/boundaries/field-boundary';

import { LIST_APPEARANCE } from './list-appearance';
import { ListItemRow } from './list-item-row';

export function ReadOnlyListItem({ listName, item }: { listName: ListName; item: ListItem }) {
  const { seasonYear } = useSeason();
  const field = 'acres' in item ? item : null;
  const boundary = field && getFieldBoundary(field);
  return (
    <Screen title={LIST_APPEARANCE[listName].label} isNarrow>
      <RowGroup>
        <ListItemRow listName={listName} item={item} seasonYear={seasonYear} />
      </RowGroup>
      {boundary && <FieldMap field={field} boundary={boundary} />}
      <Banner
        tone="info"
        icon="lock-outline"
        title="Editing on the desktop needs Pro"
        message="You can change this on your phone."
        action={{ label: 'See plans', onPress: () => router.push('/upgrade') }}
      />
    </Screen>
  );
}
