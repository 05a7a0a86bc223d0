import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

export function usePasswordReset(): UseMutationResult<void, Error, string> {
  const { auth } = useServices();
  return useMutation({ mutationFn: (email) => auth.sendPasswordResetEmail(email) });
}
