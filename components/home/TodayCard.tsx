import type { ReactElement } from 'react';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import type { TodayTask } from './today-tasks';
import { Cover } from '../catalog/Cover';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Entrance } from '../ui/Entrance';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function LeadTask({ task: { lead, icon, accessibilityLabel, onPress } }: { task: TodayTask }): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const coverWidth = isNarrowWindow ? COVER_WIDTHS.sm : COVER_WIDTHS.md + SPACING.xs;
  return (
    <Column gap="md">
      <Row gap={isNarrowWindow ? 'sm' : 'lg'} align="flex-start">
        <Column fill gap="sm">
          <Text variant="label" color="accent">
            Today · {lead.label}
          </Text>
          <Text role="heading" variant={isNarrowWindow ? 'smallTitle' : 'title'} numberOfLines={4}>
            {lead.headline}
          </Text>
          {lead.subtitle ? (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {lead.subtitle}
            </Text>
          ) : null}
        </Column>
        {lead.item ? <Cover item={lead.item} width={coverWidth} /> : <IconCircle icon={icon} />}
      </Row>
      {lead.progress && (
        <Row gap="md">
          <Column fill>
            <ProgressBar label={`Progress in ${lead.headline}`} percent={lead.progress.percent} />
          </Column>
          <Text variant="caption" color="secondaryText">
            {lead.progress.statusText}
          </Text>
        </Row>
      )}
      <Button label={lead.buttonLabel} aria-label={accessibilityLabel ?? lead.buttonLabel} onPress={onPress} />
    </Column>
  );
}

function TaskRow({ task, hasDivider }: { task: TodayTask; hasDivider: boolean }): ReactElement {
  const styles = useStyles();
  const { label, description } = task.row;
  return (
    <Touchable
      aria-label={task.accessibilityLabel ?? `${label}, ${description}`}
      style={[styles.row, hasDivider && styles.divider]}
      onPress={task.onPress}
    >
      <IconCircle isSmall icon={task.icon} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {description}
        </Text>
      </Column>
      <Icon name="chevron-forward" size="sm" color="tertiaryText" />
    </Touchable>
  );
}

/** `tasks` is in order of priority. Without tasks there is no card. */
export function TodayCard({ tasks }: { tasks: readonly TodayTask[] }): ReactElement | null {
  const styles = useStyles();
  const [leadTask, ...otherTasks] = tasks;
  if (!leadTask) return null;

  return (
    <Entrance>
      <Card gap="sm">
        <LeadTask task={leadTask} />
        {otherTasks.length > 0 && (
          <Column style={styles.rows}>
            {otherTasks.map((task, index) => (
              <TaskRow key={task.id} task={task} hasDivider={index > 0} />
            ))}
          </Column>
        )}
      </Card>
    </Entrance>
  );
}

const useStyles = createStylesHook((palette) => ({
  rows: { marginBottom: -SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  divider: { borderTopWidth: 1, borderTopColor: palette.cardBorder },
}));
