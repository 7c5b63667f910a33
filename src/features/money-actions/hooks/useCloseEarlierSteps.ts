import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackRoutes } from '../../../navigation/routes';
import type { MoneyAction } from './useMoneyAction';

type RouteNames = readonly (keyof StackRoutes)[];

/** Returns the navigation action that removes `routeNames` from below the current screen. */
export function closeSteps(routeNames: RouteNames) {
  return (state: NavigationState) => {
    const routes = state.routes.filter((route) =>
      routeNames.every((name) => name !== route.name)
    );
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}

/** Closes a flow's earlier steps while its outcome is unknown, so that Back cannot repeat it. */
export function useCloseEarlierSteps(
  action: MoneyAction,
  routeNames: RouteNames
): void {
  const navigation = useNavigation();
  const isOutcomeUnknown = action.status === 'checking';
  useEffect(() => {
    if (isOutcomeUnknown) {
      navigation.dispatch(closeSteps(routeNames));
    }
  }, [isOutcomeUnknown, navigation, routeNames]);
}
