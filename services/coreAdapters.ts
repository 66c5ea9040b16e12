import type { Clock, PhoneSystem } from './phone';
import type { ReminderScheduler } from './reminders/scheduler';
import type { SqlConnection } from './storage/database';

/** What storage and reminders need from a phone. */
export interface CoreAdapters {
  openDatabase: () => Promise<SqlConnection>;
  scheduler: ReminderScheduler;
  clock: Clock;
  system: PhoneSystem;
  newId: () => string;
}
