export { buildTripOption } from './components/buildTripOption';
export { CostTripPanel } from './components/CostTripPanel';
export { CurrentTripPanel } from './components/CurrentTripPanel';
export { OlderTripsButton } from './components/OlderTripsButton';
export { TransactionTripRow } from './components/TransactionTripRow';
export { TripPickerSheet } from './components/TripPickerSheet';
export { usePhoneTimeZoneReport } from './hooks/usePhoneTimeZoneReport';
export {
  useActiveOrNextTrip,
  useCurrentTrip,
  useNextTrip,
  useTripCurrency,
  useTrips,
} from './hooks/useTrips';
export { CountCashScreen } from './screens/CountCashScreen';
export { TripDetailScreen } from './screens/TripDetailScreen';
export { TripFormScreen } from './screens/TripFormScreen';
export { TripsScreen } from './screens/TripsScreen';
export { TripWrapUpScreen } from './screens/TripWrapUpScreen';
