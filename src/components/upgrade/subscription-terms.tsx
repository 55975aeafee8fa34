import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/runtime-context';
import { formatCount } from '@/lib/format-number';
import type { PlanOffer } from '@/sync/billing/billing-service';

/** Apple's standard license agreement, which applies to an app that has none of its own. */
const TERMS_OF_USE_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

/** What App Review requires beside a subscription offer. */
export function SubscriptionTerms({ offer }: { offer: PlanOffer }) {
  const { privacyPolicyUrl } = useServices();
  return (
    <View>
      <Text variant="caption" isCentered>
        Cartload Pro with {formatCount(offer.licenseCount, 'license')} is a one-year subscription for{' '}
        {offer.displayPrice}, charged to your Apple Account. It renews automatically unless you cancel in your Apple
        Account settings at least 24 hours before the year ends.
      </Text>
      <View style={styles.links}>
        <Button
          label="Terms of Use"
          variant="plain"
          isCompact
          onPress={() => void openBrowserAsync(TERMS_OF_USE_URL)}
        />
        {privacyPolicyUrl ? (
          <Button
            label="Privacy Policy"
            variant="plain"
            isCompact
            onPress={() => void openBrowserAsync(privacyPolicyUrl)}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } });
