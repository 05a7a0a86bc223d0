import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SIZES, SPACING } from '@/constants/layout';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionBarItemProps extends TouchableProps {
  label: string;
  /** An icon name, or an element to show instead of an icon. */
  icon: IconName | ReactElement;
  isActive?: boolean;
}

export function ActionBarItem({ label, icon, isActive, ...props }: ActionBarItemProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.item} {...props}>
      <View style={styles.icon}>
        {typeof icon === 'string' ? <Icon name={icon} color={isActive ? 'accent' : 'primaryText'} /> : icon}
      </View>
      <Text isCompact variant="footnote" color={isActive ? 'accent' : 'secondaryText'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** A card of equally wide `ActionBarItem`s. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding="xs" style={styles.bar}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: { minHeight: ICON_SIZES.lg, justifyContent: 'center' },
  bar: { flexDirection: 'row' },
  item: { flex: 1, minHeight: SIZES.control, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
