import type { Account } from '@/domain/account/account';
import {
  createAvatarUploadEndpoint,
  deleteUnusedAvatarsEndpoint,
  publishAvatarEndpoint,
  setPhoneNumberEndpoint,
} from '@/domain/account/account-endpoints';
import type { ProfileInput } from '@/domain/account/account-inputs';
import { ApiError, NetworkError } from '@/domain/api/api-error';
import type { FetchFunction } from '@/domain/api/endpoint-request';

import type { AccountService } from './account-service';
import type { PickedPhoto } from './photo-picker';
import type { ApiClient } from '../api/api-client';
import type { AuthService } from '../auth/auth-service';

const UPLOAD_TIMEOUT_MS = 30_000;

export interface ProfileChanges extends ProfileInput {
  /** Null removes the avatar, and undefined keeps it. */
  photo: PickedPhoto | null | undefined;
}

interface ProfileDependencies {
  account: AccountService;
  api: ApiClient;
  auth: AuthService;
  fetch: FetchFunction;
}

export class ProfileService {
  constructor(private readonly dependencies: ProfileDependencies) {}

  /** Every step can be repeated, so after a failure the same changes can be saved again. */
  async saveProfile(current: Account, changes: ProfileChanges): Promise<void> {
    const { account, api, auth } = this.dependencies;
    const { displayName, email, phoneNumber, photo } = changes;

    let { avatarUrl } = current;
    if (photo !== undefined) avatarUrl = photo && (await this.uploadAvatar(photo));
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

  /** Returns the photo's public URL. */
  private async uploadAvatar(photo: PickedPhoto): Promise<string> {
    const { api, fetch } = this.dependencies;
    const { uploadUrl } = await api.sendRequest(createAvatarUploadEndpoint, {});
    const response = await fetch(uploadUrl, {
      method: 'PUT',
      headers: { 'Content-Type': 'image/jpeg' },
      body: photo.content,
      signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
    }).catch((cause: unknown) => {
      throw new NetworkError('avatar upload received no response', { cause });
    });
    if (!response.ok) {
      throw new ApiError(response.status, 'upload_failed', `avatar upload has status ${response.status}`);
    }

    return (await api.sendRequest(publishAvatarEndpoint, {})).avatarUrl;
  }
}
