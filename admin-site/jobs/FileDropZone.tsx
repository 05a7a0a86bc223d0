import { Button, FileButton, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { IconCloudUpload } from '@tabler/icons-react';
import { type ReactElement, useRef } from 'react';

import { readChosenFiles } from './chosen-files';
import type { ChosenFile } from './job-uploads';
import classes from './jobs.module.css';
import { SITE_SIZES } from '../theme/sizes';

/** React's types lack the attribute `webkitdirectory`, which every current browser supports. */
const DIRECTORY_INPUT_PROPS = { 'aria-label': 'Folder to publish', webkitdirectory: '' };

interface FileDropZoneProps {
  title: string;
  message: string;
  onChoose(files: ChosenFile[]): void;
}

export function FileDropZone({ title, message, onChoose }: FileDropZoneProps): ReactElement {
  const openRef = useRef<() => void>(null);
  const resetRef = useRef<() => void>(null);

  function chooseDirectory(files: File[]): void {
    onChoose(readChosenFiles(files));
    resetRef.current?.();
  }

  return (
    <Dropzone
      className={classes.dropZone}
      p="md"
      openRef={openRef}
      activateOnClick={false}
      activateOnKeyboard={false}
      enablePointerEvents
      inputProps={{ 'aria-label': 'Files to publish' }}
      onDrop={(files) => onChoose(readChosenFiles(files))}
    >
      <Stack align="center" gap="xs">
        <ThemeIcon variant="light" radius="xl" size={SITE_SIZES.stateIconSize}>
          <IconCloudUpload aria-hidden />
        </ThemeIcon>
        <Title order={2} size="h3">
          {title}
        </Title>
        <Text size="sm" c="dimmed">
          {message}
        </Text>
        <Group gap={0} justify="center">
          <Button variant="subtle" size="compact-sm" onClick={() => openRef.current?.()}>
            Choose files
          </Button>
          <FileButton multiple resetRef={resetRef} inputProps={DIRECTORY_INPUT_PROPS} onChange={chooseDirectory}>
            {(buttonProps) => (
              <Button {...buttonProps} variant="subtle" size="compact-sm">
                Choose a folder
              </Button>
            )}
          </FileButton>
        </Group>
      </Stack>
    </Dropzone>
  );
}
