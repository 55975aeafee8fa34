import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';

const FAILURE_TOAST = { message: 'That didn’t work. Select the link and copy it.', isError: true };

export function ExportLinkBanner({ exportUrl }: { exportUrl: string }) {
  const isPhone = useServices().clientType === 'phone';
  const showToast = useToast();

  async function copyLink() {
    const isCopied = await setStringAsync(exportUrl).catch(() => false);
    showToast(isCopied ? { message: 'Link copied.' } : FAILURE_TOAST);
  }

  function shareLink() {
    Share.share({ message: exportUrl }).catch(() => showToast(FAILURE_TOAST));
  }

  return (
    <Banner
      tone="warning"
      icon="key-variant"
      title="Copy this link now"
      message="It won’t be shown again. Anyone who has it can read all of your loads, but can’t change them."
    >
      <Text variant="caption" color="foreground" selectable>
        {exportUrl}
      </Text>
      <Grid columnCount={isPhone ? 2 : 1}>
        <Button label="Copy" accessibilityLabel="Copy link" icon="content-copy" isCompact onPress={copyLink} />
        {isPhone && (
          <Button
            label="Share"
            accessibilityLabel="Share link"
            icon="export-variant"
            variant="bannerSecondary"
            isCompact
            onPress={shareLink}
          />
        )}
      </Grid>
    </Banner>
  );
}
