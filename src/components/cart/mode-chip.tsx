import type { Cart, UnloadMode } from '@cartload/domain/entities/cart';
import { useState } from 'react';

import { OptionSheet } from '@/components/ui/option-sheet';
import { updateCartSettings } from '@/db/repositories/carts';
import { useFarmMutation } from '@/hooks/use-farm-data';

import { HeroChip } from './hero-chip';

const MODE_OPTIONS = {
  auto: { value: 'auto', label: 'Auto', icon: 'auto-mode', caption: 'Every unload records itself.' },
  manual: { value: 'manual', label: 'Manual', icon: 'gesture-tap', caption: 'Press Record at the start and the end.' },
} as const;

export function ModeChip({ cart }: { cart: Cart }) {
  const [isOpen, setIsOpen] = useState(false);
  const saveMode = useFarmMutation((scope, unloadMode: UnloadMode) =>
    updateCartSettings(scope, cart.id, { unloadMode }),
  );
  const { label } = MODE_OPTIONS[cart.unloadMode];

  return (
    <>
      <HeroChip label={label} accessibilityLabel={`Unload recording: ${label}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title="Unload recording"
          options={Object.values(MODE_OPTIONS)}
          selectedValue={cart.unloadMode}
          onSelect={(unloadMode) => saveMode.mutate(unloadMode)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
