import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/adapters/createPhoneServices';
import { translate } from './src/i18n';
import { createRuntime } from './src/runtime/createRuntime';
import type { Services } from './src/services/Services';

export function createAppServices(): Services {
  return createPhoneServices({
    alerts: translate('background.channels.alerts'),
    service: translate('background.channels.service'),
  });
}

/** Creates the runtime outside React, so that monitoring outlives the activity and its screens. */
export function startApp(services: Services): void {
  const runtime = createRuntime(services);
  const Root = () => <App runtime={runtime} />;
  AppRegistry.registerComponent(appName, () => Root);
}
