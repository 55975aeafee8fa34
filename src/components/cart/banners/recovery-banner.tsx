import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';

import { RecoveryForm } from './recovery-form';

/** Asks about the oldest interrupted unload. */
export function RecoveryBanner() {
  const [prompt, ...laterPrompts] = useStore(useRuntime().recorder.state, (state) => state.recoveryPrompts);
  return prompt ? <RecoveryForm key={prompt.id} prompt={prompt} laterPromptCount={laterPrompts.length} /> : null;
}
