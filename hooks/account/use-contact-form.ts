import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { useServices } from '@/contexts/ServicesContext';
import { sendContactMessageEndpoint } from '@/domain/account/account-endpoints';
import { contactInputSchema } from '@/domain/account/account-inputs';

import { type AccountForm, useAccountForm } from './use-account-form';
import { useDraft } from '../drafts/use-draft';

interface ContactForm {
  form: AccountForm<z.infer<typeof contactInputSchema>>;
  hasDraft: boolean;
  discardDraft(): void;
}

/** The message is kept as a draft until it has been sent or discarded. */
export function useContactForm(onSent: () => void): ContactForm {
  const { api } = useServices();
  const [draft, setDraft] = useDraft('contactMessage');
  const form = useAccountForm(contactInputSchema, { message: draft }, async (body) => {
    await api.sendRequest(sendContactMessageEndpoint, { body });
    setDraft('');
    onSent();
  });

  const message = useWatch({ control: form.control, name: 'message' });
  const saveDraft = useEffectEvent(setDraft);
  useEffect(() => saveDraft(message), [message]);

  return { form, hasDraft: draft !== '', discardDraft: () => setDraft('') };
}
