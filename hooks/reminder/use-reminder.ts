import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { PushPermission } from '@/services/reminder/push-service';
import { formatMinuteOfDay } from '@/services/reminder/reminders';

interface Reminder {
  /** True when reminders are enabled and `permission` is `granted`. */
  isActive: boolean;
  minuteOfDay: number;
  permission: PushPermission;
  /** The time, or "Off". */
  statusText: string;
}

export function useReminder(): Reminder {
  const { reminders } = useServices();
  const { isEnabled, minuteOfDay } = useStore(reminders.settingsStore);
  const { permission } = useStore(reminders.permissionStore);
  const isActive = isEnabled && permission === 'granted';
  return { isActive, minuteOfDay, permission, statusText: isActive ? formatMinuteOfDay(minuteOfDay) : 'Off' };
}
