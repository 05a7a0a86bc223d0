import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { type AssistantMessage, type ReportReason, reportReasonSchema } from '@/domain/companion/companion';
import { useReportAnswer } from '@/hooks/companion/use-report-answer';
import { getErrorMessage } from '@/services/api/error-messages';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const REASON_LABELS: Record<ReportReason, string> = {
  irrelevant: 'It doesn’t answer my question',
  misleading: 'It’s misleading out of context',
  offensive: 'It’s offensive or harmful',
};

/** The button beside a reply, and the sheet in which the member reports it. */
export function ReplyMenu({ threadId, message }: { threadId: string; message: AssistantMessage }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [reason, setReason] = useState<ReportReason>('irrelevant');
  const { mutate: sendReport, isPending, isSuccess, error } = useReportAnswer(threadId, message.id);
  const isReported = message.isReported || isSuccess;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <IconButton
        variant="plain"
        color="secondaryText"
        icon={isReported ? 'flag' : 'ellipsis-horizontal'}
        label={isReported ? 'Answer reported' : 'Report answer'}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Report answer" gap="md" onClose={closeSheet}>
          {isReported ? (
            <>
              <Text role="status">Reported. Thank you.</Text>
              <Button variant="secondary" label="Done" onPress={closeSheet} />
            </>
          ) : (
            <>
              <Text color="secondaryText">
                Our editors will see your question and this answer, but not who sent them.
              </Text>
              <Column role="radiogroup" aria-label="What is wrong">
                {reportReasonSchema.options.map((option) => (
                  <OptionRow
                    key={option}
                    label={REASON_LABELS[option]}
                    isSelected={option === reason}
                    onPress={() => setReason(option)}
                  />
                ))}
              </Column>
              <ErrorText message={error && getErrorMessage(error)} />
              <Button label="Send report" isLoading={isPending} onPress={() => sendReport(reason)} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -SPACING.md } });
