import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';

const GUIDE =
  Platform.OS === 'android'
    ? { publisher: 'Google', url: 'https://support.google.com/android/answer/9431959' }
    : { publisher: 'Apple', url: 'https://support.apple.com/en-us/102647' };

export function PermissionHelp() {
  return (
    <Section title="Permissions">
      <RowGroup>
        <ItemRow
          icon="map-marker"
          tone="info"
          title="How to allow location"
          caption={`Opens ${GUIDE.publisher}’s guide`}
          trailing={<Icon name="open-in-new" size={20} color="foregroundMuted" />}
          onPress={() => void openBrowserAsync(GUIDE.url)}
        />
      </RowGroup>
    </Section>
  );
}
