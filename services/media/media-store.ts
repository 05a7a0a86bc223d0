import { createMediaUrlEndpoint, type SignedUrl } from '@/domain/media/media';
import { createSampleUrlEndpoint, parseSampleKey } from '@/domain/sample/sample-files';

import type { ApiClient } from '../api/api-client';
import type { FilePath } from '../files/file-store';
import type { FileTransfer, FileTransferOptions } from '../files/transfer-file';

/** The catalog's files and samples. Both methods throw `ApiError` for a refusal and `NetworkError` when offline. */
export interface MediaStore {
  getSignedUrl(fileKey: string): Promise<SignedUrl>;
  /** Resolves to the path of the fetched file, which the caller moves to its destination. */
  download(fileKey: string, options?: FileTransferOptions): Promise<FilePath>;
}

export type MediaStoreFactory = (dependencies: { api: ApiClient; transferFile: FileTransfer }) => MediaStore;

export const createMediaStore: MediaStoreFactory = ({ api, transferFile }) => {
  function getSignedUrl(fileKey: string): Promise<SignedUrl> {
    return api.sendRequest(parseSampleKey(fileKey) ? createSampleUrlEndpoint : createMediaUrlEndpoint, {
      body: { fileKey },
    });
  }

  return {
    getSignedUrl,
    download: async (fileKey, options = {}) => transferFile((await getSignedUrl(fileKey)).url, options),
  };
};
