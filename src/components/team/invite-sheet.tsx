import type { Invite } from '@cartload/domain/api/team';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { Share, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/context/runtime-context';
import { useCatalog } from '@/hooks/use-catalog';
import { formatDayAndTime } from '@/lib/format-date';

export function InviteSheet({ invite: { code, expiresAt }, onClose }: { invite: Invite; onClose(): void }) {
  const canShare = useServices().clientType === 'phone';
  const { farm } = useCatalog();
  const validity = `Works once, until ${formatDayAndTime(expiresAt)}`;
  const message = [
    `Join ${farm.name} on Cartload.`,
    'Open More, then Team, then Join a team, and enter this code:',
    code,
    `${validity}.`,
  ].join('\n');
  const share = useMutation({ mutationFn: () => Share.share({ message }) });
  const copy = useMutation({ mutationFn: () => setStringAsync(message) });

  return (
    <BottomSheet
      title="Invite a member"
      onClose={onClose}
      footer={
        <>
          {canShare && <Button label="Share invite" icon="share-variant" onPress={() => share.mutate()} />}
          <Button
            label={copy.data ? 'Copied' : 'Copy invite'}
            icon={copy.data ? 'check' : 'content-copy'}
            variant={canShare ? 'tonal' : 'primary'}
            onPress={() => copy.mutate()}
          />
        </>
      }
    >
      <HeroCard style={styles.card}>
        <Text variant="display" color="onHero" selectable isCentered>
          {code}
        </Text>
        <Text variant="caption" color="onHeroMuted" isCentered>
          {validity}
        </Text>
      </HeroCard>
      <Text color="foregroundMuted">
        Send this code to one person. Once they join, they can see and edit all of this farm’s records.
      </Text>
      {(share.isError || copy.isError || copy.data === false) && (
        <Banner tone="error" icon="alert" title="That didn’t work" message="Type the code into a message instead." />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingVertical: spacing.xl } });
