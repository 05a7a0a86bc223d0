import { Group, Stack, Text, TextInput } from '@mantine/core';
import { IconPaperclip } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT, MAX_NAME_LENGTH } from '@/domain/admin/admin-inputs';
import { formatBytes } from '@/domain/common/format';

import type { AttachmentValues, StoredFile } from './course-outline';
import { UploadButton } from './UploadButton';
import { RemoveButton } from '../curation/RemoveButton';

interface AttachmentListProps {
  /** Such as "handout". */
  noun: string;
  attachments: AttachmentValues[];
  /** `update` gets the current list, which can differ from `attachments` by the time an upload ends. */
  onUpdate(update: (attachments: AttachmentValues[]) => AttachmentValues[]): void;
}

function createAttachment(file: StoredFile): AttachmentValues {
  return { name: (file.fileName ?? '').replace(/\.\w+$/, '').slice(0, MAX_NAME_LENGTH), file };
}

function describeFile({ fileKey, byteCount }: StoredFile): string {
  return `${fileKey.slice(fileKey.lastIndexOf('.') + 1).toUpperCase()} · ${formatBytes(byteCount)}`;
}

export function AttachmentList({ noun, attachments, onUpdate }: AttachmentListProps): ReactElement {
  return (
    <Stack gap="xs">
      {attachments.map(({ name, file }, index) => (
        <Group key={index} gap="sm" wrap="nowrap">
          <TextInput
            flex={1}
            aria-label={`Name of ${noun} ${index + 1}`}
            leftSection={<IconPaperclip size={ICON_SIZES.sm} aria-hidden />}
            maxLength={MAX_NAME_LENGTH}
            value={name}
            error={name.trim() ? undefined : 'Give it a name.'}
            onChange={({ currentTarget: { value } }) => onUpdate((list) => list.with(index, { name: value, file }))}
          />
          <Text size="sm" c="dimmed" flex="none">
            {describeFile(file)}
          </Text>
          <RemoveButton name={name || noun} onRemove={() => onUpdate((list) => list.toSpliced(index, 1))} />
        </Group>
      ))}
      <Group>
        <UploadButton
          noun={noun}
          maxBytes={MAX_ATTACHMENT_BYTES}
          isDisabled={attachments.length >= MAX_ATTACHMENT_COUNT}
          onUploaded={(file) => onUpdate((list) => [...list, createAttachment(file)])}
        >
          {attachments.length >= MAX_ATTACHMENT_COUNT ? `${MAX_ATTACHMENT_COUNT} is the limit` : `Add a ${noun}`}
        </UploadButton>
      </Group>
    </Stack>
  );
}
