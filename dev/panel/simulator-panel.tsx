import { useState } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { layout, radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';

import type { StandIns } from '../services/create-stand-ins';
import { AccountControls } from './account-controls';
import { DemoDataControls } from './demo-data-controls';
import { DesktopSiteLink } from './desktop-site-link';
import { ProControls } from './pro-controls';
import { ScaleControls } from './scale-controls';
import { TestLoginSheet } from './test-login-sheet';

/** A handle at the right edge of the screen that opens the controls of every stand-in. */
export function SimulatorPanel({ standIns }: { standIns: StandIns }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label="Open simulator" hitSlop={spacing.md} onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="flask" size={14} color="background" />
      </Touchable>
      {isOpen && (
        <BottomSheet title="Simulator" onClose={() => setIsOpen(false)}>
          <ScaleControls standIns={standIns} />
          <AccountControls standIns={standIns} />
          <ProControls standIns={standIns} />
          <DemoDataControls onLoaded={() => setIsOpen(false)} />
          <DesktopSiteLink />
        </BottomSheet>
      )}
      <TestLoginSheet standIns={standIns} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.lg,
    height: layout.cabTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.info,
  },
}));
