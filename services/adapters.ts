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

/** Everything the app needs from a phone. An entry point builds the set and hands it in. */
export type Adapters = CoreAdapters;
