import {CommonActions, useNavigation} from '@react-navigation/native';
import type {CitizenRoutes, StaffRoutes} from '../types/routes';

type Routes = CitizenRoutes & StaffRoutes;

/** Opens a fresh screen with only the home screen behind it, so that Back cannot return to a finished step. */
export function useOpenOverHome(): <Name extends keyof Routes>(
  name: Name,
  params?: Routes[Name],
) => void {
  const navigation = useNavigation();
  return (name, params) =>
    navigation.dispatch(({routes}) => {
      // Its key keeps the home screen mounted.
      const home = routes
        .slice(0, 1)
        .map(route => ({key: route.key, name: route.name}));
      return CommonActions.reset({index: 1, routes: [...home, {name, params}]});
    });
}
