import type { ErrorBoundaryProps } from 'expo-router';

import { EmptyView } from '@/components/ui/empty-view';
import { Text } from '@/components/ui/text';

import { MessagePage } from './message-page';

export function RenderFailure({ error, retry }: ErrorBoundaryProps) {
  return (
    <MessagePage>
      <EmptyView
        icon="alert-circle-outline"
        tone="error"
        title="This screen stopped working"
        message="Your records are safe, and a connected scale keeps recording."
        action={{ label: 'Try again', onPress: retry }}
      >
        <Text variant="caption" isCentered selectable>
          {error.message}
        </Text>
      </EmptyView>
    </MessagePage>
  );
}
