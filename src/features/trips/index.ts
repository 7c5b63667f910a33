export { CurrentTripPanel } from './components/CurrentTripPanel';
export { TransactionTripRow } from './components/TransactionTripRow';
export { TripPickerSheet } from './components/TripPickerSheet';
export { useCurrentTrip, useTripCurrency } from './hooks/useTrips';
export { StatementsScreen } from './screens/StatementsScreen';
export { TripDetailScreen } from './screens/TripDetailScreen';
export { TripFormScreen } from './screens/TripFormScreen';
export { TripsScreen } from './screens/TripsScreen';
export { TripWrapUpScreen } from './screens/TripWrapUpScreen';
