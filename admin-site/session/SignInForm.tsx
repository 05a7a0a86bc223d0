import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSession } from './SessionContext';
import { ErrorAlert } from '../ui/ErrorAlert';

const signInSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter your email address.')),
  password: z.string().min(1, 'Enter your password.'),
});

export function SignInForm({ defaultEmail = '' }: { defaultEmail?: string }): ReactElement {
  const session = useSession();
  const { register, handleSubmit, trigger, getValues, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: defaultEmail, password: '' },
  });
  const signIn = useMutation({
    mutationFn: ({ email, password }: z.output<typeof signInSchema>) => session.signIn(email, password),
    onMutate: (): void => passwordReset.reset(),
  });
  const passwordReset = useMutation({
    mutationFn: (email: string) => session.sendPasswordReset(email),
    onMutate: (): void => signIn.reset(),
  });

  async function requestPasswordReset(): Promise<void> {
    if (await trigger('email', { shouldFocus: true })) passwordReset.mutate(getValues('email').trim());
  }

  return (
    <form noValidate onSubmit={handleSubmit((values) => signIn.mutate(values))}>
      <Stack>
        <TextInput
          label="Email"
          type="email"
          size="md"
          autoComplete="username"
          error={formState.errors.email?.message}
          {...register('email')}
        />
        <PasswordInput
          label="Password"
          size="md"
          autoComplete="current-password"
          data-autofocus
          error={formState.errors.password?.message}
          {...register('password')}
        />
        <ErrorAlert error={signIn.error ?? passwordReset.error} />
        {passwordReset.isSuccess && (
          <Alert>If {passwordReset.variables} has an account, a link to choose a new password is on its way.</Alert>
        )}
        <Button type="submit" size="md" loading={signIn.isPending}>
          Sign in
        </Button>
        <Button variant="subtle" loading={passwordReset.isPending} onClick={requestPasswordReset}>
          Forgot your password?
        </Button>
      </Stack>
    </form>
  );
}
