import type {ReactNode} from 'react';
import {formatAmount} from '../lib/money';
import {AppText} from './AppText';

interface Props {
  cents: number;
  variant?: 'amount' | 'headline';
}

export function Amount({cents, variant = 'amount'}: Props): ReactNode {
  return (
    <AppText variant={variant} maxFontSizeMultiplier={1.4}>
      {formatAmount(cents)}{' '}
      <AppText variant="strong" color="muted">
        MXN
      </AppText>
    </AppText>
  );
}
