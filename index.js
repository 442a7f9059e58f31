import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativeDevice } from '@/device/native';
import { createRuntime } from '@/runtime/createRuntime';

import { name as appName } from './app.json';

// Starts at module level, because Android also loads this file with no screen:
// after a reboot and for a notification action.
const runtime = createRuntime({ device: createNativeDevice() });
runtime.start();

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
