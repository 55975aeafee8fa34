import type { ComponentProps } from 'react';

import { ProLock } from '@/components/ui/pro-lock';
import { Screen } from '@/components/ui/screen';
import { useCapabilities } from '@/hooks/use-capabilities';

/** A Screen whose content and actions need Pro. */
export function ReportScreen(screenProps: ComponentProps<typeof Screen>) {
  const { canUseProTools } = useCapabilities();
  if (canUseProTools) return <Screen {...screenProps} />;
  return (
    <Screen title={screenProps.title}>
      <ProLock
        icon="chart-box-outline"
        title="Reports need Pro"
        message="Chart your harvest and yields, print load tickets, landlord statements and crop insurance records, and export to farm software."
      />
    </Screen>
  );
}
