import {useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ToastHost} from './src/Components/ToastHost';
import {DeviceContext} from './src/context/DeviceContext';
import {PhoneTheme} from './src/context/ThemeContext';
import type {Device} from './src/device/Device';
import {createI18n} from './src/i18n/createI18n';
import {AppNavigation} from './src/Navigation/AppNavigation';
import type {AppStore} from './src/redux/store';

interface Props {
  store: AppStore;
  device: Device;
}

export function App({store, device}: Props): ReactNode {
  const [i18n] = useState(() => createI18n(device.language()));
  const isDark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <Provider store={store}>
          <DeviceContext value={device}>
            <I18nextProvider i18n={i18n}>
              <PhoneTheme>
                <ToastHost>
                  <AppNavigation />
                </ToastHost>
              </PhoneTheme>
            </I18nextProvider>
          </DeviceContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
