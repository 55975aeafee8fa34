import { StyleSheet, View } from 'react-native';

import { MessagePage } from '@/components/shell/message-page';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { spacing } from '@/constants/theme';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { useIsShort } from '@/hooks/use-is-short';

import { SignInButtons } from './sign-in-buttons';
import { SignInHero } from './sign-in-hero';

export function SignInPage() {
  const isShort = useIsShort();
  const hasTwoColumns = useHasTwoColumns();
  return (
    <MessagePage>
      <View role="main" style={[styles.page, hasTwoColumns && styles.widePage, isShort && styles.shortPage]}>
        <SignInHero />
        <View style={[styles.panel, hasTwoColumns && styles.widePanel, isShort && styles.shortPanel]}>
          {!isShort && (
            <RowGroup>
              <ItemRow icon="scale" title="Records by itself" caption="Weight, time and GPS for each load" />
              <ItemRow
                icon="signal-off"
                tone="warning"
                title="Works without signal"
                caption="Everything is saved in the cab"
              />
              <ItemRow icon="cloud-check" tone="info" title="Free backup" caption="See the harvest on your computer" />
            </RowGroup>
          )}
          <SignInButtons />
        </View>
      </View>
    </MessagePage>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  widePage: { maxWidth: 1120, flexDirection: 'row', alignItems: 'center', gap: spacing.xxxl, padding: spacing.xxl },
  shortPage: { gap: spacing.xl, padding: spacing.lg },
  panel: { gap: spacing.lg },
  widePanel: { width: 400, gap: spacing.xl },
  shortPanel: { width: '45%' },
});
