import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/contexts/PaletteContext';
import { getMinTier } from '@/domain/billing/entitlements';
import { PLAN_NAMES } from '@/domain/billing/plans';
import type { Attachment, Course } from '@/domain/catalog/catalog';
import { useIsFormatLocked } from '@/hooks/billing/use-is-format-locked';
import { useShareAttachment } from '@/hooks/course/use-share-attachment';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { getErrorMessage } from '@/services/api/error-messages';
import { getFileExtension } from '@/services/files/file-names';

import { Badge } from '../ui/Badge';
import { ErrorText } from '../ui/ErrorText';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

interface AttachmentRowProps {
  course: Course;
  attachment: Attachment;
  onLocked(): void;
}

/** A worksheet or study guide, which opens in the share sheet. */
export function AttachmentRow({ course, attachment, onLocked }: AttachmentRowProps): ReactElement {
  const { accent } = usePalette();
  const isNarrowWindow = useIsNarrowWindow();
  const isFormatLocked = useIsFormatLocked();
  const isLocked = isFormatLocked(course, 'worksheet');
  const planName = PLAN_NAMES[getMinTier(course, 'worksheet')];
  const hasLargeText = useHasLargeText();

  const sharing = useShareAttachment(attachment, onLocked);
  const sharingIndicator = sharing.isPending ? (
    <ActivityIndicator aria-hidden color={accent} />
  ) : (
    <Icon name="share-outline" color="secondaryText" />
  );
  const lockIndicator = hasLargeText ? (
    <Icon name="lock-closed" color="goldText" />
  ) : (
    <Badge tone="gold" icon="lock-closed" label={planName} />
  );

  return (
    <>
      <ListRow
        leading={!isNarrowWindow && <IconCircle icon="document-text-outline" />}
        label={attachment.name}
        description={getFileExtension(attachment.fileKey).toUpperCase()}
        value={isLocked && hasLargeText ? planName : undefined}
        accessory={isLocked ? lockIndicator : sharingIndicator}
        disabled={sharing.isPending}
        onPress={isLocked ? onLocked : sharing.mutate}
      />
      <ErrorText message={sharing.error && getErrorMessage(sharing.error)} />
    </>
  );
}
