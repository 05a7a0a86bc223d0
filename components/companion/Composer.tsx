import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import { NetworkError } from '@/domain/api/api-error';
import {
  LEARNING_PATH_QUESTION,
  MAX_QUESTION_LENGTH,
  questionTextSchema,
  type Scope,
  TAKEAWAYS_QUESTION,
} from '@/domain/companion/companion';
import type { Thread } from '@/hooks/companion/use-thread';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { getErrorMessage } from '@/services/api/error-messages';

import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { ErrorText } from '../ui/ErrorText';
import { FixedContent } from '../ui/FixedContent';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { IconButton } from '../ui/IconButton';
import { InputBox } from '../ui/InputBox';
import { Column, Row } from '../ui/Stack';

const PLACEHOLDERS: Record<Scope, string> = {
  book: 'Ask this book',
  author: 'Ask this author',
  general: 'Ask the library',
};

interface ComposerProps {
  scope: Scope;
  draft: string;
  isSending: boolean;
  failure: Thread['failure'];
  onDraftChange(text: string): void;
  onAsk(question: string): void;
}

function SendErrorBanner({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement {
  const content =
    error instanceof NetworkError
      ? ({ icon: 'cloud-offline-outline', title: 'You’re offline', message: 'Your question is still here.' } as const)
      : ({ icon: 'alert-circle-outline', title: 'That didn’t send', message: getErrorMessage(error) } as const);
  useAnnouncement(content.title);
  return <Banner {...content} action={{ label: 'Retry', onPress: onRetry }} />;
}

export function Composer({ scope, draft, isSending, failure, onDraftChange, onAsk }: ComposerProps): ReactElement {
  const { data: question } = questionTextSchema.safeParse(draft);
  const isTooLong = draft.trim().length > MAX_QUESTION_LENGTH;

  function sendDraft(): void {
    if (question && !isSending) onAsk(question);
  }

  return (
    <FixedContent gap={failure ? 'sm' : 'xs'}>
      {failure && <SendErrorBanner error={failure.error} onRetry={() => onAsk(failure.question)} />}
      {!failure && draft === '' && (
        <HorizontalScroll>
          <Chip
            icon="bulb-outline"
            label={TAKEAWAYS_QUESTION}
            disabled={isSending}
            onPress={() => onAsk(TAKEAWAYS_QUESTION)}
          />
          <Chip
            icon="trail-sign-outline"
            label={LEARNING_PATH_QUESTION}
            disabled={isSending}
            onPress={() => onAsk(LEARNING_PATH_QUESTION)}
          />
        </HorizontalScroll>
      )}
      <ErrorText message={isTooLong ? `A question can have up to ${MAX_QUESTION_LENGTH} characters.` : null} />
      <Row gap="sm" align="flex-end">
        <Column fill>
          <InputBox
            multiline
            aria-label="Your question"
            placeholder={PLACEHOLDERS[scope]}
            returnKeyType="send"
            submitBehavior="submit"
            isInvalid={isTooLong}
            numberOfLines={draft === '' ? 1 : undefined}
            style={styles.input}
            value={draft}
            onChangeText={onDraftChange}
            onSubmitEditing={sendDraft}
          />
        </Column>
        <IconButton
          variant="accent"
          icon="arrow-up"
          label="Send"
          disabled={!question || isSending}
          style={styles.sendButton}
          onPress={sendDraft}
        />
      </Row>
    </FixedContent>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 2 * SIZES.control, paddingVertical: SPACING.md + 2 },
  sendButton: { marginBottom: SPACING.xs },
});
