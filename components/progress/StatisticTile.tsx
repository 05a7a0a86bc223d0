import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ForegroundColor } from '@/constants/palettes';

import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface StatisticTileProps {
  label: string;
  value: string | number;
  icon: IconName;
  iconColor?: ForegroundColor;
}

export function StatisticTile({ label, value, icon, iconColor = 'accent' }: StatisticTileProps): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} gap="xs" style={styles.tile}>
      <Row justify="space-between">
        <Text isCompact variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        <Icon name={icon} size="lg" color={iconColor} />
      </Row>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
