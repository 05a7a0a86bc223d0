/** `undetermined` means that the system will still show its prompt. After `denied`, only Settings can change it. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface CommitmentReminder {
  commitmentId: string;
  timeMs: number;
}

/** `commitmentId` is absent for a streak reminder. */
export type ReminderTapListener = (commitmentId?: string) => void;

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns the APNs or FCM device token, or null when there is none. */
  getToken(): Promise<string | null>;
  /** Replaces the scheduled streak reminders with one at each of `timesMs`. An empty list cancels them all. */
  scheduleStreakReminder(timesMs: readonly number[]): Promise<void>;
  /** Replaces the scheduled commitment reminders. They show no text of the member's. */
  scheduleCommitmentReminders(reminders: readonly CommitmentReminder[]): Promise<void>;
  /** Reports each tap on a reminder, including the one that launched the app. */
  subscribeToReminderTaps(listener: ReminderTapListener): () => void;
  openSystemSettings(): Promise<void>;
}
