import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Chips that wrap. Their touch areas already separate the rows. */
export function ChipGroup({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {label !== undefined && (
        <Text role="heading" variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      <View style={styles.chips}>{children}</View>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm } });
