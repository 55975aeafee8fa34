import type { Cart } from '@cartload/domain/entities/cart';

import { Banner } from '@/components/ui/banner';
import { OptionList, type Option } from '@/components/ui/option-list';
import { Section } from '@/components/ui/section';
import { useRuntime } from '@/context/runtime-context';
import { useScaleCarts } from '@/hooks/use-scale-carts';
import type { PairingAnswers } from '@/scale/pairing-answers';
import type { ScalePairing } from '@/scale/scale-events';

import { IndicatorUnitSection } from './indicator-unit-section';

const ROLE_OPTIONS: Option<ScalePairing['role']>[] = [
  { value: 'record', label: 'Record unloads', caption: 'For the one device in the tractor cab', icon: 'tractor' },
  {
    value: 'watch',
    label: 'Only watch the weight',
    caption: 'For the combine; saves no loads',
    icon: 'eye',
    tone: 'info',
  },
];

const NEW_CART_OPTION: Option<null> = {
  value: null,
  label: 'A new cart',
  caption: 'Starts at load 1, with its own calibration.',
  icon: 'plus',
  tone: 'neutral',
};

function createCartOption(cart: Cart, deviceId: string): Option<string | null> {
  const isRecordedElsewhere = cart.recordingDeviceId !== null && cart.recordingDeviceId !== deviceId;
  return {
    value: cart.id,
    label: cart.name,
    caption: `Keeps its calibration and load numbers.${isRecordedElsewhere ? ' The device that records it now will stop.' : ''}`,
    icon: 'truck-trailer',
    tone: isRecordedElsewhere ? 'warning' : 'primary',
  };
}

interface PairingQuestionsProps {
  answers: PairingAnswers;
  isUnitRequired: boolean;
  onChange(changes: PairingAnswers): void;
}

export function PairingQuestions({ answers, isUnitRequired, onChange }: PairingQuestionsProps) {
  const { deviceId } = useRuntime();
  const { availableCarts, isWaitingForRestore } = useScaleCarts();
  return (
    <>
      <Section title="What should this device do?">
        <OptionList options={ROLE_OPTIONS} selectedValue={answers.role} onSelect={(role) => onChange({ role })} />
      </Section>
      {isUnitRequired && (
        <IndicatorUnitSection unit={answers.indicatorUnit} onSelect={(indicatorUnit) => onChange({ indicatorUnit })} />
      )}
      {answers.role === 'record' && (availableCarts.length > 0 || isWaitingForRestore) && (
        <Section title="Which cart is this scale on?">
          {isWaitingForRestore && (
            <Banner
              tone="info"
              icon="cloud-download"
              title="Your records are not fully restored yet"
              message="Your carts appear here when the restore finishes. To record before then, choose a new cart."
            />
          )}
          <OptionList
            options={[...availableCarts.map((cart) => createCartOption(cart, deviceId)), NEW_CART_OPTION]}
            selectedValue={answers.cartId}
            onSelect={(cartId) => onChange({ cartId })}
          />
        </Section>
      )}
    </>
  );
}
