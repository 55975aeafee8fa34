import { Badge, type BadgeProps } from '@/components/ui/badge';
import { useLiveValue } from '@/hooks/use-recorder';
import type { LiveState } from '@/recording/live-state';

const BADGES = {
  noWeight: { label: 'No weight', icon: 'alert-circle', iconColor: 'onHeroGrain' },
  stable: { label: 'Stable', icon: 'circle', iconColor: 'onHeroStable' },
  unloading: { label: 'Unloading', icon: 'circle', iconColor: 'grain' },
  moving: { label: 'Moving', icon: 'circle-outline', iconColor: 'onHeroMuted' },
} satisfies Record<string, BadgeProps>;

function selectBadge({ weightLb, isStable, activeUnload }: LiveState): BadgeProps {
  if (weightLb === null) return BADGES.noWeight;
  if (isStable) return BADGES.stable;
  return activeUnload ? BADGES.unloading : BADGES.moving;
}

export function StabilityBadge() {
  return <Badge tone="hero" {...useLiveValue(selectBadge)} />;
}
