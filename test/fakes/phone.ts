import { dayOfWall, instantOf, timeOfWall, wallTime, wallTimeAt } from '../../rules/wallTime';
import { createAlarms } from './alarms';
import { createCamera } from './camera';
import { cryptography } from './cryptography';
import { createEmitter } from './emitter';
import { createFiles } from './files';
import { createInbox } from './inbox';
import { InMemoryScheduler } from './scheduler';
import { createSecurity } from './security';
import { createSqlite } from './sqlite';

/** A phone that outlives the app: each call of `adapters()` stands for a new process. Times are local, `yyyy-MM-dd HH:mm`. */
export async function createPhone({
  at = '2027-06-01 08:00',
  zone = 'Asia/Kolkata',
  android = false,
  databaseFile = undefined,
} = {}) {
  const instantAt = (local, inZone) => instantOf(wallTime(...local.split(' ')), inZone);
  const alarms = createAlarms();
  const presence = createEmitter();
  const links = createInbox();
  const backHandlers = [];
  let ids = 0;

  const phone = {
    now: instantAt(at, zone),
    zone,
    uptime: 3_600_000,
    files: createFiles(),
    security: createSecurity(),
    camera: createCamera(),
    languages: ['en'],
    regionCurrency: 'INR',
    errors: [],
    openedPages: [],
    disk: await createSqlite(databaseFile),
    scheduler: new InMemoryScheduler(() => phone.now),
    setPresence: presence.emit,
    openLink: links.post,
    /** The timeline last handed to the widget. */
    widget: [],
    pressBack: () => backHandlers.at(-1)(),

    local(instant) {
      const wall = wallTimeAt(instant, phone.zone);
      return `${dayOfWall(wall)} ${timeOfWall(wall)}`;
    },

    pendingTimes: () => phone.scheduler.pending.map(({ fireAt }) => phone.local(fireAt)),
    advanceTo: (local) => phone.advanceBy(instantAt(local, phone.zone) - phone.now),

    advanceBy(milliseconds) {
      const end = phone.now + milliseconds;
      while (phone.scheduler.nextAlarmAt() <= end) {
        phone.now = Math.max(phone.now, phone.scheduler.nextAlarmAt());
        phone.scheduler.deliverDue();
      }
      phone.now = end;
      phone.uptime += milliseconds;
      alarms.ring(end);
    },

    adapters: () => ({
      openDatabase: async () => phone.disk,
      scheduler: phone.scheduler,
      homeWidget: { redraw: async (feed) => void (phone.widget = feed.timeline()) },
      onLink: links.listen,
      newId: () => `id-${++ids}`,
      cryptography,
      files: phone.files,
      security: phone.security,
      camera: phone.camera,
      dateReader: phone.camera.dateReader,
      Viewfinder: phone.camera.Viewfinder,
      clock: {
        now: () => phone.now,
        steady: () => phone.uptime,
        timeZone: () => phone.zone,
        wakeAt: alarms.wakeAt,
      },
      system: {
        languages: () => phone.languages,
        regionCurrency: () => phone.regionCurrency,
        textScale: () => 1,
        onPresence: presence.on,
        onBackPress(handler) {
          backHandlers.push(handler);
          return () => backHandlers.splice(backHandlers.indexOf(handler), 1);
        },
        haptic: () => {},
        leaveApp: () => presence.emit('background'),
        hideSplash: () => {},
        openAppSettings: async () => void phone.openedPages.push('app'),
        openNotificationSettings: async () => void phone.openedPages.push('notifications'),
        android: android
          ? {
              withholdsExactAlarms: true,
              pages: ['exactAlarms', 'batterySaver', 'unusedApps'],
              open: async (page) => void phone.openedPages.push(page),
            }
          : null,
        logError: (error) => void phone.errors.push(error),
      },
    }),
  };
  return phone;
}
