import type {Device} from '../device/Device';
import {createRequiredContext} from './createRequiredContext';

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('DeviceContext');
