import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {
  CheckoutBrowserProps,
  ViewfinderProps,
} from '../../../src/device/Device';
import {selectIsLaunched} from '../../../src/redux/phoneSlice';
import type {RootState} from '../../../src/redux/rootReducer';
import {saveNow} from '../../../src/redux/saveNow';
import {signIn} from '../../../src/redux/sessionThunks';
import {createStore} from '../../../src/redux/store';
import {api} from '../../../src/service/api';
import {createStandInDevice} from '../../device/createStandInDevice';
import {StandInPhone, type Conditions} from '../../device/StandInPhone';
import {sampleClerks} from '../../samples/accounts';

export const photoUri = `data:image/jpeg;base64,${btoa('\xff\xd8\xff\xe0 a photo \xff\xd9')}`;

function Viewfinder({ref}: ViewfinderProps) {
  useImperativeHandle(ref, () => ({takePhoto: async () => photoUri}));
  return null;
}

/** A test plays the hosted page by firing this view's `return` and `error` events. */
function CheckoutBrowser(props: CheckoutBrowserProps) {
  return <View accessible role="document" {...props} />;
}

export interface LaunchOptions {
  disk?: Map<string, string>;
  conditions?: Partial<Conditions>;
  language?: string;
}

export type TestPhone = Awaited<ReturnType<typeof launchStore>>;

const stops: (() => void)[] = [];

// Ends the timers of every store that a test launched.
afterEach(() => stops.splice(0).forEach(stop => stop()));

/** The app's store, without screens, on an in-memory phone. */
export async function launchStore(apiUrl: string, options: LaunchOptions = {}) {
  const {
    disk = new Map<string, string>(),
    conditions = {},
    language = 'en',
  } = options;
  const phone = new StandInPhone(disk);
  phone.set(conditions);
  const device = createStandInDevice(phone, {
    Viewfinder,
    CheckoutBrowser,
    captureView: async () => 'data:image/png;base64,',
    language: () => language,
  });
  const store = createStore({device, apiUrl});

  function until(holds: (state: RootState) => unknown) {
    return new Promise<void>(resolve => {
      const check = () => holds(store.getState()) && resolve();
      store.subscribe(check);
      check();
    });
  }

  function stop() {
    phone.set({network: 'offline'});
    store.dispatch(api.util.resetApiState());
  }

  stops.push(stop);
  await until(selectIsLaunched);

  return {
    store,
    device,
    disk,
    outputs: phone.outputs,
    until,
    pressBack: () => phone.pressBack(),
    set: (changes: Partial<Conditions>) => phone.set(changes),
    signIn: ({username, password, centreId} = sampleClerks.north1) =>
      store.dispatch(signIn({username, password, centreId})),
    fileNames: () => [...disk.keys()].filter(key => key.startsWith('file:')),

    /** Closes the app, and answers with the disk to launch it from again. */
    async close() {
      await store.dispatch(saveNow('staff'));
      const left = new Map(disk);
      left.delete('conditions');
      stop();
      return left;
    },
  };
}
