import type {ReactNode} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {registerNotificationHandlers} from './src/services/notifications/registerNotificationHandlers';
import {registerBackgroundRefresh} from './src/services/scheduling/registerBackgroundRefresh';
import type {Services} from './src/services/Services';

/** The handlers are registered outside React, because the system can start the app with no screen. */
export function registerApp(services: Services): void {
  function Root(): ReactNode {
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  registerNotificationHandlers(services);
  registerBackgroundRefresh(services);
}
