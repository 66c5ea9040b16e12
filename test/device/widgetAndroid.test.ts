import { AppRegistry, NativeModules, PixelRatio, Platform } from 'react-native';
import { PALETTES } from '../../constants/palette';
import { homeWidget, registerWidgetTask } from '../../device/homeWidget';
import { openServices } from '../../services/services';
import { SMALLEST_SIZE } from '../../widget/definition';
import { createPhone } from '../fakes/phone';
import { fieldsOf } from '../support/items';
import { settled, startWith } from '../support/services';

const PLACED = { widgetName: 'NextDue', widgetId: 7, width: 320, height: 200 };
const HOUSEHOLD = [
  { title: 'Gas bill', dueDate: '2027-06-01' },
  { title: 'Eye drops', dueDate: '2027-06-03' },
  { title: 'Broadband', dueDate: '2027-06-09' },
  { title: 'Passport', dueDate: '2027-06-30' },
];

// Only the native module stands in: every tree here went through the library's own builder.
const launcher = { drawWidgetById: jest.fn(), getWidgetInfo: async () => [PLACED] };
NativeModules.AndroidWidget = launcher;

const drawn = (theme = 'light') => launcher.drawWidgetById.mock.lastCall[0][theme];
const textViewsIn = (view) => (view.type === 'TextWidget' ? [view] : view.children.flatMap(textViewsIn));
const lines = () =>
  drawn().children.map((line) => textViewsIn(line).flatMap(({ props }) => props.text || []));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  launcher.drawWidgetById.mockReset();
});

/** A phone on which the app stored these items and was then closed. */
async function phoneThatStored(entries) {
  const { phone } = await startWith(entries);
  return createPhone({ android: true, databaseFile: phone.disk.bytes() });
}

function startProcess(phone) {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask({ ...phone.adapters(), homeWidget });
  const task = register.mock.lastCall[1]();
  return (event = {}) => task({ ...PLACED, widgetAction: 'WIDGET_UPDATE', ...event });
}

test.each([
  ['the same process', (runTask) => runTask],
  ['a new process', (_, phone) => startProcess(phone)],
])('after midnight, the task in %s draws the new day’s rows', async (_, nextTask) => {
  const phone = await phoneThatStored(HOUSEHOLD);
  const runTask = startProcess(phone);
  phone.advanceTo('2027-06-01 23:50');
  await runTask();
  expect(lines()).toEqual([
    ['Dinbaki'],
    ['Gas bill', '1 Jun 2027', 'Today'],
    ['Eye drops', '3 Jun 2027', '2 days'],
    ['Broadband', '9 Jun 2027', '8 days'],
  ]);

  phone.advanceTo('2027-06-02 00:20');
  await nextTask(runTask, phone)();
  expect(lines()).toEqual([
    ['Dinbaki', '1 overdue'],
    ['Eye drops', '3 Jun 2027', '1 day'],
    ['Broadband', '9 Jun 2027', '7 days'],
    ['Passport', '30 Jun 2027', '28 days'],
  ]);
  expect(phone.errors).toEqual([]);
});

test('a row opens its item, the rest opens Home, and each part is labelled', async () => {
  await startProcess(await phoneThatStored([HOUSEHOLD[1]]))();
  expect(
    drawn().children.map(({ props }) => [
      props.clickAction,
      props.clickActionData.uri,
      props.accessibilityLabel,
    ]),
  ).toEqual([
    ['OPEN_URI', 'dinbaki://home', 'Dinbaki'],
    ['OPEN_URI', 'dinbaki://item/id-1', 'Eye drops, 3 Jun 2027, 2 days'],
    ['OPEN_URI', 'dinbaki://home', 'Dinbaki'],
  ]);
});

test('placed before the app was ever opened, it says that nothing is due, in light and dark', async () => {
  await startProcess(await createPhone())({ widgetAction: 'WIDGET_ADDED' });
  expect(lines()).toEqual([['Dinbaki'], ['Nothing due.']]);
  expect(drawn('light').props.backgroundColor).toBe(PALETTES.light.page);
  expect(drawn('dark').props.backgroundColor).toBe(PALETTES.dark.page);
});

test('a change of items or language in the app redraws it', async () => {
  const { items, store } = await openServices({ ...(await createPhone()).adapters(), homeWidget });
  await items.add([fieldsOf(HOUSEHOLD[1])]);
  await settled();
  expect(lines()[1]).toEqual(['Eye drops', '3 Jun 2027', '2 days']);

  await store.changeSettings({ language: 'bn' });
  await settled();
  expect(lines()[1]).toEqual(['Eye drops', '3 জুন 2027', '2 দিন']);
  expect(launcher.drawWidgetById).toHaveBeenLastCalledWith(expect.anything(), 'NextDue', 7);
});

test.each([1, 2])(
  'at text size %d, the rows fit at every height with room for vowel marks',
  async (scale) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
    const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
    const heightOf = ({ props, children }) => {
      const around = [props.margin, props.borderWidth, props.padding].map((box) =>
        box ? box.top + box.bottom : 0,
      );
      const inside = props.fontSize ? [props.fontSize * 1.5] : children.map(heightOf);
      return sum(around) + (props.orientation === 'HORIZONTAL' ? Math.max(...inside) : sum(inside));
    };

    const runTask = startProcess(await phoneThatStored(HOUSEHOLD));
    for (let height = SMALLEST_SIZE.height; height <= 400; height++) {
      await runTask({ widgetAction: 'WIDGET_RESIZED', width: 600, height });
      expect(heightOf(drawn())).toBeLessThanOrEqual(height);
    }
    expect(textViewsIn(drawn())[0].props).toMatchObject({ fontSize: 14 * scale, allowFontScaling: false });
  },
);

describe('the task', () => {
  const failure = new Error('failed');
  const fail = () => {
    throw failure;
  };

  test('tops reminders up once a day', async () => {
    const phone = await phoneThatStored([HOUSEHOLD[3]]);
    const runTask = startProcess(phone);
    await runTask();
    expect(phone.pendingTimes()).toEqual(expect.arrayContaining(['2027-06-23 09:00', '2027-06-29 09:00']));

    phone.scheduler.calls = [];
    phone.advanceTo('2027-06-01 23:30');
    await runTask();
    expect(phone.scheduler.calls).toEqual([]);
    phone.advanceTo('2027-06-02 00:00');
    await runTask();
    expect(phone.scheduler.calls.map(({ name }) => name)).toContain('schedule');
  });

  test('logs a failure to draw, and still tops reminders up', async () => {
    const phone = await phoneThatStored(HOUSEHOLD);
    launcher.drawWidgetById.mockImplementation(fail);
    await startProcess(phone)();
    expect(phone.errors).toEqual([failure]);
    expect(phone.pendingTimes()).toContain('2027-06-29 09:00');
  });

  test('logs an unreadable database, leaves the last picture up and recovers on its next run', async () => {
    const phone = await phoneThatStored(HOUSEHOLD);
    const runTask = startProcess(phone);
    phone.disk.beforeStatement = jest.fn().mockImplementationOnce(fail);
    await runTask();
    expect(phone.errors).toEqual([failure]);
    expect(launcher.drawWidgetById).not.toHaveBeenCalled();

    await runTask();
    expect(lines()).toHaveLength(4);
  });
});
