import type {Shift} from '../redux/staffSlice';
import {createRequiredContext} from './createRequiredContext';

/** The clerk and the centre, which every staff screen can count on. */
export const [ShiftContext, useShift] =
  createRequiredContext<Shift>('ShiftContext');
