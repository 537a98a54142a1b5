import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import App from '../../src/App';
import { createStandInPlatform } from '../standIns/createStandInPlatform';
import { createBrowserDevice } from './createBrowserDevice';

async function startApp() {
  const device = await createBrowserDevice();
  const platform = createStandInPlatform(device, '/api');
  const Root = () => <App platform={platform} />;

  // The preview's controls and the browser tests operate the device through this global.
  window.device = device;
  AppRegistry.registerComponent(appName, () => Root);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
}

startApp();
