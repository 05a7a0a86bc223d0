import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ExpandableCardProps {
  label: string;
  title: string;
  /** Decorative: it is hidden with large text. */
  leading?: ReactNode;
  /** Applies until the member has toggled the card. */
  isInitiallyExpanded: boolean;
  children: ReactNode;
}

export function ExpandableCard({
  label,
  title,
  leading,
  isInitiallyExpanded,
  children,
}: ExpandableCardProps): ReactElement {
  const [expandedOverride, setExpandedOverride] = useState<boolean | null>(null);
  const isExpanded = expandedOverride ?? isInitiallyExpanded;
  const hasLargeText = useHasLargeText();

  return (
    <Card gap="sm">
      <Touchable aria-expanded={isExpanded} onPress={() => setExpandedOverride(!isExpanded)}>
        <Row gap="md" style={styles.header}>
          {!hasLargeText && leading}
          <Column fill>
            <Text variant="label" color="secondaryText">
              {label}
            </Text>
            <Text variant="heading">{title}</Text>
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
        </Row>
      </Touchable>
      {isExpanded && <Column>{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { minHeight: SIZES.touchTarget } });
