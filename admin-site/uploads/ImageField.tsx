import { Button, FileButton, Group, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { MAX_IMAGE_BYTES } from '@/domain/admin/admin-inputs';

import { useImageUpload } from './use-image-upload';
import { ErrorAlert } from '../ui/ErrorAlert';

/** `url` is null without an image. `fileKey` is null until the editor uploads one. */
export const imageValueSchema = z.object({ url: z.string().nullable(), fileKey: z.string().nullable() });
type ImageValue = z.infer<typeof imageValueSchema>;

interface ImageFieldProps {
  /** The path of an `imageValueSchema` field of the enclosing `DraftForm`. */
  name: string;
  /** Such as "cover". */
  noun: string;
  renderPreview(url: string | null): ReactNode;
}

export function ImageField({ name, noun, renderPreview }: ImageFieldProps): ReactElement {
  const { field } = useController<Record<string, ImageValue>>({ name });
  const upload = useImageUpload();
  const { url } = field.value as ImageValue;

  return (
    <Stack align="center" gap="sm">
      {renderPreview(url)}
      <Group gap="xs" justify="center">
        <FileButton
          // A new input lets the same file be chosen again.
          key={upload.submittedAt}
          accept="image/jpeg,image/png,image/webp"
          inputProps={{ 'aria-label': `File of the ${noun}` }}
          onChange={(file) => file && upload.mutate(file, { onSuccess: (value) => field.onChange(value) })}
        >
          {(buttonProps) => (
            <Button {...buttonProps} variant="default" px="sm" loading={upload.isPending}>
              {url ? 'Replace' : 'Choose a'} {noun}
            </Button>
          )}
        </FileButton>
        {url && (
          <Button
            variant="subtle"
            color="danger"
            px="sm"
            aria-label={`Remove ${noun}`}
            onClick={() => field.onChange({ url: null, fileKey: null })}
          >
            Remove
          </Button>
        )}
      </Group>
      <Text size="xs" c="dimmed">
        JPEG, PNG or WebP, up to {MAX_IMAGE_BYTES / 1_000_000} MB
      </Text>
      <ErrorAlert error={upload.error} />
    </Stack>
  );
}
