import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionProps {
  title: string;
  action?: { label: string; 'aria-label'?: string; onPress(): void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row gap="md" justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action && <TextButton isSmall {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { minHeight: SIZES.touchTarget } });
