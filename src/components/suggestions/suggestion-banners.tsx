import { TestWeightBanner } from '@/components/calibration/test-weight-banner';

import { FieldSuggestionBanner } from './field-suggestion-banner';

/** Corrections that the app proposes and only the operator can make. */
export function SuggestionBanners() {
  return (
    <>
      <TestWeightBanner />
      <FieldSuggestionBanner />
    </>
  );
}
