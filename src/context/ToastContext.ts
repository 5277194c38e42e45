import {createRequiredContext} from './createRequiredContext';

export type ToastTone = 'success' | 'info' | 'danger';
export type Notify = (tone: ToastTone, message: string) => void;

export const [ToastContext, useNotify] =
  createRequiredContext<Notify>('ToastContext');
