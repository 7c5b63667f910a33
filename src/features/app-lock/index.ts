export { AppLockProvider } from './components/AppLockProvider';
