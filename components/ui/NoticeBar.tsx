import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import type { ForegroundColor } from '@/constants/palettes';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';

import { Entrance } from './Entrance';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeBarProps {
  icon?: IconName;
  iconColor?: ForegroundColor;
  message: string;
  description?: string;
  action?: { label: string; onPress(): void };
  closeLabel: string;
  style?: StyleProp<ViewStyle>;
  onClose(): void;
}

/** A dismissible message with one action, such as a toast or a position offer. Screen readers announce it. */
export function NoticeBar({
  icon,
  iconColor = 'accent',
  message,
  description,
  action,
  closeLabel,
  style,
  onClose,
}: NoticeBarProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(description === undefined ? message : `${message}: ${description}`);
  const hasLargeText = useHasLargeText();
  const actionButton = action && <TextButton {...action} />;

  return (
    <Entrance role="status" style={[styles.bar, style]}>
      {icon && <Icon name={icon} color={iconColor} />}
      <Column fill align="flex-start" style={[styles.text, icon && styles.textBesideIcon]}>
        <Text variant="captionStrong">{message}</Text>
        {description !== undefined && (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {description}
          </Text>
        )}
        {hasLargeText && actionButton}
      </Column>
      {!hasLargeText && actionButton}
      <IconButton icon="close" label={closeLabel} variant="plain" color="secondaryText" onPress={onClose} />
    </Entrance>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    minHeight: SIZES.control,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: palette.elevatedFill,
    boxShadow: palette.elevatedShadow,
  },
  text: { paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  textBesideIcon: { paddingLeft: SPACING.md },
}));
