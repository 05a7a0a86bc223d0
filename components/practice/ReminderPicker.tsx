import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { LocalDate } from '@/domain/common/primitives';
import type { Schedule } from '@/domain/practice/commitment';
import { useReminder } from '@/hooks/reminder/use-reminder';
import { DEFAULT_REMINDER_MINUTE } from '@/services/practice/commitments';
import { formatDay } from '@/services/practice/practice-wording';
import { formatMinuteOfDay, getMinuteOfDay, getTimeOnDate } from '@/services/reminder/reminders';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

interface ReminderPickerProps {
  schedule: Schedule;
  currentDate: LocalDate;
  onChange(reminderMinute: number | null): void;
}

export function ReminderPicker({ schedule, currentDate, onChange }: ReminderPickerProps): ReactElement {
  const { clock, DateTimePicker, push, reminders } = useServices();
  const { permission } = useReminder();
  const [isClockOpen, setIsClockOpen] = useState(false);
  const { localDate, reminderMinute } = schedule;
  const minuteOfDay = reminderMinute ?? DEFAULT_REMINDER_MINUTE;
  const time = getTimeOnDate(parseISO(localDate), minuteOfDay);
  const dayText = formatDay(localDate, currentDate);
  const timeText = formatMinuteOfDay(minuteOfDay);
  const isOn = reminderMinute !== null && permission === 'granted';

  async function enableReminder(): Promise<boolean> {
    const isGranted = (await reminders.requestPermission()) === 'granted';
    if (isGranted) onChange(minuteOfDay);
    return isGranted;
  }

  async function toggleClock(): Promise<void> {
    Keyboard.dismiss();
    if (isOn) setIsClockOpen(!isClockOpen);
    else setIsClockOpen(await enableReminder());
  }

  if (permission === 'denied') {
    return (
      <ListRow
        icon="notifications-off-outline"
        label="Notifications are off"
        description="Home will still ask you on the day."
        accessory={<TextButton isSmall label="Settings" onPress={() => void push.openSystemSettings()} />}
      />
    );
  }

  return (
    <Column gap="xs">
      <Row gap="md">
        <Icon name="notifications-outline" color="secondaryText" />
        <Column fill>
          <Touchable aria-label={`Reminder time, ${timeText}`} onPress={() => void toggleClock()}>
            <Text variant="bodyStrong">Remind me</Text>
            <Text color="secondaryText">
              {dayText} around{' '}
              <Text variant="bodyStrong" color={isOn ? 'accent' : 'secondaryText'}>
                {timeText}
              </Text>
            </Text>
          </Touchable>
        </Column>
        <Switch label="Remind me" isOn={isOn} onChange={() => (isOn ? onChange(null) : void enableReminder())} />
      </Row>
      {isOn && time.getTime() <= clock.getNowMs() && (
        <Text variant="caption" color="goldText">
          That time has passed. Tap it to pick a later one.
        </Text>
      )}
      {isOn && isClockOpen && (
        <DateTimePicker
          mode="time"
          value={time}
          onChange={(date) => onChange(getMinuteOfDay(date))}
          onClose={() => setIsClockOpen(false)}
        />
      )}
    </Column>
  );
}
