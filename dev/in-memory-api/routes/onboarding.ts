import { defineRoute } from '../defineRoute';

export const onboardingRoutes = [
  defineRoute('put', '/me/personal-details', ({ body, state }) => {
    state.user = { ...state.user, ...body, signUpStep: 'identity_document' };
    return state.user;
  }),
  defineRoute('post', '/me/identity-document', ({ state }) => {
    state.user = { ...state.user, signUpStep: 'complete' };
    return state.user;
  }),
];
