import { Platform } from 'react-native';

import { EmptyView } from '@/components/ui/empty-view';
import { Text } from '@/components/ui/text';

import { MessagePage } from './message-page';

export function StartupFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  // In a browser, the SQLite worker recovers from a failed start only by a reload.
  const retry = Platform.OS === 'web' ? () => location.reload() : onRetry;
  return (
    <MessagePage>
      <EmptyView
        icon="database-alert-outline"
        tone="error"
        title="Cartload couldn’t open your records"
        message="Nothing has been deleted. Check that this device has free storage and the latest Cartload, then retry."
        action={{ label: 'Retry', onPress: retry }}
      >
        <Text variant="caption" isCentered selectable>
          {String(error)}
        </Text>
      </EmptyView>
    </MessagePage>
  );
}
