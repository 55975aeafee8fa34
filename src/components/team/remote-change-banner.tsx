import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useRuntime } from '@/context/runtime-context';
import { useMassUnit } from '@/hooks/use-preferences';
import { describeSettings } from '@/sync/team/describe-settings';

/** Also reports an applied change, because an operator who misses a switch to manual mode would lose loads. */
export function RemoteChangeBanner() {
  const { remoteSettings } = useRuntime();
  const pendingSettings = useStore(remoteSettings, (state) => state.pendingSettings);
  const appliedSettings = useStore(remoteSettings, (state) => state.appliedSettings);
  const unit = useMassUnit();

  if (pendingSettings) {
    return (
      <Banner
        tone="info"
        icon="timer-sand"
        title="Pending remote change"
        message={`${describeSettings(pendingSettings, unit)}. It is applied between unloads.`}
      />
    );
  }
  if (!appliedSettings) return null;

  const isManual = appliedSettings.unloadMode === 'manual';
  return (
    <Banner
      tone={isManual ? 'warning' : 'info'}
      icon="tune-vertical"
      title="The owner changed this cart’s settings"
      message={`${describeSettings(appliedSettings, unit)}.${isManual ? ' Press Record for each unload.' : ''}`}
      action={{ label: 'OK', onPress: () => remoteSettings.setState({ appliedSettings: null }) }}
    />
  );
}
