export { DisputeNotice } from './components/DisputeNotice';
export { ReportProblemButton } from './components/ReportProblemButton';
export { ReportProblemScreen } from './screens/ReportProblemScreen';
