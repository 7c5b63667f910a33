import {
  ActivateCardScreen,
  CardControlsScreen,
  CardSecuredScreen,
  CardStatusScreen,
  ChangePinScreen,
  DailyLimitScreen,
  OrderCardScreen,
  PaymentApprovalScreen,
  PhoneWalletsScreen,
  ReplaceCardScreen,
  SecureCardScreen,
  WalletGuideScreen,
} from '../features/cards';
import { CashbackScreen } from '../features/cashback';
import { ExpenseExportScreen, StatementsScreen } from '../features/exports';
import { SplitOverviewScreen } from '../features/groups';
import { HelpScreen, PricingScreen } from '../features/help';
import { WalletDetailScreen } from '../features/home';
import {
  AutoTopUpScreen,
  EditAutoTopUpScreen,
  EditLowBalanceAlertScreen,
  FundingCardsScreen,
  LoadReceiptScreen,
  LoadScreen,
  LoadStatusScreen,
} from '../features/load';
import {
  InboxScreen,
  NotificationPreferencesScreen,
} from '../features/notifications';
import {
  CardProgramScreen,
  MyOffersScreen,
  OfferDetailScreen,
  OfferWebsiteScreen,
  StudentApplicationScreen,
  StudentIdScreen,
} from '../features/offers';
import { PriceCheckScreen, PriceCurrencyScreen } from '../features/price-check';
import { CreateRateTargetScreen, RateTargetsScreen } from '../features/rates';
import {
  AddPayeeScreen,
  MyCodeScreen,
  OwnAccountScreen,
  PayeesScreen,
  ScanCodeScreen,
  SendAmountScreen,
  SendByCodeScreen,
  SendReceiptScreen,
  SendReviewScreen,
  SendScreen,
  WithdrawReceiptScreen,
  WithdrawReviewScreen,
  WithdrawScreen,
} from '../features/send';
import {
  AppearanceScreen,
  ChangeAddressScreen,
  ChangeContactScreen,
  ChangePasswordScreen,
  CloseAccountScreen,
  ClosureBankDetailsScreen,
  ClosureReviewScreen,
  ConfirmMobileScreen,
  ContactCodeScreen,
  EmergencyCodeScreen,
  PersonalDetailsScreen,
  SecurityScreen,
} from '../features/settings';
import {
  AddParticipantScreen,
  CreateSplitScreen,
  PayShareScreen,
  RepayShareScreen,
  ShareReceiptScreen,
  SplitDetailScreen,
  SplitReviewScreen,
} from '../features/splits';
import { SwapReceiptScreen, SwapScreen } from '../features/swap';
import {
  CreateDisputeScreen,
  DisputeScreen,
  EditNoteScreen,
  ReceiptFilesScreen,
  ReceiptPhotoScreen,
  ReleaseHoldScreen,
  ReportPaymentsScreen,
  TransactionDetailScreen,
  TransactionsScreen,
} from '../features/transactions';
import {
  CountCashScreen,
  TransactionTripRow,
  TripDetailScreen,
  TripFormScreen,
  TripWrapUpScreen,
  TripsScreen,
} from '../features/trips';
import { groupScreens } from './groupScreens';
import { messageScreens } from './messageScreens';
import { NAVIGATOR_PROPS, SLIDE_UP_OPTIONS, Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

const pushedScreens = (
  <Stack.Group>
    <Stack.Screen name="WalletDetail" component={WalletDetailScreen} />
    <Stack.Screen name="AutoTopUp" component={AutoTopUpScreen} />
    <Stack.Screen name="FundingCards" component={FundingCardsScreen} />
    <Stack.Screen name="Cashback" component={CashbackScreen} />
    <Stack.Screen name="SendAmount" component={SendAmountScreen} />
    <Stack.Screen
      name="SendByCode"
      component={SendByCodeScreen}
      // A second link opens its own screen, instead of changing the recipient of an open form.
      getId={({ params }) => JSON.stringify(params)}
    />
    <Stack.Screen name="SendReview" component={SendReviewScreen} />
    <Stack.Screen name="Payees" component={PayeesScreen} />
    <Stack.Screen name="AddPayee" component={AddPayeeScreen} />
    <Stack.Screen name="MyCode" component={MyCodeScreen} />
    <Stack.Screen name="OwnAccount" component={OwnAccountScreen} />
    <Stack.Screen name="WithdrawReview" component={WithdrawReviewScreen} />
    <Stack.Screen name="Splits" component={SplitOverviewScreen} />
    <Stack.Screen name="SplitReview" component={SplitReviewScreen} />
    <Stack.Screen name="SplitDetail" component={SplitDetailScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen
      name="NotificationPreferences"
      component={NotificationPreferencesScreen}
    />
    <Stack.Screen name="CardStatus" component={CardStatusScreen} />
    <Stack.Screen name="CardControls" component={CardControlsScreen} />
    <Stack.Screen name="DailyLimit" component={DailyLimitScreen} />
    <Stack.Screen name="PhoneWallets" component={PhoneWalletsScreen} />
    <Stack.Screen name="WalletGuide" component={WalletGuideScreen} />
    <Stack.Screen name="OrderCard" component={OrderCardScreen} />
    <Stack.Screen name="ActivateCard" component={ActivateCardScreen} />
    <Stack.Screen name="ChangePin" component={ChangePinScreen} />
    <Stack.Screen name="ReportPayments" component={ReportPaymentsScreen} />
    <Stack.Screen name="ReplaceCard" component={ReplaceCardScreen} />
    <Stack.Screen name="Transactions" component={TransactionsScreen} />
    <Stack.Screen name="TransactionDetail">
      {(props) => (
        <TransactionDetailScreen {...props} TripRow={TransactionTripRow} />
      )}
    </Stack.Screen>
    <Stack.Screen name="ReceiptFiles" component={ReceiptFilesScreen} />
    <Stack.Screen name="ReceiptPhoto" component={ReceiptPhotoScreen} />
    <Stack.Screen name="CreateDispute" component={CreateDisputeScreen} />
    <Stack.Screen name="ReleaseHold" component={ReleaseHoldScreen} />
    <Stack.Screen
      name="Dispute"
      component={DisputeScreen}
      getId={({ params }) => params.disputeId}
    />
    <Stack.Screen name="Trips" component={TripsScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    <Stack.Screen name="TripWrapUp" component={TripWrapUpScreen} />
    <Stack.Screen name="Statements" component={StatementsScreen} />
    <Stack.Screen name="ExpenseExport" component={ExpenseExportScreen} />
    <Stack.Screen name="PriceCheck" component={PriceCheckScreen} />
    <Stack.Screen name="RateTargets" component={RateTargetsScreen} />
    <Stack.Screen name="CardProgram" component={CardProgramScreen} />
    <Stack.Screen name="StudentId" component={StudentIdScreen} />
    <Stack.Screen name="MyOffers" component={MyOffersScreen} />
    <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="Pricing" component={PricingScreen} />
    <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
    <Stack.Screen name="ChangeAddress" component={ChangeAddressScreen} />
    <Stack.Screen name="ChangeContact" component={ChangeContactScreen} />
    <Stack.Screen name="ConfirmMobile" component={ConfirmMobileScreen} />
    <Stack.Screen name="ContactCode" component={ContactCodeScreen} />
    <Stack.Screen name="Security" component={SecurityScreen} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="EmergencyCode" component={EmergencyCodeScreen} />
    <Stack.Screen name="CloseAccount" component={CloseAccountScreen} />
    <Stack.Screen
      name="ClosureBankDetails"
      component={ClosureBankDetailsScreen}
    />
    <Stack.Screen name="ClosureReview" component={ClosureReviewScreen} />
  </Stack.Group>
);

const slideUpScreens = (
  <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
    <Stack.Screen name="Swap" component={SwapScreen} />
    <Stack.Screen name="SwapReceipt" component={SwapReceiptScreen} />
    <Stack.Screen name="Load" component={LoadScreen} />
    <Stack.Screen name="LoadStatus" component={LoadStatusScreen} />
    <Stack.Screen name="LoadReceipt" component={LoadReceiptScreen} />
    <Stack.Screen name="Send" component={SendScreen} />
    <Stack.Screen name="SendReceipt" component={SendReceiptScreen} />
    <Stack.Screen name="Withdraw" component={WithdrawScreen} />
    <Stack.Screen name="WithdrawReceipt" component={WithdrawReceiptScreen} />
    <Stack.Screen name="ScanCode" component={ScanCodeScreen} />
    <Stack.Screen name="CreateSplit" component={CreateSplitScreen} />
    <Stack.Screen name="PayShare" component={PayShareScreen} />
    <Stack.Screen name="RepayShare" component={RepayShareScreen} />
    <Stack.Screen name="AddParticipant" component={AddParticipantScreen} />
    <Stack.Screen name="ShareReceipt" component={ShareReceiptScreen} />
    <Stack.Screen name="PaymentApproval" component={PaymentApprovalScreen} />
    <Stack.Screen name="SecureCard" component={SecureCardScreen} />
    <Stack.Screen name="CardSecured" component={CardSecuredScreen} />
    <Stack.Screen name="EditNote" component={EditNoteScreen} />
    <Stack.Screen name="CountCash" component={CountCashScreen} />
    <Stack.Screen name="TripForm" component={TripFormScreen} />
    <Stack.Screen name="PriceCurrency" component={PriceCurrencyScreen} />
    <Stack.Screen name="EditAutoTopUp" component={EditAutoTopUpScreen} />
    <Stack.Screen
      name="EditLowBalanceAlert"
      component={EditLowBalanceAlertScreen}
    />
    <Stack.Screen name="CreateRateTarget" component={CreateRateTargetScreen} />
    <Stack.Screen
      name="StudentApplication"
      component={StudentApplicationScreen}
    />
    <Stack.Screen name="OfferWebsite" component={OfferWebsiteScreen} />
  </Stack.Group>
);

export function VerifiedStack() {
  return (
    <Stack.Navigator {...NAVIGATOR_PROPS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {pushedScreens}
      {groupScreens}
      {messageScreens}
      {slideUpScreens}
    </Stack.Navigator>
  );
}
