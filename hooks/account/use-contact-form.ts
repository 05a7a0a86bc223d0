import type { z } from 'zod';

import { useServices } from '@/contexts/ServicesContext';
import { sendContactMessageEndpoint } from '@/domain/account/account-endpoints';
import { contactInputSchema } from '@/domain/account/account-inputs';

import { type AccountForm, useAccountForm } from './use-account-form';

export function useContactForm(onSent: () => void): AccountForm<z.infer<typeof contactInputSchema>> {
  const { api } = useServices();
  return useAccountForm(contactInputSchema, { message: '' }, (body) =>
    api.sendRequest(sendContactMessageEndpoint, { body }).then(onSent),
  );
}
