import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';

const CLOSING_ACTION_TYPES = ['GO_BACK', 'POP', 'REPLACE'];

/**
 * Applies an action that closes a screen to the route that dispatched it, and ignores it if that
 * route is gone. The default router applies it to the top route, which can have changed during a
 * slow request.
 */
export function targetSourceRoute<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      if (!action.source || !CLOSING_ACTION_TYPES.includes(action.type)) {
        return router.getStateForAction(state, action, options);
      }
      return state.routes.some(({ key }) => key === action.source)
        ? router.getStateForAction(
            state,
            { ...action, target: state.key },
            options
          )
        : state;
    },
  };
}
