import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { Text } from '@/components/ui/text';
import type { Launcher } from '@/runtime/launcher';

import { MessagePage } from './message-page';

export function OtherTabPage({ launcher }: { launcher: Launcher }) {
  const [isWaiting, setIsWaiting] = useState(false);

  async function launchHere() {
    setIsWaiting(true);
    await launcher.services.tabLock?.takeOver();
    await launcher.launch();
  }

  return (
    <MessagePage>
      <EmptyView
        icon="tab"
        title="Cartload is open in another tab"
        message="It runs in one tab at a time. Everything you saved there comes with you."
      >
        <Button label="Use here" isBusy={isWaiting} onPress={launchHere} style={styles.button} />
        {isWaiting && (
          <Text variant="caption">Waiting for the other tab. If it has unsaved changes, it asks first.</Text>
        )}
      </EmptyView>
    </MessagePage>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 200 } });
