import type {IconName} from './icons';

/** Something that a button offers. */
export interface Action {
  label: string;
  icon?: IconName;
  /** While a promise from this is pending, the button is busy. */
  onPress(): unknown;
}
