import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { formatInteger } from '@/domain/common/format';
import { MAX_QUESTION_LENGTH, questionTextSchema, type Scope } from '@/domain/companion/companion';
import type { Thread } from '@/hooks/companion/use-thread';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';

import { ErrorText } from '../ui/ErrorText';
import { FixedContent } from '../ui/FixedContent';
import { IconButton } from '../ui/IconButton';
import { InputBox } from '../ui/InputBox';

const FIRST_PLACEHOLDERS: Record<Scope, string> = {
  book: 'Ask a question',
  author: 'Ask this author',
  general: 'Describe your situation',
};
const SHORT_PLACEHOLDER = 'Ask here';
const TOO_LONG_MESSAGE = `A question can have up to ${formatInteger(MAX_QUESTION_LENGTH)} characters.`;

interface ComposerProps {
  scope: Scope;
  thread: Thread;
  draft: string;
  onDraftChange(text: string): void;
  onSend(text: string): void;
}

function getPlaceholder(scope: Scope, { conversation }: Thread): string {
  const reply = conversation?.messages.findLast((message) => message.role === 'assistant');
  if (!reply || reply.referral !== undefined) return FIRST_PLACEHOLDERS[scope];
  return reply.kind === 'not-found' ? 'Ask it another way' : 'Ask a follow-up';
}

export function Composer({ scope, thread, draft, onDraftChange, onSend }: ComposerProps): ReactElement {
  // `draft` is kept until it is answered, so that it survives a failure or a restart. Meanwhile the thread shows it.
  const value = draft.trim() === thread.pendingQuestion ? '' : draft;
  const { data: question } = questionTextSchema.safeParse(value);
  const isTooLong = value.trim().length > MAX_QUESTION_LENGTH;
  const canSend = question !== undefined && !thread.isSending;
  const placeholder = useHasLargeText() ? SHORT_PLACEHOLDER : getPlaceholder(scope, thread);

  function sendDraft(): void {
    if (canSend) onSend(question);
  }

  return (
    <FixedContent gap="xs">
      <ErrorText message={isTooLong ? TOO_LONG_MESSAGE : null} />
      <InputBox
        multiline
        aria-label="Your question"
        placeholder={placeholder}
        returnKeyType="send"
        submitBehavior="submit"
        isInvalid={isTooLong}
        numberOfLines={value === '' ? 1 : undefined}
        style={styles.input}
        value={value}
        onChangeText={onDraftChange}
        onSubmitEditing={sendDraft}
        accessory={
          <IconButton
            variant={canSend ? 'accent' : 'filled'}
            icon="arrow-up"
            label="Send"
            disabled={!canSend}
            style={styles.sendButton}
            onPress={sendDraft}
          />
        }
      />
    </FixedContent>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 2.5 * SIZES.control, paddingVertical: SPACING.md + 2 },
  sendButton: { alignSelf: 'flex-end', marginVertical: SPACING.xs, borderRadius: RADII.small },
});
