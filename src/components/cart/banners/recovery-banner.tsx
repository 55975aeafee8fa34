import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';

import { RecoveryForm } from './recovery-form';

/** Asks about the oldest interrupted unload. A prompt for another farm's cart waits until that farm is active. */
export function RecoveryBanner() {
  const { carts } = useCatalog();
  const allPrompts = useStore(useRuntime().recorder.state, (state) => state.recoveryPrompts);
  const [prompt, ...laterPrompts] = allPrompts.filter(({ context }) => findById(carts, context.cartId));
  return prompt ? <RecoveryForm key={prompt.id} prompt={prompt} laterPromptCount={laterPrompts.length} /> : null;
}
