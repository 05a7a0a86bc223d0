import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palettes';

import { Button, type ButtonProps } from './Button';
import { Entrance } from './Entrance';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';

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
  return (
    <Entrance style={styles.container}>
      <Column gap="md" align="center">
        <IconCircle isLarge icon={icon} tone={tone} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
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
  actions: { paddingHorizontal: SPACING.xl },
});
