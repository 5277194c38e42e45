import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {createStore} from '../../src/redux/store';
import {createStandInDevice} from '../device/createStandInDevice';
import {StandInPhone} from '../device/StandInPhone';
import {captureSvg} from './captureSvg';
import {CheckoutFrame} from './CheckoutFrame';
import {DrawnViewfinder} from './DrawnViewfinder';

declare global {
  interface Window {
    /** For the panel beside the preview, and for browser tests. */
    phone: StandInPhone;
  }
}

window.phone = new StandInPhone({
  get: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: key => localStorage.removeItem(key),
});

const device = createStandInDevice(window.phone, {
  Viewfinder: DrawnViewfinder,
  CheckoutBrowser: CheckoutFrame,
  captureView: captureSvg,
  language: () =>
    new URLSearchParams(location.search).get('language') ??
    navigator.language.slice(0, 2),
});
const store = createStore({device, apiUrl: `${location.origin}/api`});

AppRegistry.registerComponent(name, () => () => (
  <App store={store} device={device} />
));
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
