import type {
  ReminderScheduler,
  ScheduledReminder,
} from '../../src/services/ReminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  pending: ScheduledReminder[] = [];
  allowsExactAlarms = true;
  settingsOpenCount = 0;

  async replaceReminders(reminders: ScheduledReminder[]): Promise<string[]> {
    this.pending = reminders;
    return this.listPendingIds();
  }

  async listPendingIds(): Promise<string[]> {
    return this.pending.map(({id}) => id);
  }

  async canUseExactAlarms(): Promise<boolean> {
    return this.allowsExactAlarms;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
