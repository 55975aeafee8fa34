import { QueryView } from '@/components/ui/query-view';
import { usePlanOffers } from '@/hooks/use-billing';

import { OfferPicker } from './offer-picker';

export function StoreOffers() {
  return (
    <QueryView
      query={usePlanOffers()}
      isSection
      errorMessage="The App Store didn’t send its prices. Check your connection."
    >
      {(offers) => <OfferPicker offers={offers} />}
    </QueryView>
  );
}
