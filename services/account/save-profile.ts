import type { Account } from '@/domain/account/account';
import {
  createAvatarUploadEndpoint,
  deleteUnusedAvatarsEndpoint,
  publishAvatarEndpoint,
  setPhoneNumberEndpoint,
} from '@/domain/account/account-endpoints';
import type { ProfileInput } from '@/domain/account/account-inputs';
import { ApiError, NetworkError } from '@/domain/api/api-error';

import type { PickedPhoto } from './photo-picker';
import type { CoreServices } from '../core-services';

const UPLOAD_TIMEOUT_MS = 30_000;

export interface ProfileChanges extends ProfileInput {
  /** Null removes the avatar, and undefined keeps it. */
  photo: PickedPhoto | null | undefined;
}

/** Returns the photo's public URL. */
async function uploadAvatar({ api, fetch }: CoreServices, photo: PickedPhoto): Promise<string> {
  const { uploadUrl } = await api.sendRequest(createAvatarUploadEndpoint, {});
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    headers: { 'Content-Type': 'image/jpeg' },
    body: photo.content,
    signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new NetworkError('avatar upload received no response', { cause });
  });
  if (!response.ok) throw new ApiError(response.status, 'upload_failed', `avatar upload has status ${response.status}`);

  return (await api.sendRequest(publishAvatarEndpoint, {})).avatarUrl;
}

/** Every step can be repeated, so after a failure the same changes can be saved again. */
export async function saveProfile(services: CoreServices, current: Account, changes: ProfileChanges): Promise<void> {
  const { account, api, auth } = services;
  const { displayName, email, phoneNumber, photo } = changes;

  let { avatarUrl } = current;
  if (photo !== undefined) avatarUrl = photo && (await uploadAvatar(services, photo));
  await auth.updateProfile({ displayName, avatarUrl });
  if (photo !== undefined) {
    await api.sendRequest(deleteUnusedAvatarsEndpoint, {});
  }
  if (phoneNumber !== (current.phoneNumber ?? '')) {
    await api.sendRequest(setPhoneNumberEndpoint, { body: { phoneNumber } });
  }
  await account.refreshAccount();

  // Last, so that a retry after another step's failure does not send a second link.
  if (email !== current.email) await auth.requestEmailChange(email);
}
