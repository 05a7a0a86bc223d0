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

export interface ProfileValues extends ProfileInput {
  /** Null removes the avatar, and undefined keeps it. */
  photo: PickedPhoto | null | undefined;
}

export interface ProfileEdit {
  initialValues: ProfileInput;
  /** After a failure, the next call sends only the fields that have not been saved. */
  saveProfile(values: ProfileValues): Promise<void>;
}

interface ProfileDependencies {
  account: AccountService;
  api: ApiClient;
  auth: AuthService;
  fetch: FetchFunction;
}

export class ProfileService {
  constructor(private readonly dependencies: ProfileDependencies) {}

  /** An edit sends only the fields that differ from `initialValues`, so another device's changes to the rest survive. */
  startEdit({ displayName, email, phoneNumber }: Account): ProfileEdit {
    const { account } = this.dependencies;
    const initialValues = { displayName, email, phoneNumber: phoneNumber ?? '' };
    const savedValues: ProfileValues = { ...initialValues, photo: undefined };
    return {
      initialValues,
      saveProfile: async (values) => {
        try {
          await this.saveChangedFields(values, savedValues);
        } catch (error) {
          // The fields before the failed one have been saved.
          account.refreshInBackground();
          throw error;
        }
        await account.refreshWithRetry();
      },
    };
  }

  /** Sends each field of `values` that differs from `savedValues`, and copies it there once it is saved. */
  private async saveChangedFields(values: ProfileValues, savedValues: ProfileValues): Promise<void> {
    const { api, auth } = this.dependencies;
    const { displayName, email, phoneNumber, photo } = values;

    // The email and the photo are saved first because the server can refuse them, which must leave the other fields
    // unchanged.
    if (email !== savedValues.email) {
      await auth.requestEmailChange(email);
      savedValues.email = email;
    }
    if (photo !== undefined && photo !== savedValues.photo) {
      await auth.updateProfile({ avatarUrl: photo && (await this.uploadAvatar(photo)) });
      await api.sendRequest(deleteUnusedAvatarsEndpoint, {});
      savedValues.photo = photo;
    }
    if (displayName !== savedValues.displayName) {
      await auth.updateProfile({ displayName });
      savedValues.displayName = displayName;
    }
    if (phoneNumber !== savedValues.phoneNumber) {
      await api.sendRequest(setPhoneNumberEndpoint, { body: { phoneNumber } });
      savedValues.phoneNumber = phoneNumber;
    }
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
