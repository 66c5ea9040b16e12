import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Root } from './app/Root';
import { adapters } from './device/adapters';
import { registerWidgetTask } from './device/homeWidget';

preventAutoHideAsync().catch(adapters.system.logError);
registerRootComponent(() => createElement(Root, { adapters }));
registerWidgetTask(adapters);
