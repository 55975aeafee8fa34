import { MIN_TEAM_LICENSE_COUNT } from '@cartload/domain/plans';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/context/runtime-context';
import { useAccount } from '@/hooks/use-account';
import { useEntitlement, usePurchase } from '@/hooks/use-billing';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { formatCount } from '@/lib/format-number';
import type { PlanOffer } from '@/sync/billing/billing-service';

import { OfferOption } from './offer-option';
import { SubscriptionTerms } from './subscription-terms';

const PENDING_STEP_TEXTS = {
  approval: {
    title: 'Waiting for approval',
    message: 'The App Store is waiting for this purchase to be approved. Pro then starts by itself.',
  },
  confirmation: {
    title: 'Your payment went through',
    message: 'Your plan starts as soon as Cartload reaches its server. You don’t need to buy it again.',
  },
};

export function OfferPicker({ offers }: { offers: PlanOffer[] }) {
  const { pendingStep } = useStore(useRuntime().billing.state);
  const isSignedIn = useAccount() !== null;
  const entitlement = useEntitlement();
  const hasLargeText = useHasLargeText();
  const purchase = usePurchase();
  const [chosenPlanId, setChosenPlanId] = useState<string | null>(null);
  const { minLicenseCount } = useLocalSearchParams<{ minLicenseCount?: string }>();

  const currentOffer = offers.find((offer) => offer.isSubscribed && offer.licenseCount <= entitlement.licenseCount);
  const suggestedOffer = offers.find(({ licenseCount }) => licenseCount >= Number(minLicenseCount)) ?? currentOffer;
  const selectedOffer = offers.find(({ planId }) => planId === chosenPlanId) ?? suggestedOffer ?? offers[0]!;
  const isCurrentPlan = selectedOffer === currentOffer;
  const otherLicenseCount = entitlement.licenseCount - (currentOffer?.licenseCount ?? 0);

  return (
    <>
      <Section
        title="Licenses"
        trailing={<Text variant="caption">Invite others with {MIN_TEAM_LICENSE_COUNT} or more</Text>}
      >
        <View role="radiogroup" aria-label="Licenses">
          <Grid columnCount={hasLargeText ? 1 : 2}>
            {offers.map((offer) => (
              <OfferOption
                key={offer.planId}
                offer={offer}
                isSelected={offer === selectedOffer}
                onSelect={() => setChosenPlanId(offer.planId)}
              />
            ))}
          </Grid>
        </View>
      </Section>
      {otherLicenseCount > 0 && (
        <Banner
          tone="info"
          icon="information"
          title={`Your farm has ${formatCount(otherLicenseCount, 'license')} bought elsewhere`}
          message="A subscription with this Apple Account adds to that number."
        />
      )}
      {pendingStep && <Banner tone="info" icon="timer-sand" {...PENDING_STEP_TEXTS[pendingStep]} />}
      {isSignedIn ? (
        <Button
          label={isCurrentPlan ? 'This is your plan' : `Subscribe for ${selectedOffer.displayPrice} a year`}
          isDisabled={isCurrentPlan || pendingStep === 'confirmation'}
          isBusy={purchase.isPending}
          onPress={() => purchase.mutate(selectedOffer.planId)}
        />
      ) : (
        <>
          <Button label="Sign in to subscribe" onPress={() => router.push('/sign-in')} />
          <Text variant="caption" isCentered>
            Pro belongs to your farm’s account, so it covers every device.
          </Text>
        </>
      )}
      <SubscriptionTerms offer={selectedOffer} />
    </>
  );
}
