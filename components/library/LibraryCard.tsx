import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface LibraryCardProps {
  /** The part that responds to `onPress`. */
  children: ReactNode;
  onPress(): void;
  /** Controls at the right edge. */
  controls: ReactNode;
  footer?: ReactNode;
}

export function LibraryCard({ children, onPress, controls, footer }: LibraryCardProps): ReactElement {
  return (
    <Card padding="md" gap="md">
      <Row gap="xs">
        <Touchable style={styles.link} onPress={onPress}>
          {children}
        </Touchable>
        {controls}
      </Row>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
