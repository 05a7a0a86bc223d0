import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface LeadInProps {
  text: string;
  /** A part of `text` that is set in bold. */
  emphasis?: string;
  accessory?: ReactNode;
}

/** The companion's own words, as distinct from a quotation. */
export function LeadIn({ text, emphasis, accessory }: LeadInProps): ReactElement {
  const emphasisIndex = emphasis ? text.indexOf(emphasis) : -1;
  return (
    <Row gap="sm" style={styles.row}>
      <Icon name="sparkles" color="accent" />
      <Column fill>
        {emphasis && emphasisIndex >= 0 ? (
          <Text>
            {text.slice(0, emphasisIndex)}
            <Text variant="bodyStrong">{emphasis}</Text>
            {text.slice(emphasisIndex + emphasis.length)}
          </Text>
        ) : (
          <Text>{text}</Text>
        )}
      </Column>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: SIZES.touchTarget } });
