import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

export function usePasswordReset(): UseMutationResult<void, Error, string> {
  const { signIn } = useServices();
  return useMutation({ mutationFn: (email) => signIn.sendPasswordResetEmail(email) });
}
