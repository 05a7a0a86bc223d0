import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { IconButton } from '../ui/IconButton';

export function OptionsButton({ subject, onPress }: { subject: string; onPress(): void }): ReactElement {
  return (
    <IconButton
      variant="plain"
      icon="ellipsis-vertical"
      color="secondaryText"
      label={`Options for ${subject}`}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { marginLeft: -SPACING.xs, marginRight: -SPACING.sm } });
