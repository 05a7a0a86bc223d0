import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Account } from '@/domain/account/account';
import { type ProfileInput, profileInputSchema } from '@/domain/account/account-inputs';
import type { PickedPhoto } from '@/services/account/photo-picker';
import type { ProfileChanges } from '@/services/account/profile-service';

import { type AccountForm, useAccountForm } from './use-account-form';

interface ProfileEditor {
  form: AccountForm<ProfileInput>;
  saveMutation: UseMutationResult<void, Error, ProfileChanges>;
  /** The avatar as it will be after saving. */
  previewUrl: string | null;
  hasUnsavedInput: boolean;
  setPhoto(photo: PickedPhoto | null): void;
}

export function useProfileEditor(account: Account): ProfileEditor {
  const { profile } = useServices();
  const [photo, setPhoto] = useState<ProfileChanges['photo']>();
  const saveMutation = useMutation({
    mutationFn: (changes: ProfileChanges) => profile.saveProfile(account, changes),
  });
  const form = useAccountForm(
    profileInputSchema,
    { displayName: account.displayName, email: account.email, phoneNumber: account.phoneNumber ?? '' },
    (values) => saveMutation.mutateAsync({ ...values, photo }),
  );

  return {
    form,
    saveMutation,
    previewUrl: photo === undefined ? account.avatarUrl : (photo?.uri ?? null),
    hasUnsavedInput: (form.isDirty || photo !== undefined) && !saveMutation.isSuccess,
    setPhoto,
  };
}
