import { useMutation } from '@tanstack/react-query';

import { formatBytes } from '@/domain/common/format';

import type { StoredFile } from './course-outline';
import { useSession } from '../session/SessionContext';
import { EditorError } from '../ui/error-messages';
import { showErrorToast } from '../ui/toasts';
import { UPLOAD_MUTATION_KEY, uploadSourceFiles } from '../uploads/upload-source-files';

/**
 * Uploads a file as soon as it is chosen, so that a stored draft can refer to it after a reload. `onUploaded` and the
 * error toast also follow when the editor has selected another lesson meanwhile.
 */
export function useFileUpload(
  maxBytes: number,
  onUploaded: (file: StoredFile) => void,
): {
  isPending: boolean;
  uploadFile(file: File): void;
} {
  const session = useSession();
  const mutation = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (file: File): Promise<StoredFile> => {
      if (file.size === 0) throw new EditorError(`“${file.name}” is empty.`);
      if (file.size > maxBytes) throw new EditorError(`“${file.name}” is over ${formatBytes(maxBytes)}.`);
      const [fileKey = ''] = await uploadSourceFiles([file], {
        sendRequest: (endpoint, input) => session.sendRequest(endpoint, input),
      });
      return { fileKey, fileName: file.name, byteCount: file.size };
    },
    onSuccess: (file) => onUploaded(file),
    onError: (error) => showErrorToast(error),
  });
  return { isPending: mutation.isPending, uploadFile: mutation.mutate };
}
