import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/feedback/use-announcement';

import { Text } from './Text';

/** An error next to its cause. It renders nothing without a message. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
