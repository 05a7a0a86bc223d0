import { formatCount } from '@/domain/common/format';
import type { Insights, QuestionCounts } from '@/domain/companion/insight-endpoints';

export interface Total {
  value: string;
  detail?: string;
}

function calculateAnsweredPercent({ questionCount, notFoundCount }: QuestionCounts): number {
  return Math.round((100 * (questionCount - notFoundCount)) / questionCount);
}

function describeChange(change: number, formatSize: (size: number) => string): string {
  return change === 0 ? 'no change' : `${change > 0 ? 'up' : 'down'} ${formatSize(Math.abs(change))}`;
}

export function describeQuestions({ current, previous }: Insights): Total {
  const value = current.questionCount.toLocaleString('en');
  if (previous.questionCount === 0) return { value, detail: 'none in the period before' };
  const changePercent = Math.round(100 * (current.questionCount / previous.questionCount - 1));
  return { value, detail: describeChange(changePercent, (size) => `${size.toLocaleString('en')}%`) };
}

export function describeAnswers({ current, previous }: Insights): Total {
  if (current.questionCount === 0) return { value: '–' };
  const value = `${calculateAnsweredPercent(current)}%`;
  if (previous.questionCount === 0) return { value };
  const change = calculateAnsweredPercent(current) - calculateAnsweredPercent(previous);
  return { value, detail: describeChange(change, (size) => formatCount(size, 'point')) };
}

export function describeNotFound({ current, previous, notFoundSituationCount }: Insights): Total {
  const change = current.notFoundCount - previous.notFoundCount;
  const details = [
    notFoundSituationCount > 0 && `in ${formatCount(notFoundSituationCount, 'situation')}`,
    previous.questionCount > 0 && describeChange(change, (size) => size.toLocaleString('en')),
  ];
  return { value: current.notFoundCount.toLocaleString('en'), detail: details.filter(Boolean).join(' · ') };
}
