import { clamp } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyView } from '@/components/ui/empty-view';
import { Grid } from '@/components/ui/grid';
import { QueryView } from '@/components/ui/query-view';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/use-account';
import { useLiveCarts } from '@/hooks/use-live-carts';

import { LiveCartCard } from './live-cart-card';

const MIN_COLUMN_WIDTH = 280;

/** Every cart of the farm with its live weight. Render it only with canUseTeam, because a 403 opens Upgrade. */
export function LiveCartGrid() {
  const query = useLiveCarts();
  const isOwner = useAccount()?.role === 'owner';
  const [width, setWidth] = useState(0);
  const getColumnCount = (cartCount: number) => clamp(Math.floor(width / MIN_COLUMN_WIDTH), 1, Math.max(cartCount, 2));

  return (
    <View style={styles.container} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <QueryView
        query={query}
        isSection
        staleTitle="These weights aren’t updating"
        errorMessage="Live weights need an internet connection. Every cart keeps recording."
      >
        {({ carts, serverClockOffsetMs }) =>
          carts.length === 0 ? (
            <EmptyView
              icon="scale"
              title="No carts yet"
              message="A cart appears here once a team device connects to its scale."
            />
          ) : (
            <Grid columnCount={getColumnCount(carts.length)} gap={spacing.md}>
              {carts.map((cart) => (
                <LiveCartCard
                  key={cart.id}
                  cart={cart}
                  serverClockOffsetMs={serverClockOffsetMs}
                  onPress={isOwner ? () => router.push(`/team/carts/${cart.id}`) : undefined}
                />
              ))}
            </Grid>
          )
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
