import type { ReactElement } from 'react';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { useProgressSummary } from '@/hooks/progress/use-progress-summary';

import { buildContinueTask } from './today-tasks';
import { TodayCard } from './TodayCard';

interface TodayProps {
  resumableItem: TitleOrCourse | undefined;
  onResume(item: TitleOrCourse): void;
}

/** Collects the day's tasks from what the device holds, so it waits for no request. */
export function Today({ resumableItem, onResume }: TodayProps): ReactElement {
  const summary = useProgressSummary(resumableItem);
  const tasks = [resumableItem && summary && buildContinueTask(resumableItem, summary, () => onResume(resumableItem))];
  return <TodayCard tasks={tasks.filter((task) => !!task)} />;
}
