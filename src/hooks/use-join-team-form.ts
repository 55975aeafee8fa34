import { joinTeamRequestSchema } from '@cartload/domain/api/team';
import { zodResolver } from '@hookform/resolvers/zod';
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

  const submitForm = handleSubmit(async ({ code, shouldMoveRecords }) => {
    try {
      await accountActions.joinTeam(code, { shouldMoveRecords });
      showToast({ message: 'You joined the team.' });
      closeForm();
    } catch (error) {
      setError('code', { message: describeRequestFailure(error) });
    }
  });

  return { control, isJoining: formState.isSubmitting, submitForm: () => void submitForm() };
}
