import { type ReactElement, useState } from 'react';

import { type AssistantMessage, type ReportReason, reportReasonSchema } from '@/domain/companion/companion';
import { useReportAnswer } from '@/hooks/companion/use-report-answer';
import { getErrorMessage } from '@/services/api/error-messages';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const REASON_LABELS: Record<ReportReason, string> = {
  irrelevant: 'It doesn’t answer my question',
  misleading: 'It’s misleading out of context',
  offensive: 'It’s offensive or harmful',
};

export function ReportButton({ threadId, message }: { threadId: string; message: AssistantMessage }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [reason, setReason] = useState<ReportReason>('irrelevant');
  const { mutate: sendReport, isPending, isSuccess, error } = useReportAnswer(threadId, message.id);

  if (message.isReported || isSuccess) {
    return (
      <Text role="status" variant="caption" color="tertiaryText" align="right">
        Reported. Thank you.
      </Text>
    );
  }
  return (
    <Row justify="flex-end">
      <TextButton isSmall color="tertiaryText" label="Report answer" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Report answer" gap="md" onClose={() => setIsSheetOpen(false)}>
          <Text color="secondaryText">Our editors will see your question and this answer, but not who sent them.</Text>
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
        </Sheet>
      )}
    </Row>
  );
}
