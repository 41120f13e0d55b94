// Hermes lacks `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { getRuntime } from './src/runtime';
import { registerHeadlessTask } from './src/services/native/backgroundFetch';
import { startCrashReporter } from './src/services/native/crashReporter';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerNotificationHandlers } from './src/services/native/pushGateway';

startCrashReporter();
registerNotificationHandlers();

// One services object gives the headless task and `App` the same runtime, and so one sync at a time.
const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => getRuntime(services).runBackgroundTask());
