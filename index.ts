import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Root } from './app/Root';
import { createDeviceAdapters } from './device/adapters';

const adapters = createDeviceAdapters();

preventAutoHideAsync().catch(adapters.system.logError);
registerRootComponent(() => createElement(Root, { adapters }));
