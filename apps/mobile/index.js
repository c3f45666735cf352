import { API_BASE_URL } from '@env';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import bundledFileNames from './generated/mapFileNames.json';
import region from './generated/region.json';
import { createNativePlatformServices } from './src/platform/native/createNativePlatformServices';
import { runBackgroundFetch } from './src/runBackgroundFetch';
import { createAppServices } from './src/services/createAppServices';

const platform = createNativePlatformServices({
  bundledFileNames,
  onBackgroundFetch: () => runBackgroundFetch(services),
});
const services = createAppServices(platform, {
  apiBaseUrl: API_BASE_URL,
  region,
});

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { services }),
);
