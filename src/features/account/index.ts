export { SessionEndNotice } from './components/SessionEndNotice';
export { SignOutButton } from './components/SignOutButton';
export {
  CurrentUserContext,
  useCurrentUser,
  useCurrentUserQuery,
} from './hooks/useCurrentUser';
export { useSignOut } from './hooks/useSignOut';
export {
  usePrefetchSupportContact,
  useSupportContact,
} from './hooks/useSupportContact';
