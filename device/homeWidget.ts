/* eslint-disable @typescript-eslint/no-require-imports -- Android's task must be registered synchronously. */
import { Platform } from 'react-native';
import type { Adapters } from '../services/adapters';
import type { HomeWidget } from '../services/widget';

type AndroidWidget = typeof import('../widget/androidWidget');
type IosWidget = typeof import('../widget/iosWidget');

// Each `require` stands directly under its check of `Platform.OS`, so that a release bundle drops the other system's code.
export const homeWidget: HomeWidget = {
  redraw: async (feed) =>
    Platform.OS === 'android'
      ? (require('../widget/androidWidget') as AndroidWidget).redraw(feed)
      : (require('../widget/iosWidget') as IosWidget).redraw(feed),
};

export function registerWidgetTask(adapters: Adapters): void {
  if (Platform.OS === 'android') (require('../widget/androidWidget') as AndroidWidget).registerTask(adapters);
}
