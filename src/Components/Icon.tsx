import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactNode} from 'react';
import type {ColorName} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import type {IconName} from '../types/icons';

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Hidden from screen readers: a word always goes with it. */
export function Icon({name, color = 'text', size = 22}: Props): ReactNode {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
    />
  );
}
