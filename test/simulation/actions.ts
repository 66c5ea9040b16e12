import { readContents, writeContents } from '../../services/backup/contents';
import { variedFields } from '../support/variedItems';
import { dueOn, entered, renewed, shift } from './model';

// Each action gives what to do to the app, and the model's items once that has been saved.

const onItem =
  (action, isEligible = (_item) => true) =>
  (world) => {
    const item = world.random.pick(world.items.filter(isEligible));
    if (!item) return add(world);
    const [perform, after] = action(item, world);
    return {
      perform,
      items: world.items
        .flatMap((each) => (each === item ? after : each))
        .map((each) => entered(each, world.today())),
    };
  };

const isActive = ({ status }) => status === 'active';
const isRepeating = (item) => isActive(item) && item.recurrence !== 'none';

function add(world) {
  const entries = Array.from({ length: world.random.pick([1, 1, 1, 2, 12]) }, () =>
    variedFields(world.random, world.today(), ++world.serial),
  );
  return {
    perform: ({ items }) => items.add(entries),
    items: [
      ...world.items,
      ...entries.map((fields) => ({
        ...fields,
        ...dueOn(fields.dueDate),
        status: 'active',
        snoozedUntil: null,
        renewals: 0,
      })),
    ].map((each) => entered(each, world.today())),
  };
}

export const ACTIONS = {
  add,

  edit: onItem((item, world) => {
    const fields = variedFields(world.random, world.today(), ++world.serial);
    const name = world.random.pick(['title', 'dueDate', 'offsets', 'reminderTime', null]);
    const changes = name ? { [name]: fields[name] } : fields;
    const isMoved = changes.dueDate && changes.dueDate !== item.dueDate;
    return [
      ({ items }) => items.edit(item.id, changes),
      { ...item, ...changes, ...(isMoved && dueOn(changes.dueDate)), snoozedUntil: null },
    ];
  }),

  renew: onItem((item) => [({ items }) => items.renew(item), renewed(item)], isActive),

  renewFromToday: onItem(
    (item, { today }) => [
      ({ items }) => items.renew(item, { next: { kind: 'fromToday' } }),
      renewed({ ...item, ...dueOn(today()) }),
    ],
    isRepeating,
  ),

  snooze: onItem(
    (item, { today }) => [({ items }) => items.snooze(item), { ...item, snoozedUntil: shift(today(), 1) }],
    isActive,
  ),

  archiveOrRevive: onItem((item) => {
    const status = isActive(item) ? 'archived' : 'active';
    return [({ items }) => items.setStatus(item.id, status), { ...item, status, snoozedUntil: null }];
  }),

  remove: onItem((item) => [({ items }) => items.remove(item.id), []]),

  changeLanguage({ random }) {
    const language = random.pick(['en', 'hi', 'bn']);
    return { perform: ({ store }) => store.changeSettings({ language }), language };
  },

  // Without the encryption, which has its own tests and would take most of the run.
  backUpOrRestore(world) {
    const { backup, items, language } = world;
    if (backup && world.random.chance(0.5))
      return { ...backup, perform: ({ backups }) => backups.restore(backup.contents) };
    return {
      async perform({ store }) {
        const text = await store.database((sql) => writeContents(sql, store.household.get().settings));
        world.backup = { items, language, contents: readContents(JSON.parse(text)) };
      },
    };
  },
};
