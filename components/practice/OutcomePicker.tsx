import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/constants/layout';
import { type Outcome, outcomeSchema } from '@/domain/practice/commitment';

import { OUTCOME_ICONS } from './outcome-icons';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SelectionIcon } from '../ui/SelectionIcon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LABELS: Record<Outcome, string> = { well: 'It went well', mixed: 'It was mixed', skipped: 'I didn’t get to it' };

interface OutcomePickerProps {
  value: Outcome | null;
  onChange(outcome: Outcome): void;
}

export function OutcomePicker({ value, onChange }: OutcomePickerProps): ReactElement {
  return (
    <Column role="radiogroup" aria-label="Outcome" gap="sm">
      {outcomeSchema.options.map((outcome) => {
        const isSelected = outcome === value;
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-label={LABELS[outcome]}
            aria-checked={isSelected}
            onPress={() => onChange(outcome)}
          >
            <Card padding="md" gap="md" outline={isSelected ? 'accent' : undefined} style={styles.option}>
              <Icon name={OUTCOME_ICONS[outcome]} color={isSelected ? 'accent' : 'secondaryText'} />
              <Column fill>
                <Text variant="bodyStrong">{LABELS[outcome]}</Text>
              </Column>
              <SelectionIcon isSelected={isSelected} />
            </Card>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    borderRadius: RADII.control,
  },
});
