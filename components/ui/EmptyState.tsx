import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palettes';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Button, type ButtonProps } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { Entrance } from './Entrance';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** Says why there is nothing to show and what to do next. Put it in a scrolling parent, where it centres itself. */
export function EmptyState({ icon, tone, title, message, action, secondaryAction }: EmptyStateProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const isIconLarge = !isNarrowWindow || secondaryAction === undefined;
  return (
    <Entrance style={[styles.container, isNarrowWindow && styles.narrowContainer]}>
      <CenteredMessage
        illustration={<IconCircle isLarge={isIconLarge} icon={icon} tone={tone} />}
        title={title}
        message={message}
      />
      <Column gap="sm" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </Column>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  narrowContainer: { paddingHorizontal: SPACING.none, paddingVertical: SPACING.md },
  actions: { paddingHorizontal: SPACING.xl },
});
