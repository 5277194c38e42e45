import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {DialogHost} from '../Components/DialogHost';
import {ShiftContext} from '../context/ShiftContext';
import {useColors} from '../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectIsLaunched} from '../redux/phoneSlice';
import {recordTouch} from '../redux/sessionThunks';
import {selectSessionEnding, selectShift} from '../redux/staffSlice';
import {LaunchScreen} from '../Screens/Home/LaunchScreen';
import {CitizenStack} from './CitizenStack';
import {IdleGuard} from './IdleGuard';
import {StaffStack} from './StaffStack';

const atSignIn = {index: 1, routes: [{name: 'Home'}, {name: 'StaffSignIn'}]};

/** Signing in or out swaps the whole stack and its dialogs, so Back never crosses from one to the other. */
export function AppNavigation(): ReactNode {
  const dispatch = useAppDispatch();
  const isLaunched = useAppSelector(selectIsLaunched);
  const shift = useAppSelector(selectShift);
  const hasSessionEnded = useAppSelector(selectSessionEnding) !== null;
  const theme = {
    ...DefaultTheme,
    colors: {...DefaultTheme.colors, background: useColors().page},
  };

  if (!isLaunched) {
    return <LaunchScreen />;
  }
  if (!shift) {
    return (
      <DialogHost>
        <NavigationContainer
          theme={theme}
          initialState={hasSessionEnded ? atSignIn : undefined}>
          <CitizenStack />
        </NavigationContainer>
      </DialogHost>
    );
  }
  return (
    <ShiftContext value={shift}>
      <IdleGuard>
        <DialogHost>
          <NavigationContainer
            theme={theme}
            // A screen reader presses without touching, so moving between screens counts as a touch.
            onStateChange={() => dispatch(recordTouch())}>
            <StaffStack />
          </NavigationContainer>
        </DialogHost>
      </IdleGuard>
    </ShiftContext>
  );
}
