import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { TransactionRow } from '@/components/transactions/transaction-row';
import { Button } from '@/components/ui/button';
import { ItemRow } from '@/components/ui/item-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { layout, spacing } from '@/constants/theme';
import { useLastUnloads } from '@/hooks/use-cart-activity';
import { useToday } from '@/hooks/use-today';

export function LastUnloads({ cartId }: { cartId: string | null }) {
  const query = useLastUnloads(cartId);
  const today = useToday();
  const seeAllButton = (
    <Button
      label="See all"
      variant="plain"
      isCompact
      onPress={() => router.navigate('/transactions')}
      style={styles.seeAll}
    />
  );

  return (
    <Section title="Last unloads" trailing={query.data?.length ? seeAllButton : null}>
      <QueryView query={query} isSection>
        {(unloads) => (
          <>
            <RowGroup>
              {unloads.length === 0 && (
                <ItemRow
                  icon="tray-arrow-down"
                  tone="neutral"
                  title="No unloads yet"
                  caption="Each one appears here with its weight and time."
                />
              )}
              {unloads.map((unload) => (
                <TransactionRow key={unload.id} transaction={unload} showsDay={new Date(unload.recordedAt) < today} />
              ))}
            </RowGroup>
            {unloads.some((unload) => unload.isEstimated) && (
              <Text variant="caption">
                ≈ marks an estimate: the cart was moving or the scale was disconnected, so the weight wasn’t steady at
                both ends.
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  seeAll: { minHeight: layout.cabTouchTarget, marginVertical: -spacing.md, paddingRight: 0 },
});
