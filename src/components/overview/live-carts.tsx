import { LiveCartGrid } from '@/components/team/live-cart-grid';
import { Section } from '@/components/ui/section';
import { useCapabilities } from '@/hooks/use-capabilities';

export function LiveCarts() {
  if (!useCapabilities().canUseTeam) return null;
  return (
    <Section title="Live carts">
      <LiveCartGrid />
    </Section>
  );
}
