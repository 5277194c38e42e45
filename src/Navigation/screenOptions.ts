import type {StackNavigationOptions} from '@react-navigation/stack';

/** Each screen fills the phone and draws its own header. */
export const screenOptions: StackNavigationOptions = {
  headerShown: false,
  cardStyle: {flex: 1},
};
