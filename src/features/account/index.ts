export { ConfirmMobilePrompt } from './components/ConfirmMobilePrompt';
export { ResetRestrictionNotice } from './components/ResetRestrictionNotice';
export { SessionEndNotice } from './components/SessionEndNotice';
export { SignOutButton } from './components/SignOutButton';
export { SuspensionNotice } from './components/SuspensionNotice';
export {
  CurrentUserContext,
  useCurrentUser,
  useCurrentUserQuery,
} from './hooks/useCurrentUser';
export { usePricing } from './hooks/usePricing';
export { useRestrictionEnd } from './hooks/useRestrictionEnd';
export { useSignOut } from './hooks/useSignOut';
