import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/account/RowGroup';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/layout';
import { useAccount } from '@/hooks/account/use-account';
import { useContactForm } from '@/hooks/account/use-contact-form';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { DiscardGuard } from '../navigation/DiscardGuard';
import type { StackScreenProps } from '../navigation/routes';

function ContactForm({ onSent, onEditProfile }: { onSent(): void; onEditProfile(): void }): ReactElement {
  const account = useAccount();
  const isNarrowWindow = useIsNarrowWindow();
  const { form, hasDraft, discardDraft } = useContactForm(onSent);

  return (
    <>
      <Text role="heading" variant="title">
        How can we help?
      </Text>
      <FormField
        multiline
        control={form.control}
        name="message"
        label="Message"
        placeholder="A question, a problem, or a title you’d like to see"
        errorMessage={form.errorMessage}
        style={styles.message}
      />
      <Button label="Send message" isLoading={form.isSubmitting} onPress={form.submitForm} />
      {account && (
        <RowGroup>
          <ListRow
            icon={isNarrowWindow ? undefined : 'mail-outline'}
            label="We’ll reply to"
            description={[account.email, account.phoneNumber].filter(Boolean).join('\n')}
            onPress={onEditProfile}
          />
        </RowGroup>
      )}
      <DiscardGuard title="Discard your message?" hasUnsavedInput={hasDraft} onDiscard={discardDraft} />
    </>
  );
}

export function ContactUsScreen({ navigation }: StackScreenProps<'ContactUs'>): ReactElement {
  const [isSent, setIsSent] = useState(false);
  return (
    <Screen>
      <ScreenHeader title="Contact us" onBack={navigation.goBack} />
      <ScrollContent>
        {isSent ? (
          <EmptyState
            icon="paper-plane-outline"
            title="Message sent"
            message="Thank you for writing. We’ll reply by email."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        ) : (
          <ContactForm onSent={() => setIsSent(true)} onEditProfile={() => navigation.navigate('EditProfile')} />
        )}
      </ScrollContent>
    </Screen>
  );
}

// A fixed height scrolls long text inside the field, so the button stays near it.
const styles = StyleSheet.create({ message: { height: 3 * SIZES.control } });
