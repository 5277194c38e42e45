import type {
  Camera,
  Device,
  Files,
  KeyValueStorage,
  Signal,
} from '../../src/device/Device';
import type {StandInPhone} from './StandInPhone';

/** The parts that draw something, which differ between the browser and Jest. */
export type DrawnParts = Pick<
  Device,
  'CheckoutBrowser' | 'captureView' | 'language'
> &
  Pick<Camera, 'Viewfinder'>;

function write(phone: StandInPhone, key: string, value: string): void {
  if (phone.conditions.disk === 'full') {
    throw new Error('No space left on the phone');
  }
  phone.disk.set(key, value);
}

function standInStorage(phone: StandInPhone): KeyValueStorage {
  return {
    async getItem(key) {
      if (phone.conditions.disk === 'unreadable') {
        throw new Error('The storage cannot be read');
      }
      return phone.disk.get(key) ?? null;
    },
    setItem: async (key, value) => write(phone, key, value),
    removeItem: async key => phone.disk.delete(key),
  };
}

/** A file's URI is a data URI that holds its bytes. */
function standInFiles(phone: StandInPhone): Files {
  const uriOf = (name: string): string => phone.disk.get(`file:${name}`) ?? '';
  return {
    keep: async (temporaryUri, name) =>
      write(phone, `file:${name}`, temporaryUri),
    discard: async () => {},
    uriOf,
    exists: async name => uriOf(name) !== '',
    remove: async name => phone.disk.delete(`file:${name}`),
    async appendPhoto(form, field, name) {
      const photo = await fetch(uriOf(name));
      form.append(field, await photo.blob(), name);
    },
  };
}

function standInSignal(phone: StandInPhone, isOn: () => boolean): Signal {
  return {
    watch(listener) {
      let wasOn = isOn();
      listener(wasOn);
      return phone.subscribe(() => {
        if (isOn() !== wasOn) {
          wasOn = isOn();
          listener(wasOn);
        }
      });
    },
  };
}

export function createStandInDevice(
  phone: StandInPhone,
  {Viewfinder, ...drawnParts}: DrawnParts,
): Device {
  const {disk, outputs} = phone;
  return {
    ...drawnParts,
    printer: {
      async print(paper) {
        if (phone.conditions.printer === 'sent') {
          phone.record(outputs.printed, paper);
        }
        return phone.conditions.printer;
      },
      makePdf: async paper =>
        `data:text/html;charset=utf-8,${encodeURIComponent(paper.html)}`,
    },
    camera: {
      requestAccess: async () => phone.conditions.camera,
      checkAccess: async () => phone.conditions.camera,
      Viewfinder,
    },
    photoLibrary: {
      async save(uri) {
        if (phone.conditions.photoLibrary === 'denied') {
          return 'denied';
        }
        phone.record(outputs.photos, uri);
        return 'saved';
      },
    },
    files: standInFiles(phone),
    sharing: {share: async file => phone.record(outputs.shared, file)},
    storage: standInStorage(phone),
    tokenVault: {
      read: async () => disk.get('keychain') ?? null,
      write: async token => disk.set('keychain', token),
      clear: async () => disk.delete('keychain'),
    },
    network: standInSignal(phone, () => phone.conditions.network === 'online'),
    foreground: standInSignal(
      phone,
      () => phone.conditions.app === 'foreground',
    ),
    backButton: {
      takeOver(onPress) {
        phone.pressBack = onPress;
        return () => {
          phone.pressBack = undefined;
        };
      },
    },
    haptics: {tap: () => phone.record(outputs.events, 'haptic')},
    clipboard: {copy: text => phone.record(outputs.copied, text)},
    openSettings: async () => phone.record(outputs.events, 'opened Settings'),
  };
}
