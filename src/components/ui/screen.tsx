import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@/constants/theme';
import { IsTabScreenContext } from '@/context/tab-context';
import { createStyles } from '@/context/theme-context';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { useIsWideDesktop } from '@/hooks/use-is-desktop';
import { useIsShort } from '@/hooks/use-is-short';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePageTitle } from '@/hooks/use-page-title';

import { FLOATING_BUTTON_CLEARANCE } from './floating-button';
import { ScreenHeader } from './screen-header';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Controls at the right of the title. */
  actions?: ReactNode;
  /** False when children contain their own virtualized list. */
  isScrollable?: boolean;
  /** False when children contain no control from which a keyboard could scroll them. */
  hasControls?: boolean;
  /** Limits the content to one readable column on a wide screen. */
  isNarrow?: boolean;
  /** Stays at the bottom of the screen, and above the keyboard unless that would cover the focused input. */
  footer?: ReactNode;
  /** The desktop site shows it after actions. */
  floatingButton?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, safe areas, scrolling and keyboard handling. */
export function Screen({
  title,
  subtitle,
  actions,
  isScrollable = true,
  hasControls = true,
  isNarrow,
  footer,
  floatingButton,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const hasTwoColumns = useHasTwoColumns();
  const isWideDesktop = useIsWideDesktop();
  const { canEdit } = useCapabilities();
  const isTabScreen = use(IsTabScreenContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const isButtonFloating = Boolean(floatingButton) && !isWideDesktop;
  usePageTitle(title);

  // The tab bar covers the bottom inset, and the side navigation covers the left inset.
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTabScreen && !isWide ? 0 : insets.bottom,
    paddingLeft: isWide ? 0 : insets.left,
  };
  const columnStyle = [styles.column, isWide && styles.wideGutter, isNarrow && styles.narrowColumn];

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <View style={columnStyle}>
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={
            <>
              {actions}
              {isWideDesktop && floatingButton}
            </>
          }
          hasBackButton={!isTabScreen}
        />
      </View>
      <View style={isWideDesktop && isScrollable && footer ? styles.fittedBody : styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={(isShort ? 0 : footerHeight) + spacing.xxl}
            // A view-only page may have no control either.
            tabIndex={hasControls && canEdit ? undefined : 0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            <View style={[columnStyle, styles.scrolledColumn, isButtonFloating && styles.floatingClearance]}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[columnStyle, styles.fixedColumn]}>{children}</View>
        )}
        {isButtonFloating && (
          <View style={styles.floatingLayer}>
            <View style={[columnStyle, styles.floatingColumn]}>{floatingButton}</View>
          </View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView enabled={!isShort} offset={{ opened: safeAreaStyle.paddingBottom }}>
          <View
            style={[columnStyle, styles.footer, isShort && styles.shortFooter]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {hasTwoColumns && isScrollable && !isNarrow ? <View style={styles.wideFooter}>{footer}</View> : footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  // On a tall monitor, the footer then follows its form.
  fittedBody: { flexShrink: 1 },
  column: { width: '100%', maxWidth: layout.wideContentWidth, alignSelf: 'center', paddingHorizontal: spacing.lg },
  wideGutter: { paddingHorizontal: spacing.xl },
  narrowColumn: { maxWidth: layout.narrowContentWidth },
  scrollContent: { flexGrow: 1 },
  scrolledColumn: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
  fixedColumn: { flex: 1, gap: spacing.sm },
  floatingClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  floatingLayer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  floatingColumn: { flex: 1, pointerEvents: 'box-none' },
  // Lines up with the second of TwoColumns.
  wideFooter: { width: '50%', alignSelf: 'flex-end', gap: spacing.sm, paddingLeft: spacing.xl / 2 },
  footer: { gap: spacing.sm, paddingVertical: spacing.md, backgroundColor: colors.background },
  shortFooter: { paddingVertical: spacing.sm },
}));
