import {useTranslation} from 'react-i18next';
import english from '../i18n/en.json';
import {formatTime} from '../lib/dates';
import {isKeyOf} from '../lib/isKeyOf';
import type {Failure} from '../types/failures';

interface Words {
  title: string;
  message: string;
}

const MINUTE_MS = 60_000;

/** Rounded up, so that trying again at the minute shown works. */
function firstFreeMinute(lockedUntil: string): string {
  return formatTime(
    new Date(
      Math.ceil(Date.parse(lockedUntil) / MINUTE_MS) * MINUTE_MS,
    ).toISOString(),
  );
}

/** Words a failure from its code, with general words for a code that has none of its own. */
export function useFailureWords(): (failure: Failure) => Words {
  const {t} = useTranslation();
  return ({code, lockedUntil}) => {
    const known = isKeyOf(english.failures, code) ? code : 'INTERNAL_ERROR';
    const time = lockedUntil && firstFreeMinute(lockedUntil);
    return {
      title: t(`failures.${known}.title`),
      message: t(`failures.${known}.message`, {time}),
    };
  };
}
