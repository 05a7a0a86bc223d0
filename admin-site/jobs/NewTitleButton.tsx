import { Button, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconPlus } from '@tabler/icons-react';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ICON_SIZES } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/domain/admin/admin-inputs';
import { formatBytes, formatCount } from '@/domain/common/format';
import { calculateSum } from '@/domain/common/math';

import { createJobName } from './chosen-files';
import { FileDropZone } from './FileDropZone';
import type { ChosenFile } from './job-uploads';
import { useStartJob } from './use-jobs';
import { ErrorAlert } from '../ui/ErrorAlert';

interface Credits {
  name: string;
  author: string;
}

/** The publishing steps read what an editor states from a title.yaml, of which JSON is a subset. */
function createCreditsFiles({ name, author }: Credits): ChosenFile[] {
  if (!name && !author) return [];
  const json = JSON.stringify({ name: name || undefined, authors: author || undefined });
  return [{ path: 'title.yaml', file: new File([json], 'title.yaml') }];
}

function describeFiles(files: readonly ChosenFile[]): string {
  const byteCount = calculateSum(files.map(({ file }) => file.size));
  return `${formatCount(files.length, 'file')}, ${formatBytes(byteCount)}. You can add more.`;
}

function NewTitleForm({ onClose }: { onClose(): void }): ReactElement {
  const [files, setFiles] = useState<ChosenFile[]>([]);
  const form = useForm<Credits>();
  const jobStart = useStartJob();
  const fieldOptions = { setValueAs: (text: string) => text.trim() };

  function addFiles(newFiles: ChosenFile[]): void {
    setFiles([...files.filter(({ path }) => !newFiles.some((file) => file.path === path)), ...newFiles]);
  }

  function submitTitle(credits: Credits): void {
    const uploads = [...files, ...createCreditsFiles(credits)];
    jobStart.mutate({ name: credits.name || createJobName(files), uploads }, { onSuccess: onClose });
  }

  return (
    <Stack component="form" onSubmit={form.handleSubmit(submitTitle)}>
      <FileDropZone
        title={files.length > 0 ? createJobName(files) : 'Drop its files'}
        message={files.length > 0 ? describeFiles(files) : 'An EPUB, audio files and a cover, or their folder.'}
        onChoose={addFiles}
      />
      <Group grow>
        <TextInput
          label="Title"
          placeholder="From the files"
          maxLength={MAX_NAME_LENGTH}
          {...form.register('name', fieldOptions)}
        />
        <TextInput
          label="Author"
          placeholder="From the files"
          maxLength={MAX_NAME_LENGTH}
          {...form.register('author', fieldOptions)}
        />
      </Group>
      <Text size="sm" c="dimmed">
        Only audio without tags needs a title and an author. Members see nothing until you list the draft.
      </Text>
      <ErrorAlert error={jobStart.error} />
      <Group gap="xs" justify="flex-end">
        <Button variant="default" onClick={onClose}>
          Cancel
        </Button>
        <Button type="submit" disabled={files.length === 0 || jobStart.isSuccess}>
          Make a draft
        </Button>
      </Group>
    </Stack>
  );
}

export function NewTitleButton(): ReactElement {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button size="md" leftSection={<IconPlus size={ICON_SIZES.md} aria-hidden />} onClick={open}>
        New title
      </Button>
      <Modal opened={isOpen} onClose={close} closeOnClickOutside={false} size="lg" title="New title">
        <NewTitleForm onClose={close} />
      </Modal>
    </>
  );
}
