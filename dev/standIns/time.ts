import type { Clock } from '../../services/phone';
import { createSignal } from '../../services/signal';
import { createAlarms } from '../../test/fakes/alarms';
import { InMemoryScheduler } from '../../test/fakes/scheduler';
import { remember, remembered } from './remembered';
import { presence } from './system';

const TICK_MS = 250;
const alarms = createAlarms();

export const travelledMs = remembered('travelled', 0);

// A page's own steady clock starts again at each reload, so the time that earlier pages ran is added.
const uptime = remembered('uptime', 0);
const uptimeAtLoad = uptime.get();

export const clock: Clock = {
  steady: () => uptimeAtLoad + Math.floor(performance.now()),
  now: () => Date.now() + travelledMs.get(),
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  wakeAt: alarms.wakeAt,
};

export const scheduler = new InMemoryScheduler(clock.now);
remember('notifications', scheduler.centre);

const wholeMinute = () => clock.now() - (clock.now() % 60_000);
export const minute = createSignal(wholeMinute());

function tick() {
  scheduler.deliverDue();
  alarms.ring(clock.now());
  minute.set(wholeMinute());
}

// At once, so that what fell due while the tab was closed is delivered before the app starts.
tick();
setInterval(tick, TICK_MS);
addEventListener('pagehide', () => uptime.set(clock.steady()));

export function travelBy(milliseconds: number) {
  travelledMs.set(travelledMs.get() + milliseconds);
  tick();
  // No alarm rings for a clock that goes back; on a phone the app would be resumed from the clock settings.
  if (milliseconds < 0) presence.emit('active');
}
