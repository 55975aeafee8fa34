import type { Cart } from '@cartload/domain/entities/cart';
import type { Control } from 'react-hook-form';

import { FormInput } from '@/components/forms/form-input';
import { Card } from '@/components/ui/card';
import { useRuntime } from '@/context/runtime-context';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';
import type { FarmNames } from '@/hooks/use-farm-names-form';

function describeRecorder({ recordingDeviceId }: Cart, deviceId: string): string | undefined {
  if (recordingDeviceId === null) return undefined;
  return `${recordingDeviceId === deviceId ? 'This' : 'Another'} device records for this cart.`;
}

export function FarmNameInputs({ control }: { control: Control<FarmNames> }) {
  const { deviceId } = useRuntime();
  const { carts } = useCatalog();
  const { canEdit } = useCapabilities();
  const inputProps = { control, readOnly: !canEdit, autoCapitalize: 'words', returnKeyType: 'done' } as const;
  return (
    <Card>
      <FormInput {...inputProps} name="farmName" label="Farm name" hint="Printed on load tickets and statements." />
      {carts.map((cart) => (
        <FormInput
          key={cart.id}
          {...inputProps}
          name={`cartNamesById.${cart.id}`}
          label={carts.length === 1 ? 'Cart name' : `Name of ${cart.name}`}
          hint={describeRecorder(cart, deviceId)}
        />
      ))}
    </Card>
  );
}
