import { CommonActions } from '@react-navigation/native';
import type { NavigationState } from '@react-navigation/native';
import type { StackRoutes } from '../../navigation/routes';

const EARLIER_STEP_ROUTE_NAMES: string[] = [
  'Send',
  'SendAmount',
  'SendByCode',
] satisfies (keyof StackRoutes)[];

/** Returns the navigation action that removes the steps before the review from `state`. */
export function closeEarlierSteps(state: NavigationState) {
  const routes = state.routes.filter(
    ({ name }) => !EARLIER_STEP_ROUTE_NAMES.includes(name)
  );
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
