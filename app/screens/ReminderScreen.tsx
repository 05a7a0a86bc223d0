import { type ReactElement, useState } from 'react';

import { RowGroup } from '@/components/account/RowGroup';
import { ReminderTimeCard } from '@/components/reminder/ReminderTimeCard';
import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { IconCircle } from '@/components/ui/IconCircle';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/contexts/ServicesContext';
import { useReminder } from '@/hooks/reminder/use-reminder';
import { limitReminderMinute } from '@/services/reminder/reminders';

import type { StackScreenProps } from '../navigation/routes';

export function ReminderScreen({ navigation }: StackScreenProps<'Reminder'>): ReactElement {
  const { reminders, push } = useServices();
  const { isActive, minuteOfDay, permission } = useReminder();
  const [isRationaleOpen, setIsRationaleOpen] = useState(false);

  function enableReminders(): void {
    setIsRationaleOpen(false);
    void reminders.enableReminders();
  }

  function handleSwitch(isOn: boolean): void {
    if (!isOn) reminders.disableReminders();
    else if (permission === 'undetermined') setIsRationaleOpen(true);
    else enableReminders();
  }

  return (
    <Screen>
      <ScreenHeader title="Streak reminder" onBack={navigation.goBack} />
      <ScrollContent>
        {permission === 'denied' && (
          <Banner
            icon="notifications-off-outline"
            title="Notifications are off"
            message="Allow them for Cairnway to get reminders. Everything else works without them."
            action={{ label: 'Settings', onPress: () => void push.openSystemSettings() }}
          />
        )}
        <RowGroup>
          <SwitchRow
            icon="notifications-outline"
            label="Daily reminder"
            description="Only on days when you haven’t learned for five minutes yet."
            isOn={isActive}
            disabled={permission === 'denied'}
            onChange={handleSwitch}
          />
        </RowGroup>
        {isActive && (
          <ReminderTimeCard
            minuteOfDay={limitReminderMinute(minuteOfDay)}
            onChange={(minute) => reminders.setReminderTime(minute)}
          />
        )}
      </ScrollContent>

      {isRationaleOpen && (
        <Dialog
          illustration={<IconCircle isLarge icon="flame" tone="gold" />}
          title="A nudge for your streak"
          message="One reminder a day at most, at a time you choose. Your phone will ask for permission next."
          action={{ label: 'Continue', onPress: enableReminders }}
          closeLabel="Not now"
          onClose={() => setIsRationaleOpen(false)}
        />
      )}
    </Screen>
  );
}
