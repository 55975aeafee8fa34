import { joinTeamRequestSchema } from '@cartload/domain/api/team';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { describeRequestFailure } from '@/sync/describe-request-failure';

import { useFormExit } from './use-form-exit';

const formSchema = joinTeamRequestSchema.extend({ shouldMoveRecords: z.boolean() });

export function useJoinTeamForm() {
  const { accountActions } = useRuntime();
  const showToast = useToast();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '', shouldMoveRecords: false },
  });
  const closeForm = useFormExit(formState.isDirty);

  const join = useMutation({
    mutationFn: ({ code, ...options }: z.infer<typeof formSchema>) => accountActions.joinTeam(code, options),
    onSuccess: () => showToast({ message: 'You joined the team.' }),
    onError: (error) => setError('code', { message: describeRequestFailure(error) }),
  });
  const submitForm = handleSubmit((values) => join.mutate(values, { onSuccess: closeForm }));

  return { control, isJoining: join.isPending, submitForm: () => void submitForm() };
}
