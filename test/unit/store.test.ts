import { LIMITS } from '../../rules/item';
import { TooManyItemsError } from '../../services/storage/store';
import { createPhone } from '../fakes/phone';
import { everyDays, fieldsOf } from '../support/items';
import { start, startWith } from '../support/services';

test('every field comes back as it was stored, SQL and JSON look-alikes included', async () => {
  const { phone, stored } = await startWith([
    {
      title: `x'); DROP TABLE items; --`,
      notes: '{"a":\n"দুই 🙂\\"}',
      cost: 999_999_999_999,
      autoRenew: true,
      ...everyDays(84),
    },
    { title: '007', notes: 'null', cost: 0, currency: 'KWD', offsets: [] },
  ]);
  expect((await start(phone)).stored()).toEqual(stored());
});

test.each(['Asia/Kolkata', 'Pacific/Honolulu', 'Pacific/Auckland'])(
  'saving five times in %s leaves the date',
  async (zone) => {
    const { phone } = await startWith([{ dueDate: '2027-08-15' }], { zone });
    for (let saves = 0; saves < 5; saves++) {
      const { items, stored } = await start(phone);
      await items.edit(stored()[0].id, stored()[0]);
      expect(stored()[0].dueDate).toBe('2027-08-15');
    }
  },
);

test('a renewal whose event cannot be written changes nothing', async () => {
  const { phone, items, stored } = await startWith([{ recurrence: 'monthly' }]);
  const before = stored();
  phone.disk.beforeStatement = (sql) => {
    if (sql.includes('INSERT INTO renewals')) throw new Error('disk full');
  };
  await expect(items.renew(before[0])).rejects.toThrow('disk full');
  expect(stored()).toBe(before);
  expect((await start(phone)).stored()).toEqual(before);
});

test('changing a price never rewrites history', async () => {
  const { items, stored, store } = await startWith([{ recurrence: 'monthly', cost: 100 }]);
  await items.renew(stored()[0]);
  await items.edit(stored()[0].id, { cost: 200, currency: 'USD' });
  await items.undoRenewal();
  expect(await store.renewalsOf(stored()[0].id)).toMatchObject([{ cost: 100, currency: 'INR' }]);
});

test('deleting an item deletes its history', async () => {
  const { phone, items, stored } = await startWith([{ recurrence: 'monthly' }]);
  await items.renew(stored()[0]);
  await items.remove(stored()[0].id);
  expect(await phone.disk.query('SELECT * FROM renewals')).toEqual([]);
});

test('more items than the limit are refused whole', async () => {
  const { items, stored } = await startWith([{}]);
  await expect(items.add(Array(LIMITS.items).fill(fieldsOf()))).rejects.toThrow(TooManyItemsError);
  expect(stored()).toHaveLength(1);
});

test.each([
  ['BDT', 'BDT'],
  [null, 'INR'],
  ['XXX', 'INR'],
])('a region with currency %s starts in %s', async (regionCurrency, expected) => {
  const { store } = await start(Object.assign(await createPhone(), { regionCurrency }));
  expect(store.household.get().settings.defaultCurrency).toBe(expected);
});

test('a past date given to an automatic item, or its return from the archive, invents no payments', async () => {
  const { phone, items, stored, store } = await startWith([
    { dueDate: '2017-06-03', recurrence: 'monthly', autoRenew: true },
  ]);
  const { id } = stored()[0];
  await items.edit(id, { dueDate: '2027-05-04' });
  await items.setStatus(id, 'archived');
  phone.advanceTo('2027-12-10 10:00');
  await items.setStatus(id, 'active');
  expect(stored()[0].dueDate).toBe('2028-01-04');
  expect(await store.renewalsOf(id)).toEqual([]);
});
