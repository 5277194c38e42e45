import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {shallowEqual} from 'react-redux';
import {toFailure} from '../service/failures';
import type {Failure} from '../types/failures';
import {useOneAtATime} from './useOneAtATime';
import {useIsOnline} from './usePhoneState';

interface Submission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** Goes away when the values that it was about are edited. */
  failure: Failure | null;
}

/** Sends a form to the server, once at a time, whether from its button, the keyboard or Retry. */
export function useSubmit<Values, Answer>(
  values: Values,
  send: (values: Values) => Promise<Answer>,
  onAnswer?: (answer: Answer) => void,
): Submission {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [refusal, setRefusal] = useState<{
    values: Values;
    failure: Failure;
  } | null>(null);

  const [submit, isSubmitting] = useOneAtATime(async () => {
    if (!isOnline) {
      return;
    }
    Keyboard.dismiss();
    setRefusal(null);
    try {
      const answer = await send(values);
      // A slow answer must not pull back someone who has left.
      if (navigation.isFocused()) {
        onAnswer?.(answer);
      }
    } catch (error) {
      setRefusal({values, failure: toFailure(error)});
    }
  });

  return {
    submit,
    isSubmitting,
    failure:
      refusal && shallowEqual(refusal.values, values) ? refusal.failure : null,
  };
}
