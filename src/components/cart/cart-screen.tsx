import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { SyncStatusChip } from '@/components/account/sync-status-chip';
import { Screen } from '@/components/ui/screen';
import { layout, spacing } from '@/constants/theme';
import { useRuntime } from '@/context/runtime-context';
import { useTodayCaption } from '@/hooks/use-cart-activity';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { useIsShort } from '@/hooks/use-is-short';
import { useRecordingSetup } from '@/hooks/use-recorder';
import { useRecordingNotices } from '@/hooks/use-recording-notices';
import { useScaleKeepAwake } from '@/hooks/use-scale-keep-awake';

import { CartBanners } from './banners/cart-banners';
import { CurrentSelection } from './current-selection';
import { LastUnloads } from './last-unloads';
import { SetupChecklist } from './setup-checklist';
import { TruckFillCard } from './truck-fill-card';
import { TypedMoistureSheet } from './typed-moisture-sheet';
import { WeightCard } from './weight-card';

/** Keeps the buttons below a focused input above the keyboard. */
const KEYBOARD_CLEARANCE = layout.cabTouchTarget + spacing.xxxl;

export function CartScreen() {
  useRecordingNotices();
  useScaleKeepAwake();
  const hasTwoColumns = useHasTwoColumns();
  const isShort = useIsShort();
  const { role, cart } = useRecordingSetup().binding;
  const cartId = cart?.id ?? null;
  const todayCaption = useTodayCaption(cartId);
  const hasTruckQuestion = useStore(useRuntime().truckGauge.fill, (fill) => Boolean(fill?.question));
  // Held here, because an unload or a disconnect removes the moisture button while the operator is typing.
  const [isEditingMoisture, setIsEditingMoisture] = useState(false);

  const isWatching = role === 'watch';
  // Below the selectors, the truck's question would be out of view on a phone.
  const isTruckFirst = isShort || (!hasTwoColumns && hasTruckQuestion);
  const weightCard = <WeightCard isFullHeight={hasTwoColumns} onEditMoisture={() => setIsEditingMoisture(true)} />;
  const truckFillCard = !isWatching && <TruckFillCard />;

  return (
    <Screen title={cart?.name ?? 'Cart'} subtitle={todayCaption} actions={<SyncStatusChip />} isScrollable={false}>
      <View style={styles.columns}>
        {hasTwoColumns && (
          <View style={isShort ? styles.shortWeightColumn : styles.weightColumn}>
            <ScrollView contentContainerStyle={[styles.columnContent, isShort && styles.shortColumnContent]}>
              {weightCard}
              {!isShort && truckFillCard}
            </ScrollView>
          </View>
        )}
        <View style={styles.mainColumn}>
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.columnContent}
          >
            {!hasTwoColumns && weightCard}
            <CartBanners />
            {isTruckFirst && truckFillCard}
            {!isWatching && <CurrentSelection columnCount={hasTwoColumns ? 1 : 2} />}
            {!hasTwoColumns && !isTruckFirst && truckFillCard}
            {!isWatching && <SetupChecklist />}
            <LastUnloads cartId={cartId} />
          </KeyboardAwareScrollView>
        </View>
      </View>
      {isEditingMoisture && <TypedMoistureSheet onClose={() => setIsEditingMoisture(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  weightColumn: { flex: 7 },
  shortWeightColumn: { flex: 5 },
  mainColumn: { flex: 4, minWidth: 280 },
  columnContent: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
  shortColumnContent: { paddingBottom: spacing.sm },
});
