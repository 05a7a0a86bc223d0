import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Account } from '@/domain/account/account';
import { type ProfileInput, profileInputSchema } from '@/domain/account/account-inputs';
import type { PickedPhoto } from '@/services/account/photo-picker';
import type { ProfileValues } from '@/services/account/profile-service';

import { type AccountForm, useAccountForm } from './use-account-form';

interface ProfileEditor {
  form: AccountForm<ProfileInput>;
  saveMutation: UseMutationResult<void, Error, ProfileValues>;
  /** The address to which the last successful save sent a confirmation link. */
  unconfirmedEmail: string | null;
  /** The avatar as it will be after saving. */
  previewUrl: string | null;
  hasUnsavedInput: boolean;
  setPhoto(photo: PickedPhoto | null): void;
}

export function useProfileEditor(account: Account): ProfileEditor {
  const { profile } = useServices();
  const [{ initialValues, saveProfile }] = useState(() => profile.startEdit(account));
  const [photo, setPhoto] = useState<ProfileValues['photo']>();
  const saveMutation = useMutation({ mutationFn: saveProfile });
  const form = useAccountForm(profileInputSchema, initialValues, (values) =>
    saveMutation.mutateAsync({ ...values, photo }),
  );
  const savedEmail = saveMutation.isSuccess ? saveMutation.variables.email : initialValues.email;

  return {
    form,
    saveMutation,
    unconfirmedEmail: savedEmail === initialValues.email ? null : savedEmail,
    previewUrl: photo === undefined ? account.avatarUrl : (photo?.uri ?? null),
    hasUnsavedInput: (form.isDirty || photo !== undefined) && !saveMutation.isSuccess,
    setPhoto,
  };
}
