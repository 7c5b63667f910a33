import { defineRoute } from '../defineRoute';
import { ONE_TIME_CODE } from './signIn';

export const onboardingRoutes = [
  defineRoute('post', '/auth/signup', () => ONE_TIME_CODE),
  defineRoute('put', '/me/personal-details', ({ body, state }) => {
    state.user = { ...state.user, ...body, signUpStep: 'identity_document' };
    return state.user;
  }),
  defineRoute('post', '/me/identity-document', ({ state }) => {
    state.user = {
      ...state.user,
      signUpStep: 'complete',
      kycState: 'pending',
      remainingResubmissionCount: 0,
    };
    return state.user;
  }),
];
