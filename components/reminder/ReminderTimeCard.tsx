import { type ReactElement, useState } from 'react';

import { formatMinuteOfDay, LATEST_REMINDER_MINUTE, limitReminderMinute } from '@/services/reminder/reminders';

import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Slider } from '../ui/Slider';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const STEP_MINUTES = 15;

const PRESETS = [
  { label: 'Morning', minuteOfDay: 7 * 60 + 30 },
  { label: 'Lunch', minuteOfDay: 12 * 60 + 30 },
  { label: 'Evening', minuteOfDay: 19 * 60 + 30 },
];

interface ReminderTimeCardProps {
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}

export function ReminderTimeCard({ minuteOfDay, onChange }: ReminderTimeCardProps): ReactElement {
  const [draggedMinute, setDraggedMinute] = useState<number | null>(null);
  const timeText = formatMinuteOfDay(draggedMinute ?? minuteOfDay);
  const shiftTime = (minutes: number): void => onChange(limitReminderMinute(minuteOfDay + minutes));

  function handleSlidingComplete(minute: number): void {
    setDraggedMinute(null);
    onChange(Math.round(minute));
  }

  return (
    <Card gap="sm">
      <Text variant="label" color="secondaryText" align="center">
        Remind me around
      </Text>
      <Row justify="space-between">
        <IconButton icon="remove" label={`${STEP_MINUTES} minutes earlier`} onPress={() => shiftTime(-STEP_MINUTES)} />
        <Text isCompact variant="largeTitle">
          {timeText}
        </Text>
        <IconButton icon="add" label={`${STEP_MINUTES} minutes later`} onPress={() => shiftTime(STEP_MINUTES)} />
      </Row>
      <Slider
        label="Reminder time"
        value={minuteOfDay}
        valueText={timeText}
        minimumValue={0}
        maximumValue={LATEST_REMINDER_MINUTE}
        step={STEP_MINUTES}
        onValueChange={setDraggedMinute}
        onSlidingComplete={handleSlidingComplete}
      />
      <SegmentedControl
        label="Time of day"
        options={PRESETS.map((preset) => ({ label: preset.label, value: String(preset.minuteOfDay) }))}
        value={String(minuteOfDay)}
        onChange={(value) => onChange(Number(value))}
      />
    </Card>
  );
}
