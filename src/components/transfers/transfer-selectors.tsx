import { useState } from 'react';

import { ListItemPicker } from '@/components/lists/list-item-picker';
import { ListItemTile } from '@/components/lists/list-item-tile';
import { Grid } from '@/components/ui/grid';
import { Text } from '@/components/ui/text';
import type { CropBalance } from '@/db/repositories/balances';
import type { TransferFormState } from '@/hooks/use-transfer-form';
import { getSelectionChanges, type SelectionKey } from '@/lib/totals/transfer-draft';

const SELECTORS = {
  fromDestinationId: { listName: 'destinations', title: 'From', noneLabel: 'Opening balance' },
  toDestinationId: { listName: 'destinations', title: 'To', noneLabel: 'Sold or out' },
  cropId: { listName: 'crops', title: 'Crop', noneLabel: 'No crop' },
} as const;

interface TransferSelectorsProps {
  form: TransferFormState;
  balances: CropBalance[];
}

/** The source, target and crop tiles, and the picker that each one opens. */
export function TransferSelectors({ form: { draft, errors, changeDraft }, balances }: TransferSelectorsProps) {
  const [openKey, setOpenKey] = useState<SelectionKey | null>(null);
  const error = errors.fromDestinationId ?? errors.toDestinationId;

  function renderTile(key: SelectionKey, isOptional: boolean) {
    const { listName, title, noneLabel } = SELECTORS[key];
    return (
      <ListItemTile
        listName={listName}
        id={draft[key]}
        label={title}
        placeholder={isOptional ? noneLabel : undefined}
        onPress={() => setOpenKey(key)}
      />
    );
  }

  function selectItem(key: SelectionKey, id: string | null) {
    setOpenKey(null);
    changeDraft(getSelectionChanges(draft, key, id, balances));
  }

  return (
    <>
      <Grid columnCount={2}>
        {renderTile('fromDestinationId', draft.kind === 'opening')}
        {renderTile('toDestinationId', draft.kind === 'sale')}
      </Grid>
      {error && (
        <Text variant="caption" color="error" role="alert">
          {error.message}
        </Text>
      )}
      <Grid columnCount={1}>{renderTile('cropId', true)}</Grid>
      {openKey && (
        <ListItemPicker
          {...SELECTORS[openKey]}
          selectedId={draft[openKey] ?? undefined}
          onSelect={(id) => selectItem(openKey, id)}
          onClose={() => setOpenKey(null)}
        />
      )}
    </>
  );
}
