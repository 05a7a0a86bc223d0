import { type ReactElement, useState } from 'react';

import type { Course, Lesson } from '@/domain/catalog/catalog';

import { AttachmentRow } from './AttachmentRow';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

interface WorksheetsButtonProps {
  course: Course;
  lesson: Lesson;
  onLocked(): void;
}

export function WorksheetsButton({ course, lesson, onLocked }: WorksheetsButtonProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attachments = [...lesson.attachments, ...course.attachments];
  if (attachments.length === 0) return null;

  function handleLocked(): void {
    setIsSheetOpen(false);
    onLocked();
  }

  return (
    <>
      <IconButton icon="document-text-outline" label="Worksheets" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Worksheets" onClose={() => setIsSheetOpen(false)}>
          {attachments.map((attachment, index) => (
            <AttachmentRow key={index} course={course} attachment={attachment} onLocked={handleLocked} />
          ))}
        </Sheet>
      )}
    </>
  );
}
