import { Linking, Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { useIsDesktop } from '@/hooks/use-is-desktop';

import { DESKTOP_HOSTNAME } from '../desktop-site';

export function DesktopSiteLink() {
  if (useIsDesktop() || Platform.OS !== 'web') return null;
  return (
    <Button
      label="Open the desktop site"
      icon="monitor"
      variant="secondary"
      onPress={() => Linking.openURL(`http://${DESKTOP_HOSTNAME}:${location.port}`)}
    />
  );
}
