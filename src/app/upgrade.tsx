import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { PlanComparison } from '@/components/upgrade/plan-comparison';
import { PlanHero } from '@/components/upgrade/plan-hero';
import { PurchaseOptions } from '@/components/upgrade/purchase-options';
import { StoreOffers } from '@/components/upgrade/store-offers';
import { SubscriptionRows } from '@/components/upgrade/subscription-rows';
import { useRuntime } from '@/context/runtime-context';
import { useAccount } from '@/hooks/use-account';

export default function UpgradeScreen() {
  const { canPurchase } = useRuntime().billing;
  const isMember = useAccount()?.role === 'member';
  return (
    <Screen title="Upgrade">
      <TwoColumns
        first={
          <>
            <PlanHero />
            {isMember && (
              <Banner
                tone="info"
                icon="account-group"
                title="Your team’s owner manages this plan"
                message="You have nothing to buy. Ask the owner if the team needs more licenses."
              />
            )}
            {!isMember && (canPurchase ? <StoreOffers /> : <PurchaseOptions />)}
          </>
        }
        second={
          <>
            <PlanComparison />
            <SubscriptionRows />
          </>
        }
      />
    </Screen>
  );
}
