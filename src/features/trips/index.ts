export { CurrentTripPanel } from './components/CurrentTripPanel';
export { OlderTripsButton } from './components/OlderTripsButton';
export { TransactionTripRow } from './components/TransactionTripRow';
export { buildTripOption } from './components/buildTripOption';
export { useCurrentTrip, useTrips } from './hooks/useTrips';
export { TripDetailScreen } from './screens/TripDetailScreen';
export { TripFormScreen } from './screens/TripFormScreen';
export { TripsScreen } from './screens/TripsScreen';
export { TripWrapUpScreen } from './screens/TripWrapUpScreen';
