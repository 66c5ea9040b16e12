import type {
  Notice,
  NoticeAction,
  NoticeLabels,
  NoticeResponse,
  PermissionStatus,
  ReminderScheduler,
} from '../../services/reminders/scheduler';
import { createSignal } from '../../services/signal';
import { createInbox } from './inbox';

interface NotificationCentre {
  permission: PermissionStatus;
  labels: NoticeLabels | null;
  /** Soonest first. */
  pending: Notice[];
  /** Ids of pending notices whose alarm will never go off. */
  dropped: string[];
  shown: Notice[];
}

type Call = { name: 'schedule' | 'cancel' | 'present'; id: string };

const FRESH: NotificationCentre = {
  permission: 'granted',
  labels: null,
  pending: [],
  dropped: [],
  shown: [],
};
const without = (notices: Notice[], id: string) => notices.filter((notice) => notice.id !== id);

/** A phone's notifications, in memory. It can refuse calls, drop alarms that it still lists, and deliver late. */
export class InMemoryScheduler implements ReminderScheduler {
  readonly centre;
  calls: Call[] = [];
  deliveries: (Notice & { deliveredAt: number })[] = [];
  refuses: (call: Call) => boolean = () => false;
  beforeListing = async () => {};
  lateByMs = 0;
  answerToPrompt: PermissionStatus = 'granted';
  private readonly taps = createInbox<NoticeResponse>();

  constructor(
    private readonly now: () => number,
    saved: Partial<NotificationCentre> = {},
  ) {
    this.centre = createSignal({ ...FRESH, ...saved });
  }

  get pending() {
    return this.centre.get().pending;
  }

  get shown() {
    return this.centre.get().shown;
  }

  set(changes: Partial<NotificationCentre>) {
    this.centre.set({ ...this.centre.get(), ...changes });
  }

  private accept(call: Call) {
    this.calls.push(call);
    if (this.refuses(call)) throw new Error(`The system refused to ${call.name} ${call.id}`);
    this.set({
      pending: without(this.pending, call.id),
      dropped: this.centre.get().dropped.filter((id) => id !== call.id),
    });
  }

  private show(notice: Notice) {
    if (this.centre.get().permission !== 'granted') return;
    this.deliveries.push({ ...notice, deliveredAt: this.now() });
    this.set({ shown: [notice, ...without(this.shown, notice.id)] });
  }

  private get armed() {
    return this.pending.filter(({ id }) => !this.centre.get().dropped.includes(id));
  }

  nextAlarmAt = () => (this.armed[0]?.fireAt ?? Infinity) + this.lateByMs;

  deliverDue = () => {
    for (const notice of this.armed.filter(({ fireAt }) => fireAt + this.lateByMs <= this.now())) {
      this.set({ pending: without(this.pending, notice.id) });
      this.show(notice);
    }
  };

  dropAlarms() {
    this.set({ dropped: this.pending.map(({ id }) => id) });
  }

  tap(notice: Notice, action: NoticeAction = 'open') {
    if (action === 'open') void this.dismiss(notice.id);
    this.taps.post({ action, notice });
  }

  schedule = async (notice: Notice) => {
    if (this.centre.get().permission !== 'granted') return 'denied' as const;
    this.accept({ name: 'schedule', id: notice.id });
    // As on Android, a time in the past is deleted unseen.
    if (notice.fireAt > this.now())
      this.set({ pending: [...this.pending, notice].sort((a, b) => a.fireAt - b.fireAt) });
    return 'scheduled' as const;
  };

  present = async (notice: Notice) => {
    this.accept({ name: 'present', id: notice.id });
    this.show(notice);
  };

  cancel = async (id: string) => this.accept({ name: 'cancel', id });
  cancelAll = async () => this.set({ pending: [], dropped: [] });
  dismiss = async (id: string) => this.set({ shown: without(this.shown, id) });
  dismissAll = async () => this.set({ shown: [] });
  listPending = () => this.beforeListing().then(() => this.pending);
  permissionStatus = async () => this.centre.get().permission;
  setLabels = async (labels: NoticeLabels) => this.set({ labels });

  requestPermission = async () => {
    if (this.centre.get().permission === 'askable') this.set({ permission: this.answerToPrompt });
  };

  onResponse = this.taps.listen;
}
