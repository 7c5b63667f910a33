import {
  NewMessageScreen,
  SupportCaseScreen,
  SupportCasesScreen,
  SupportPhotoScreen,
} from '../features/help';
import { CaseDisputes } from '../features/transactions';
import { Stack } from './Stack';

/** Every signed-in user can reach these, verified or not. */
export const messageScreens = (
  <Stack.Group>
    <Stack.Screen name="SupportCases" component={SupportCasesScreen} />
    <Stack.Screen name="NewMessage" component={NewMessageScreen} />
    <Stack.Screen
      name="SupportCase"
      // Another case opens its own screen, instead of inheriting this one's draft.
      getId={({ params }) => params.caseId}
    >
      {(props) => <SupportCaseScreen {...props} CaseDisputes={CaseDisputes} />}
    </Stack.Screen>
    <Stack.Screen name="SupportPhoto" component={SupportPhotoScreen} />
  </Stack.Group>
);
