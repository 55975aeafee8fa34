import type { LiveCart } from '@cartload/domain/api/carts';
import { View } from 'react-native';

import { FormInput } from '@/components/forms/form-input';
import { FormSegments } from '@/components/forms/form-segments';
import { UNLOAD_MODE_OPTIONS } from '@/components/settings/recording-rows';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useRemoteSettingsForm } from '@/hooks/use-remote-settings-form';
import { describeSettings } from '@/sync/team/describe-settings';

import { LiveCartCard } from './live-cart-card';

export function RemoteSettingsForm({ cart, serverClockOffsetMs }: { cart: LiveCart; serverClockOffsetMs: number }) {
  const { control, unit, isDirty, isSending, submitForm } = useRemoteSettingsForm(cart);
  return (
    <Screen
      title="Remote settings"
      subtitle="Applied on the next sync, between unloads"
      isNarrow
      footer={<Button label="Send to cart" isDisabled={!isDirty} isBusy={isSending} onPress={submitForm} />}
    >
      <View>
        <LiveCartCard cart={cart} serverClockOffsetMs={serverClockOffsetMs} />
      </View>
      {cart.pendingSettings && (
        <Banner
          tone="neutral"
          icon="tune-vertical"
          title="The cart is still using"
          message={describeSettings(cart.settings, unit)}
        />
      )}
      <FormSegments control={control} name="unloadMode" label="Unload recording" options={UNLOAD_MODE_OPTIONS} />
      <FormInput
        control={control}
        name="thresholdLb"
        label="Detection threshold"
        hint="A smaller drop in the cart’s weight is not recorded."
        suffix={unit}
        isNumeric
        selectTextOnFocus
      />
      <FormInput
        control={control}
        name="calibrationFactor"
        label="Calibration factor"
        hint="Multiplies the scale’s weight. Saved loads don’t change."
        isNumeric
        selectTextOnFocus
      />
    </Screen>
  );
}
