import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@vieira/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import type { Runtime } from '../../controllers/runtime/Runtime';
import { useRuntime } from '../useRuntime';
import { useAuthAction } from './useAuthAction';

const formSchema = z.object({ email: emailSchema });

/** A form that requests a mail. `recipient` is null until the request has succeeded. */
export function useEmailForm(
  initialEmail: string,
  requestMail: (runtime: Runtime, email: string) => Promise<void>,
) {
  const runtime = useRuntime();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submission = useAuthAction(
    handleSubmit(async ({ email }) => {
      setRecipient(null);
      await requestMail(runtime, email);
      setRecipient(email);
    }),
  );
  return { control, getValues, recipient, submission };
}
