import type {
  CommitmentReminder,
  PushPermission,
  PushService,
  ReminderTapListener,
} from '@/services/reminder/push-service';

/** Records what the app asks for, and shows no notification. */
export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  /** What the member answers to the system prompt. */
  promptAnswer: PushPermission = 'granted';
  scheduledTimesMs: readonly number[] = [];
  commitmentReminders: readonly CommitmentReminder[] = [];
  readonly calls: (keyof PushService)[] = [];
  private launchTap: { commitmentId?: string } | null = null;
  private readonly tapListeners = new Set<ReminderTapListener>();

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    this.calls.push('requestPermission');
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async getToken(): Promise<null> {
    this.calls.push('getToken');
    return null;
  }

  async scheduleStreakReminder(timesMs: readonly number[]): Promise<void> {
    this.calls.push('scheduleStreakReminder');
    this.scheduledTimesMs = timesMs;
  }

  async scheduleCommitmentReminders(reminders: readonly CommitmentReminder[]): Promise<void> {
    this.calls.push('scheduleCommitmentReminders');
    this.commitmentReminders = reminders;
  }

  async openSystemSettings(): Promise<void> {
    this.calls.push('openSystemSettings');
  }

  subscribeToReminderTaps(listener: ReminderTapListener): () => void {
    this.tapListeners.add(listener);
    if (this.launchTap) listener(this.launchTap.commitmentId);
    this.launchTap = null;
    return () => this.tapListeners.delete(listener);
  }

  /** A tap before the app subscribes is the one that launched it. */
  tapReminder(commitmentId?: string): void {
    if (this.tapListeners.size === 0) this.launchTap = { commitmentId };
    for (const listener of this.tapListeners) listener(commitmentId);
  }
}
