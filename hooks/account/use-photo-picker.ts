import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { PickedPhoto } from '@/services/account/photo-picker';

export function usePhotoPicker(
  onPicked: (photo: PickedPhoto) => void,
): UseMutationResult<PickedPhoto | null, Error, void> {
  const { photoPicker } = useServices();
  return useMutation({ mutationFn: () => photoPicker.pickPhoto(), onSuccess: (photo) => photo && onPicked(photo) });
}
