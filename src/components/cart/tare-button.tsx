import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/button';
import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { useLiveValue } from '@/hooks/use-recorder';

export function TareButton({ variant = 'heroPrimary' }: { variant?: 'heroPrimary' | 'heroSecondary' }) {
  const { recorder } = useRuntime();
  const showToast = useToast();
  const isStable = useLiveValue((state) => state.isStable);
  const tare = useMutation({
    mutationFn: () => recorder.tare(),
    onError: () => showToast({ message: 'The tare could not be saved. Try again.', isError: true }),
  });
  return <Button label="Tare" variant={variant} isDisabled={!isStable} onPress={() => tare.mutate()} />;
}
