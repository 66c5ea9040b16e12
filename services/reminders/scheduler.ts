import type { Day } from '../../rules/day';
import type { WallTime } from '../../rules/wallTime';
import type { Unsubscribe } from '../signal';

/** `askable`: the system will still show its prompt. `channelOff`: Android's Reminders channel is blocked. */
export type PermissionStatus = 'granted' | 'askable' | 'denied' | 'channelOff';

/** The item and date that a notification is about. */
export interface Subject {
  itemId: string;
  dueDate: Day;
  wall: WallTime;
  /** The item's `updatedAt`, so that any edit issues its reminders again. */
  revision: string;
}

/** A notification, worded and timed. */
export interface Notice {
  /** Also the system's identifier for it: scheduling the same id again replaces it. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  fireAt: number;
  /** Null for notices about the app itself, which have no buttons. */
  subject: Subject | null;
}

export type NoticeAction = 'open' | 'renew' | 'snooze';

export interface NoticeResponse {
  action: NoticeAction;
  notice: Notice;
}

export interface NoticeLabels {
  channel: string;
  renew: string;
  snooze: string;
}

export interface ReminderScheduler {
  /** Rejects if the system refuses the call. */
  schedule: (reminder: Notice) => Promise<'scheduled' | 'denied'>;
  cancel: (osNotificationId: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** On Android this also lists alarms that the system dropped or has yet to deliver. */
  listPending: () => Promise<Notice[]>;
  permissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<void>;
  /** Names the channel and the buttons. */
  setLabels: (labels: NoticeLabels) => Promise<void>;
  /** Shows the notice at once, in place of any pending one with its id. */
  present: (reminder: Notice) => Promise<void>;
  /** Clears a notification already shown. */
  dismiss: (osNotificationId: string) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Reports each tap once, the one that started the app included. */
  onResponse: (listener: (response: NoticeResponse) => void) => Unsubscribe;
}
