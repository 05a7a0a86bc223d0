import type { ReactElement } from 'react';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, hasLargeText && styles.proportionalSegment]}
            onPress={() => onChange(option.value)}
          >
            <Column justify="center" style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text isCompact variant="captionStrong" color={isSelected ? 'onAccent' : 'secondaryText'} align="center">
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { borderRadius: RADII.control, backgroundColor: palette.controlFill },
  segment: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: SIZES.touchTarget, padding: SPACING.xs },
  proportionalSegment: { flexBasis: 'auto', paddingHorizontal: 0 },
  thumb: { flexGrow: 1, borderRadius: RADII.small },
  selectedThumb: { backgroundColor: palette.accent },
}));
