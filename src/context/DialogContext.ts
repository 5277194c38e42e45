import {createRequiredContext} from './createRequiredContext';

export interface Question {
  title: string;
  message: string;
  yes: string;
  /** Left out when there is only something to acknowledge. */
  no?: string;
  isDestructive?: boolean;
}

/** Shows a dialog, and answers true for `yes`. Aborting `withdrawal` closes it as a no. */
export type Ask = (
  question: Question,
  withdrawal?: AbortSignal,
) => Promise<boolean>;

export const [DialogContext, useAsk] =
  createRequiredContext<Ask>('DialogContext');
