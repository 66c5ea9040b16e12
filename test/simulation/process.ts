import { openServices } from '../../services/services';

export const idle = () => new Promise((resolve) => setImmediate(resolve));

/** One run of the app. It can be killed before any call to the database or the scheduler. */
export function launch(phone) {
  const run = { stepsToLive: Infinity, isDead: false, commits: 0, listings: 0, isInTransaction: false };

  const mortal =
    (call) =>
    (...args) => {
      run.isDead ||= run.stepsToLive-- <= 0;
      return run.isDead ? new Promise(() => {}) : call(...args);
    };

  async function exec(sql) {
    await phone.disk.exec(sql);
    if (sql === 'COMMIT') run.commits++;
    if (/^(BEGIN|COMMIT|ROLLBACK)$/.test(sql)) run.isInTransaction = sql === 'BEGIN';
  }

  phone.scheduler.beforeListing = async () => void run.listings++;
  const calls = [
    'schedule',
    'cancel',
    'present',
    'listPending',
    'permissionStatus',
    'setLabels',
    'dismissAll',
  ];
  return Object.assign(run, {
    services: openServices({
      ...phone.adapters(),
      openDatabase: async () => ({ exec: mortal(exec), query: mortal(phone.disk.query) }),
      scheduler: Object.fromEntries(calls.map((name) => [name, mortal(phone.scheduler[name])])),
      homeWidget: { redraw: async () => {} },
    }),

    async end() {
      run.isDead = true;
      // What SQLite does with the journal of a process that died.
      if (run.isInTransaction) await exec('ROLLBACK');
    },
  });
}
