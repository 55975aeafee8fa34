import { router, type Href } from 'expo-router';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { useCatalog } from '@/hooks/use-catalog';
import { usePreference } from '@/hooks/use-preferences';
import { useRecordingSetup } from '@/hooks/use-recorder';

interface SetupStep {
  title: string;
  icon: IconName;
  href: Href;
  isDone: boolean;
}

/** Shown until every step is done or the user dismisses it. */
export function SetupChecklist() {
  const [isDismissed, setIsDismissed] = usePreference('isChecklistDismissed');
  const { fields, trucks, destinations } = useCatalog();
  const { scaleDeviceId } = useRecordingSetup();

  const steps: SetupStep[] = [
    { title: 'Connect a scale', icon: 'bluetooth', href: '/scale', isDone: scaleDeviceId !== null },
    { title: 'Add a field', icon: 'sprout', href: '/lists/fields/new', isDone: fields.length > 0 },
    { title: 'Add a truck', icon: 'truck', href: '/lists/trucks/new', isDone: trucks.length > 0 },
    { title: 'Add a destination', icon: 'silo', href: '/lists/destinations/new', isDone: destinations.length > 0 },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (isDismissed || doneCount === steps.length) return null;

  return (
    <RowGroup>
      <ItemRow
        title="Get ready for harvest"
        caption={`${doneCount} of ${steps.length} done`}
        trailing={<IconButton icon="close" label="Dismiss checklist" onPress={() => setIsDismissed(true)} />}
      />
      {steps.map(({ title, icon, href, isDone }) =>
        isDone ? (
          <ItemRow
            key={title}
            title={title}
            caption="Done"
            icon={icon}
            tone="neutral"
            trailing={<Icon name="check-circle" color="primary" />}
          />
        ) : (
          <ItemRow key={title} title={title} icon={icon} onPress={() => router.push(href)} />
        ),
      )}
    </RowGroup>
  );
}
