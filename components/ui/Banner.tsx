import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { type Tone, TONE_COLORS } from '@/constants/palettes';
import { usePalette } from '@/contexts/PaletteContext';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { TouchableProps } from './Touchable';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Pick<TouchableProps, 'disabled' | 'isAdvancing' | 'onPress'> & { label: string };
}

export function Banner({ icon, title, message, tone = 'gold', action }: BannerProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  const isIconHidden = useIsNarrowWindow() && action !== undefined;
  const hasLargeText = useHasLargeText();
  const actionButton = action && <TextButton color={foreground} {...action} />;
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: usePalette()[background] }]}>
      {!isIconHidden && <Icon name={icon} color={foreground} />}
      <Column fill align="flex-start">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {message}
        </Text>
        {hasLargeText && actionButton}
      </Column>
      {!hasLargeText && actionButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADII.control },
});
