import { BADLO_MAP_KEY, BADLO_SERVER_URL } from '@env';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { parseSettings } from './src/config/settings';
import { createDevice } from './src/device/createDevice';

const settings = parseSettings({
  serverUrl: BADLO_SERVER_URL,
  mapKey: BADLO_MAP_KEY,
  isRelease: !__DEV__,
});
const device = createDevice(settings);

function Root() {
  return <App device={device} settings={settings} />;
}

AppRegistry.registerComponent(appName, () => Root);
