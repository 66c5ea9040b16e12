import { build, transform } from 'esbuild';
import { createWidget } from 'expo-widgets';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { AppRegistry } from 'react-native';
import { PALETTES } from '../../constants/palette';
import { homeWidget, registerWidgetTask } from '../../device/homeWidget';
import { openServices } from '../../services/services';
import { createPhone } from '../fakes/phone';
import { startWith } from '../support/services';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

const EYE_DROPS = { title: 'Eye drops', dueDate: '2027-06-03' };

const extension = createContext();

// The script that expo-widgets loads into the widget's process, with the stubs that its metro.config.js names.
beforeAll(async () => {
  const folder = resolve('node_modules/expo-widgets/bundle');
  const setup = ({ onResolve, onLoad }) => {
    onResolve({ filter: /^(expo|expo-modules-core|react|react-native)(\/|$)/ }, ({ path }) => ({
      path: resolve(folder, `${path.replace(/^react\//, '').split('/')[0]}-stub.ts`),
    }));
    // As CommonJS, a stub may lack names that are imported from it, as Metro allows.
    onLoad({ filter: /-stub\.ts$/ }, async ({ path }) => ({
      contents: (await transform(readFileSync(path, 'utf8'), { loader: 'ts', format: 'cjs' })).code,
    }));
  };
  const { outputFiles } = await build({
    entryPoints: [resolve(folder, 'index.ts')],
    plugins: [{ name: 'stubs', setup }],
    external: ['react-native-worklets', 'react-native-reanimated'],
    define: { __DEV__: 'false' },
    jsx: 'automatic',
    bundle: true,
    write: false,
    logLevel: 'error',
  });
  runInContext(outputFiles[0].text, extension);
});

function render(props, environment = {}) {
  const [, layoutSource] = createWidget.mock.lastCall;
  runInContext(`__expoWidgetLayout = (${layoutSource})`, extension);
  return extension.__expoWidgetRender(props, {
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    ...environment,
  });
}

const viewsIn = (view) => [view, ...[view.props.children].flat().filter(Boolean).flatMap(viewsIn)];
const valuesIn = (view, prop) => viewsIn(view).flatMap(({ props }) => props[prop] || []);

async function timelineOf(entries) {
  const { phone } = await startWith(entries);
  const { widget } = await openServices({ ...phone.adapters(), homeWidget });
  await widget.redraw();
  expect(phone.errors).toEqual([]);
  const [timeline] = createWidget.mock.results[0].value.updateTimeline.mock.lastCall;
  return timeline.map(({ date, props }) => ({ from: phone.local(date.getTime()), props }));
}

test('the timeline turns over at each midnight, and ends with dates alone', async () => {
  const shown = (await timelineOf([EYE_DROPS])).map(({ from, props }) => [
    from,
    ...valuesIn(render(props), 'text'),
  ]);
  expect([...shown.slice(0, 4), shown.at(-1)]).toEqual([
    ['2027-06-01 08:00', 'Dinbaki', 'Eye drops', '3 Jun 2027', '2 days'],
    ['2027-06-02 00:00', 'Dinbaki', 'Eye drops', '3 Jun 2027', '1 day'],
    ['2027-06-03 00:00', 'Dinbaki', 'Eye drops', '3 Jun 2027', 'Today'],
    ['2027-06-04 00:00', 'Dinbaki', '1 overdue', 'Eye drops', '3 Jun 2027', '1 day ago'],
    ['2027-07-13 00:00', 'Dinbaki', 'Eye drops', '3 Jun 2027'],
  ]);
  expect(createWidget.mock.lastCall[0]).toBe('NextDue');
});

test('its entries hold only what UserDefaults can store', async () => {
  const leavesOf = (value) =>
    value && typeof value === 'object' ? Object.values(value).flatMap(leavesOf) : [value];
  const kinds = leavesOf(await timelineOf([EYE_DROPS])).map((leaf) => typeof leaf);
  expect(new Set(kinds)).toEqual(new Set(['string']));
});

test('a labelled row opens its item, and the rest opens Home', async () => {
  const [{ props }] = await timelineOf([EYE_DROPS]);
  expect(valuesIn(render(props), 'destination')).toEqual(['dinbaki://item/id-1']);
  expect(valuesIn(render(props), 'modifiers')).toEqual(
    expect.arrayContaining([
      { $type: 'widgetURL', url: 'dinbaki://home' },
      { $type: 'accessibilityLabel', label: 'Eye drops, 3 Jun 2027, 2 days' },
    ]),
  );
});

test('it follows light and dark, and drops its fills on a tinted home screen', async () => {
  const [{ props }] = await timelineOf([EYE_DROPS]);
  const fills = (environment) =>
    valuesIn(render(props, environment), 'modifiers')
      .filter(({ $type }) => $type === 'background')
      .map(({ style }) => style.color);
  for (const [colorScheme, { page, panel, tones }] of Object.entries(PALETTES)) {
    expect(fills({ colorScheme })).toEqual([page, panel, tones.amber.tint]);
  }
  expect(fills({ widgetRenderingMode: 'accented' })).toEqual([]);
});

test('it says when nothing is due, and draws a placeholder without props', async () => {
  const [{ props }] = await timelineOf([]);
  expect(valuesIn(render(props), 'text')).toEqual(['Dinbaki', 'Nothing due.']);
  expect(render({}).type).toBe('SpacerView');
});

test('no background task is registered', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  registerWidgetTask((await createPhone()).adapters());
  expect(register).not.toHaveBeenCalled();
});
