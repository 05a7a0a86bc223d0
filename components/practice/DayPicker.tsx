import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { LocalDate } from '@/domain/common/primitives';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { formatDay } from '@/services/practice/practice-wording';
import { getLocalDate, shiftDate } from '@/services/progress/local-date';

import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface DayPickerProps {
  label: string;
  value: LocalDate;
  currentDate: LocalDate;
  onChange(date: LocalDate): void;
}

/** Chips for the nearest days, and the platform's calendar for any other, which then takes the last chip. */
export function DayPicker({ label, value, currentDate, onChange }: DayPickerProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dayOffsets = useIsNarrowWindow() ? [0, 1] : [0, 1, 2];
  const nearDates = dayOffsets.map((dayOffset) => shiftDate(currentDate, dayOffset));
  const dates = nearDates.includes(value) ? nearDates : [...nearDates.slice(0, 2), value];

  function selectDate(date: LocalDate): void {
    setIsCalendarOpen(false);
    onChange(date);
  }

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
  }

  return (
    <Column gap="xs">
      <Text aria-hidden variant="captionStrong" color="secondaryText">
        {label}
      </Text>
      <Row gap="xs" align="flex-start">
        <Row fill wrap role="radiogroup" aria-label={label} gap="xs">
          {dates.map((date) => (
            <Chip
              key={date}
              role="radio"
              label={formatDay(date, currentDate)}
              isSelected={date === value}
              onPress={() => selectDate(date)}
            />
          ))}
        </Row>
        <IconButton
          icon="calendar-outline"
          label="Pick a date"
          aria-expanded={isCalendarOpen}
          onPress={toggleCalendar}
        />
      </Row>
      {isCalendarOpen && (
        <DateTimePicker
          mode="date"
          value={parseISO(value < currentDate ? currentDate : value)}
          minimumDate={parseISO(currentDate)}
          onChange={(date) => onChange(getLocalDate(date.getTime()))}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Column>
  );
}
