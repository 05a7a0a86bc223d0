import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TabBarItem {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function TabBar({ items }: { items: readonly TabBarItem[] }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, SPACING.xs) }]}>
      <Row role="tablist" style={styles.items}>
        {items.map(({ label, icon, isSelected, onPress }) => {
          const color = isSelected ? 'accent' : 'tertiaryText';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              style={styles.item}
              onPress={onPress}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
              <Icon name={icon} size="lg" color={color} />
              <Text
                variant={isSelected ? 'footnoteStrong' : 'footnote'}
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    borderTopWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.cardGradient[1],
  },
  items: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  item: { flex: 1, minHeight: SIZES.control + SPACING.xs, alignItems: 'center' },
  indicator: { width: '50%', height: 2, marginBottom: SPACING.sm, borderRadius: RADII.round },
  selectedIndicator: { backgroundColor: palette.accent },
  label: { fontSize: TEXT_VARIANTS.label.fontSize },
}));
