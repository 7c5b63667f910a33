export { OfferDetailScreen } from './screens/OfferDetailScreen';
export { OffersScreen } from './screens/OffersScreen';
export { OfferWebsiteScreen } from './screens/OfferWebsiteScreen';
