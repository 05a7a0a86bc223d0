import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

export function useSignOut(onSignedOut: () => void): UseMutationResult<void, Error, void> {
  const { signIn } = useServices();
  return useMutation({ mutationFn: () => signIn.signOut(), onSuccess: () => onSignedOut() });
}
