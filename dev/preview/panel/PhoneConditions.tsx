import type {ReactNode} from 'react';
import type {Conditions, StandInPhone} from '../../device/StandInPhone';
import {Choice} from './Choice';

const choices: {[Name in keyof Conditions]: Conditions[Name][]} = {
  network: ['online', 'offline'],
  app: ['foreground', 'background'],
  camera: ['granted', 'denied', 'absent'],
  photoLibrary: ['granted', 'denied'],
  printer: ['sent', 'cancelled', 'failed'],
  disk: ['fine', 'full', 'unreadable'],
};

export function PhoneConditions({phone}: {phone: StandInPhone}): ReactNode {
  return (Object.keys(choices) as (keyof Conditions)[]).map(name => (
    <Choice
      key={name}
      label={name}
      options={choices[name]}
      value={phone.conditions[name]}
      onChange={value => phone.set({[name]: value})}
    />
  ));
}
