import {BackHandler} from 'react-native';
import type {BackButton} from '../Device';

export const backButton: BackButton = {
  takeOver(onPress) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        // Handled, so the navigator does not go back as well.
        return true;
      },
    );
    return () => subscription.remove();
  },
};
