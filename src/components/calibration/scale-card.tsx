import type { ReactNode } from 'react';

import { NoScaleView } from '@/components/cart/no-scale-view';
import { WeightCardHeader } from '@/components/cart/weight-card-header';
import { HeroCard } from '@/components/ui/hero-card';
import { useScaleState } from '@/hooks/use-scale';

/** Shows children while the scale is connected, and otherwise how to connect it. */
export function ScaleCard({ children }: { children: ReactNode }) {
  const isConnected = useScaleState().status === 'connected';
  return (
    <HeroCard>
      {isConnected && <WeightCardHeader />}
      {isConnected ? children : <NoScaleView />}
    </HeroCard>
  );
}
