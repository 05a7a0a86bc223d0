import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import type { ForegroundColor } from '@/constants/palettes';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Partial<TouchableProps> {
  label: string;
  description?: string;
  /** Short text such as the current setting. It precedes the accessory, or follows the label with large text. */
  value?: string;
  icon?: IconName;
  /** Shown instead of an icon. */
  leading?: ReactNode;
  color?: ForegroundColor;
  /** Replaces the chevron; null removes it. */
  accessory?: ReactNode;
}

/** A row of a settings card, a sheet or a chapter list. It is a control when it has `onPress`. */
export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  color,
  accessory,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && accessory === undefined;
  const hasLargeText = useHasLargeText();
  const valueText = value !== undefined && (
    <Text variant="caption" color="secondaryText" style={!hasLargeText && styles.trailingValue}>
      {value}
    </Text>
  );
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <Icon name={icon} color={color ?? 'accent'} /> : leading}
      <Column fill>
        <Text color={color}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
        {hasLargeText && valueText}
      </Column>
      {!hasLargeText && valueText}
      {hasChevron ? <Icon name="chevron-forward" size="sm" color="tertiaryText" /> : accessory}
    </Row>
  );
  if (!onPress) return content;

  return (
    <Touchable aria-label={[label, description, value].filter(Boolean).join(', ')} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget + SPACING.xs, paddingVertical: SPACING.sm },
  trailingValue: { maxWidth: '45%', textAlign: 'right' },
});
