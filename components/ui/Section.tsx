import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionProps {
  title: string;
  action?: { label: string; 'aria-label'?: string; onPress(): void };
  /** A label at the end of the header, which wraps below a `title` that leaves it no room. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, accessory, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row wrap={Boolean(accessory)} justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action && <TextButton isSmall {...action} />}
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, columnGap: SPACING.md, alignContent: 'center' },
});
