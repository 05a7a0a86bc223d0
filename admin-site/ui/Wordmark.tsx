import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { LOGO_STONES, LOGO_VIEW_BOX_SIZE } from '@/constants/logo';

import { SectionLabel } from './SectionLabel';
import { SITE_SIZES } from '../theme/sizes';

const STONE_FILLS = {
  accent: 'var(--site-accent)',
  primaryText: 'var(--site-primary-text)',
  goldFill: 'var(--site-gold-fill)',
};

export function Wordmark(): ReactElement {
  return (
    <Group gap="xs" wrap="nowrap">
      <svg aria-hidden width={SITE_SIZES.logoSize} viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}>
        {LOGO_STONES.map(({ color, rotationDeg, ...shape }) => (
          <ellipse
            key={color}
            {...shape}
            fill={STONE_FILLS[color]}
            transform={`rotate(${rotationDeg} ${shape.cx} ${shape.cy})`}
          />
        ))}
      </svg>
      <div>
        <Text ff="heading" fz="h3" fw={600} lh="h3">
          Cairnway
        </Text>
        <SectionLabel>Editors</SectionLabel>
      </div>
    </Group>
  );
}
