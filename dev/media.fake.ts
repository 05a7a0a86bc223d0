import { ApiError } from '@/domain/api/api-error';
import { createMediaStore, type MediaStoreFactory } from '@/services/media/media-store';

export interface FakeMediaSettings {
  /** Refuses every file with status 403. */
  isForbidden: boolean;
  delayMs: number;
}

/** Read on each request, so the dev controls can change it while the app runs. */
export const fakeMediaSettings: FakeMediaSettings = { isForbidden: false, delayMs: 0 };

async function simulateFaults(fileKey: string): Promise<void> {
  const { isForbidden, delayMs } = fakeMediaSettings;
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (isForbidden) throw new ApiError(403, 'entitlement_required', `the fake store refused fileKey "${fileKey}"`);
}

/** Serves the sample catalog through the real request, so entitlements stay real, after any switched-on fault. */
export const createFakeMediaStore: MediaStoreFactory = (dependencies) => {
  const mediaStore = createMediaStore(dependencies);
  return {
    async getSignedUrl(fileKey) {
      await simulateFaults(fileKey);
      return mediaStore.getSignedUrl(fileKey);
    },
    async download(fileKey, options) {
      await simulateFaults(fileKey);
      return mediaStore.download(fileKey, options);
    },
  };
};
