import {
  hasLookAlikeLetter,
  isPlate,
  isSerial,
  isSerialEnding,
  normalizeIdentifier,
} from '@al-corriente/contract/identifiers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

const rules = {
  plate: (value: string) => (isPlate(value) ? null : 'invalid.plate'),
  optionalPlate: (value: string) =>
    value === '' || isPlate(value) ? null : 'invalid.plate',
  serialEnding: (value: string) =>
    lookAlikeProblem(value) ??
    (isSerialEnding(value) ? null : 'invalid.serialEnding'),
  serial: (value: string) =>
    lookAlikeProblem(value) ?? (isSerial(value) ? null : 'invalid.serial'),
};

function lookAlikeProblem(serial: string): 'invalid.lookAlikeLetter' | null {
  return hasLookAlikeLetter(serial) ? 'invalid.lookAlikeLetter' : null;
}

interface IdentifierInput {
  /** Normalised, ready to send. */
  value: string;
  field: {value: string; error?: string; onChangeText(typed: string): void};
  /** Answers whether the value is good. From then on the field shows its error. */
  check(): boolean;
}

export function useIdentifierInput(rule: keyof typeof rules): IdentifierInput {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [isChecked, setIsChecked] = useState(false);
  const value = normalizeIdentifier(typed);
  const problem = rules[rule](value);

  return {
    value,
    field: {
      value: typed,
      error: isChecked && problem ? t(problem) : undefined,
      onChangeText: setTyped,
    },
    check() {
      setIsChecked(true);
      return problem === null;
    },
  };
}
