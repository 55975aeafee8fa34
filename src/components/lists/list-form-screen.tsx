import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import type { ListForm } from '@/hooks/use-list-form';
import { joinCaption } from '@/lib/format-text';

import { LIST_APPEARANCE } from './list-appearance';
import { ListItemActions } from './list-item-actions';

interface ListFormScreenProps {
  form: ListForm;
  /** Shown above the inputs, or beside them on a wide screen. */
  illustration?: ReactNode;
  children: ReactNode;
}

/** The frame of the four list forms, for a new item and an existing one. */
export function ListFormScreen({ form, illustration, children }: ListFormScreenProps) {
  const { listName, item, isSaving, saveForm, closeForm } = form;
  const { label } = LIST_APPEARANCE[listName];
  const noun = label.toLowerCase();
  const controls = (
    <>
      {children}
      {item && <ListItemActions listName={listName} item={item} closeForm={closeForm} />}
    </>
  );

  return (
    <Screen
      title={item?.name ?? `New ${noun}`}
      subtitle={item ? joinCaption(label, item.archived && 'Archived') : undefined}
      isNarrow={!illustration}
      footer={<Button label={item ? 'Save changes' : `Add ${noun}`} isBusy={isSaving} onPress={saveForm} />}
    >
      {illustration ? <TwoColumns first={illustration} second={controls} /> : controls}
    </Screen>
  );
}
