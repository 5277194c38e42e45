import type {Device} from '../device/Device';

/** What an entry point hands to the app. */
export interface Environment {
  device: Device;
  apiUrl: string;
}
