import type { ReactElement } from 'react';

import { COVER_WIDTHS } from '@/constants/layout';
import type { Course } from '@/domain/catalog/catalog';
import { formatCount, formatDuration } from '@/domain/common/format';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import type { CourseProgress } from '@/services/course/course-progress';

import { Cover } from '../catalog/Cover';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function CourseHeader({ course, progress }: { course: Course; progress: CourseProgress }): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const lengthText = `${formatCount(course.modules.length, 'module')} · ${formatDuration(course.durationSec)}`;
  return (
    <Row gap="lg">
      <Cover item={course} width={COVER_WIDTHS.lg} />
      <Column fill gap="xs">
        <Text variant="label" color="accent">
          {isNarrowWindow ? lengthText : `Course · ${lengthText}`}
        </Text>
        <Text role="heading" variant="title">
          {course.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {progress.completedLessonIds.size} of {formatCount(course.lessons.length, 'lesson')} complete
        </Text>
        <ProgressBar label="Course progress" percent={progress.percent} />
      </Column>
    </Row>
  );
}
