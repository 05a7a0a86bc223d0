import { Box, Button, Card, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import type { ReactElement } from 'react';

import { MAX_IMAGE_BYTES, MAX_NAME_LENGTH } from '@/domain/admin/admin-inputs';
import { formatBytes } from '@/domain/common/format';

import { AttachmentList } from './AttachmentList';
import {
  getLessonName,
  LESSON_FILE_ROLES,
  type LessonFileRole,
  type LessonValues,
  setLessonFile,
  type StoredFile,
} from './course-outline';
import classes from './courses.module.css';
import { NarrationPreview, SlidePreview } from './FilePreviews';
import { UploadButton } from './UploadButton';
import { confirmAction } from '../ui/confirm-action';
import { SectionLabel } from '../ui/SectionLabel';

/** An upload is held in memory while it is hashed. */
const MAX_LESSON_FILE_BYTES = 1_000_000_000;

const FILE_RULES = {
  slide: { accept: 'image/jpeg,image/png,image/webp', maxBytes: MAX_IMAGE_BYTES, hint: 'A JPEG, PNG or WebP picture' },
  narration: { accept: 'audio/*,.m4a,.m4b', maxBytes: MAX_LESSON_FILE_BYTES, hint: 'An M4A, MP3 or WAV recording' },
  transcript: {
    accept: '.vtt,.txt',
    maxBytes: MAX_LESSON_FILE_BYTES,
    hint: 'Captions (.vtt) or plain text (.txt) of this narration',
  },
};

interface LessonEditorProps {
  lesson: LessonValues;
  number: number;
  showsErrors: boolean;
  /** `update` gets the current lesson, which can differ from `lesson` by the time an upload ends. */
  onUpdate(update: (lesson: LessonValues) => LessonValues): void;
  onRemove(): void;
}

function describeFile({ fileName, byteCount }: StoredFile): string {
  return `${fileName ?? 'Saved'} · ${formatBytes(byteCount)}`;
}

function LessonFileRow({
  lesson,
  showsErrors,
  onUpdate,
  fileRole,
}: LessonEditorProps & { fileRole: LessonFileRole }): ReactElement {
  const file = lesson[fileRole];
  const { hint, ...fileLimits } = FILE_RULES[fileRole];
  return (
    <Stack gap="xs" className={classes.fileRow}>
      <Group wrap="nowrap">
        {fileRole === 'slide' && <SlidePreview file={file} />}
        <Box flex={1} miw={0}>
          <SectionLabel>{fileRole}</SectionLabel>
          <Text c={!file && showsErrors ? 'danger' : 'dimmed'} lineClamp={2}>
            {file ? describeFile(file) : hint}
          </Text>
        </Box>
        <UploadButton
          {...fileLimits}
          noun={fileRole}
          onUploaded={(storedFile) => onUpdate((current) => setLessonFile(current, fileRole, storedFile))}
        >
          {file ? 'Replace' : 'Choose'} {fileRole}
        </UploadButton>
      </Group>
      {fileRole === 'narration' && file && <NarrationPreview file={file} />}
    </Stack>
  );
}

function confirmRemoval(lesson: LessonValues, onConfirm: () => void): void {
  confirmAction({
    title: `Remove “${getLessonName(lesson)}”?`,
    message: lesson.isPublished
      ? 'It leaves the course when you save. Members who finished the course stay finished.'
      : 'Its name and files haven’t been saved.',
    confirmLabel: 'Remove lesson',
    onConfirm,
  });
}

export function LessonEditor(props: LessonEditorProps): ReactElement {
  const { lesson, number, showsErrors, onUpdate, onRemove } = props;
  return (
    <Card component="section" aria-label={`Lesson ${number}`}>
      <Stack gap="sm">
        <Group justify="space-between">
          <Title order={2} size="h3">
            Lesson {number}
          </Title>
          <Button variant="subtle" color="danger" size="compact-sm" onClick={() => confirmRemoval(lesson, onRemove)}>
            Remove lesson
          </Button>
        </Group>
        <TextInput
          label="Lesson name"
          maxLength={MAX_NAME_LENGTH}
          value={lesson.name}
          error={showsErrors && !lesson.name.trim() && 'Fill this in.'}
          onChange={({ currentTarget: { value } }) => onUpdate((current) => ({ ...current, name: value }))}
        />
        {LESSON_FILE_ROLES.map((fileRole) => (
          <LessonFileRow key={fileRole} {...props} fileRole={fileRole} />
        ))}
        <Stack gap="xs" className={classes.fileRow}>
          <SectionLabel>Worksheets</SectionLabel>
          <AttachmentList
            noun="worksheet"
            attachments={lesson.attachments}
            onUpdate={(update) => onUpdate((current) => ({ ...current, attachments: update(current.attachments) }))}
          />
        </Stack>
      </Stack>
    </Card>
  );
}
