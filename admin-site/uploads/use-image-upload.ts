import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { MAX_IMAGE_BYTES } from '@/domain/admin/admin-inputs';
import { ApiError } from '@/domain/api/api-error';

import { UPLOAD_MUTATION_KEY, uploadSourceFiles } from './upload-source-files';
import { useSession } from '../session/SessionContext';

const PREVIEW_WIDTH = 320;

/** Returns a small data URL, which outlasts a reload in a stored draft, unlike an object URL. */
async function createPreviewUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file, { resizeWidth: PREVIEW_WIDTH, resizeQuality: 'high' }).catch((cause) => {
    throw new ApiError(422, 'invalid_file', `file "${file.name}" cannot be decoded: ${cause}`);
  });
  const canvas = Object.assign(document.createElement('canvas'), { width: bitmap.width, height: bitmap.height });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/webp');
}

/** Uploads an image without changing any item. It refuses a file with the codes that the server would use. */
export function useImageUpload(): UseMutationResult<{ url: string; fileKey: string | null }, Error, File> {
  const session = useSession();
  return useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (file) => {
      if (file.size > MAX_IMAGE_BYTES) {
        throw new ApiError(413, 'file_too_large', `file "${file.name}" exceeds ${MAX_IMAGE_BYTES} bytes`);
      }
      const url = await createPreviewUrl(file);
      const [fileKey = null] = await uploadSourceFiles([file], {
        sendRequest: (endpoint, input) => session.sendRequest(endpoint, input),
      });
      return { url, fileKey };
    },
  });
}
