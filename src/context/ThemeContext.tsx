import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useColorScheme} from 'react-native';
import {darkColors, lightColors, type Colors} from '../constants/theme';

const ColorsContext = createContext(lightColors);

export function PhoneTheme({children}: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}
