import {createRequiredContext} from './createRequiredContext';

export interface Question {
  title: string;
  message: string;
  yes: string;
  /** Left out when there is only something to acknowledge. */
  no?: string;
  isDestructive?: boolean;
}

/** Shows a dialog, and answers true for `yes`. */
export type Ask = (question: Question) => Promise<boolean>;

export const [DialogContext, useAsk] =
  createRequiredContext<Ask>('DialogContext');
