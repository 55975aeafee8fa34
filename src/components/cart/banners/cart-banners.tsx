import { SuggestionBanners } from '@/components/suggestions/suggestion-banners';
import { RemoteChangeBanner } from '@/components/team/remote-change-banner';

import { BackgroundBanner } from './background-banner';
import { LocationBanner } from './location-banner';
import { NotRecordingBanner } from './not-recording-banner';
import { RecoveryBanner } from './recovery-banner';
import { WriteFailureBanner } from './write-failure-banner';

/** The Cart screen's banners, most urgent first. Each one reads its own state and renders nothing when it is idle. */
export function CartBanners() {
  return (
    <>
      <WriteFailureBanner />
      <NotRecordingBanner />
      <RecoveryBanner />
      <SuggestionBanners />
      <RemoteChangeBanner />
      <BackgroundBanner />
      <LocationBanner />
    </>
  );
}
