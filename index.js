import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import App from './src/App';
import { createNativePlatform, registerPushHandlers } from './src/platform';

const platform = createNativePlatform();
const Root = () => <App platform={platform} />;

// Android delivers frames and taps while no component is mounted.
registerPushHandlers();
AppRegistry.registerComponent(appName, () => Root);
