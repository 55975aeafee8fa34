import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { useFarmMutation } from '@/hooks/use-farm-data';

import { loadDemoSeason } from '../demo/load-demo-season';

export function DemoDataControls({ onLoaded }: { onLoaded(): void }) {
  const loadSeason = useFarmMutation((scope) => loadDemoSeason(scope));
  return (
    <Section title="Data">
      <Button
        label="Load demo season"
        icon="database-import"
        variant="tonal"
        isBusy={loadSeason.isPending}
        onPress={() => loadSeason.mutate(undefined, { onSuccess: onLoaded })}
      />
    </Section>
  );
}
