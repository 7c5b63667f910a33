import {
  CardProgramScreen,
  OfferDetailScreen,
  OfferWebsiteScreen,
  StudentApplicationScreen,
  StudentIdScreen,
} from '../../features/offers';
import { SLIDE_UP_OPTIONS, Stack } from '../Stack';

export const offerScreens = (
  <Stack.Group>
    <Stack.Screen name="CardProgram" component={CardProgramScreen} />
    <Stack.Screen name="StudentId" component={StudentIdScreen} />
    <Stack.Screen
      name="StudentApplication"
      component={StudentApplicationScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
    <Stack.Screen
      name="OfferWebsite"
      component={OfferWebsiteScreen}
      options={SLIDE_UP_OPTIONS}
    />
  </Stack.Group>
);
