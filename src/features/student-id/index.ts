export { StudentIdDataLoader } from './components/StudentIdDataLoader';
export { StudentIdNotice } from './components/StudentIdNotice';
export { StudentIdStatePill } from './components/StudentIdStatePill';
export { useCurrentStudentId } from './hooks/useCurrentStudentId';
export { StudentApplicationScreen } from './screens/StudentApplicationScreen';
export { StudentIdScreen } from './screens/StudentIdScreen';
