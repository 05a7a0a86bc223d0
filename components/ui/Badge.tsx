import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { type Tone, TONE_COLORS } from '@/constants/palettes';
import { usePalette } from '@/contexts/PaletteContext';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'accent' }: BadgeProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: usePalette()[background] }]}>
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <Text variant="footnoteStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.badge },
});
