import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { startServices } from './src/app/startServices';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform();
const services = startServices(platform);

function Root() {
  return <App platform={platform} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
