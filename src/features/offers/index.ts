export { usePrefetchStudentId } from './hooks/useStudentIdStatus';
export { useStudentTimeZoneReport } from './hooks/useStudentTimeZoneReport';
export { CardProgramScreen } from './screens/CardProgramScreen';
export { OfferDetailScreen } from './screens/OfferDetailScreen';
export { OffersScreen } from './screens/OffersScreen';
export { OfferWebsiteScreen } from './screens/OfferWebsiteScreen';
export { StudentApplicationScreen } from './screens/StudentApplicationScreen';
export { StudentIdScreen } from './screens/StudentIdScreen';
