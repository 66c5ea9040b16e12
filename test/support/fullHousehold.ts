import { everyDays } from './items';
import { startWith } from './services';

export const PASSPHRASE = 'ছোট্ট গোপন কথা';

/** A household in which every stored field differs from its default somewhere. */
export async function startFullHousehold() {
  const app = await startWith([
    {
      title: 'বাড়ি ভাড়া, "flat" 🏠',
      category: 'other',
      dueDate: '2027-05-31',
      recurrence: 'monthly',
      cost: 1_250_050,
      notes: 'Line one\nदूसरी लाइन; a\\b',
    },
    {
      title: '=Recharge',
      category: 'subscription',
      ...everyDays(28),
      autoRenew: true,
      cost: 1250,
      currency: 'KWD',
      offsets: [0],
      reminderTime: '18:30',
      notes: "'+91 number",
    },
    {
      title: 'Passport',
      category: 'document',
      dueDate: '2032-02-29',
      recurrence: 'yearly',
      interval: 10,
      offsets: [365, 270],
    },
    { title: "'Tis done", dueDate: '2033-01-01', status: 'done', cost: 0, notes: '\tindented\n- two ' },
    {
      title: '@Archive',
      dueDate: '2034-01-01',
      status: 'archived',
      recurrence: 'quarterly',
      cost: 900,
      currency: 'JPY',
      offsets: [],
    },
  ]);
  await app.items.renew(app.stored()[0]);
  await app.items.snooze(app.stored()[0]);
  await app.money.setBudget('INR', 2_000_000);
  await app.store.changeSettings({
    language: 'hi',
    defaultOffsets: [14, 0],
    defaultTime: '07:15',
    defaultCurrency: 'BDT',
  });
  await app.reminders.sync();
  return app;
}

/** The user's data as the database holds it, and the reminders as the phone does. */
export async function snapshotOf({ phone, reminders }) {
  await reminders.sync();
  const tables = ['items', 'renewals', 'budgets', "settings WHERE name = 'language' OR name LIKE 'default%'"];
  return [
    phone.scheduler.pending,
    ...(await Promise.all(tables.map((table) => phone.disk.query(`SELECT * FROM ${table} ORDER BY 1`)))),
  ];
}
