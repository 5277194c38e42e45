import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFailureWords} from '../hooks/useFailureWords';
import {useIsOnline} from '../hooks/usePhoneState';
import type {Failure} from '../types/failures';
import {Notice} from './Notice';

interface Props {
  failure: Failure | null | undefined;
  onRetry(): unknown;
}

const PASSING_FAILURES: Failure['code'][] = [
  'NETWORK',
  'INTERNAL_ERROR',
  'RATE_LIMITED',
];

export function FailureNotice({failure, onRetry}: Props): ReactNode {
  const {t} = useTranslation();
  const wordsFor = useFailureWords();
  const isOnline = useIsOnline();
  // The offline banner says it better.
  if (!failure || (failure.code === 'NETWORK' && !isOnline)) {
    return null;
  }
  const isWorthRetrying = PASSING_FAILURES.includes(failure.code);
  return (
    <Notice
      tone="danger"
      icon={
        failure.code === 'SIGN_IN_LOCKED'
          ? 'lock-clock'
          : 'alert-circle-outline'
      }
      {...wordsFor(failure)}
      action={
        isWorthRetrying
          ? {label: t('common.retry'), icon: 'refresh', onPress: onRetry}
          : undefined
      }
    />
  );
}
