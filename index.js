// First, because Hermes has no `crypto` and uuid needs it.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {apiUrl} from './src/device/native/apiUrl';
import {nativeDevice as device} from './src/device/native/nativeDevice';
import {createStore} from './src/redux/store';

const store = createStore({device, apiUrl});

AppRegistry.registerComponent(name, () => () => (
  <App store={store} device={device} />
));
