"""Valid input for each operation, in which the fuzzer replaces one field at a time."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass, field

from django.utils import timezone

from curlew.annotations.tests.helpers import create_receipt_file
from curlew.cards.models import CardState
from curlew.cards.tests.helpers import HOTEL_ADDRESS
from curlew.cards.tests.token_helpers import APPLE_INPUT, GOOGLE_INPUT, create_token, open_session
from curlew.idempotency.models import IdempotencyRecord
from curlew.loads.tests.helpers import create_challenged_load
from curlew.loads.tests.low_balance.helpers import TERMS
from curlew.sends.tests.helpers import OWN_ACCOUNT, build_withdrawal
from curlew.splits.tests.helpers import create_overpaid_share
from curlew.students.tests.helpers import build_details, create_pending_id, get_date_after
from curlew.support.tests.helpers import create_case_with_attachment
from curlew.users.models import SignUpStep
from dev.fakes.funding_processor import SampleCard
from dev.seeds.main_user import MAIN_USER_EMAIL, OTHER_USER_MOBILE
from dev.testing.biometrics import BiometricKey
from dev.testing.error_reports import ERROR_REPORT
from dev.testing.factories import PASSWORD, create_login
from dev.testing.request_bodies import ADDRESS, STEP_UP
from dev.testing.sign_in import DEVICE_NAME, HARDWARE_ID, sign_in_on_new_device
from dev.testing.uploads import create_upload
from tests.fuzzing.sample_account import BANK_DETAILS, NEW_EMAIL, NEW_MOBILE, SampleAccount


@dataclass(frozen=True)
class Input:
    # The body, or the query string of a GET.
    fields: dict = field(default_factory=dict)
    path_parameter: object = None


NEW_PASSWORD = {"newPassword": "banksia-lantern-77"}
SIGN_UP = {"email": NEW_EMAIL, "mobile": NEW_MOBILE, "password": PASSWORD}
DEVICE = {"hardwareId": HARDWARE_ID, "deviceName": DEVICE_NAME}
LICENCE = {
    "documentType": "driver_licence",
    "documentNumber": "012345678",
    "licenceState": "VIC",
    "licenceCardNumber": "P1234567",
}
PAIR = {"fromCurrency": "AUD", "toCurrency": "EUR"}
RATE_TARGET = PAIR | {"targetRate": "0.62", "sellAmount": "10"}
WITHDRAWAL_SELECTION = {"currencies": ["AUD", "EUR"], "audAmount": "10"}
SPLIT_PERSON = {"mobile": "+61491570737", "name": "Priya"}
GROUP = {"name": "Flat", "members": [{"name": "Lan", "mobile": NEW_MOBILE}]}
SPLIT = {
    "title": "Dinner",
    "total": "30",
    "currency": "EUR",
    "mode": "custom",
    "participants": [
        {"mobile": OTHER_USER_MOBILE, "amount": "20"},
        {"mobile": NEW_MOBILE, "amount": "10"},
    ],
}


def _build_trip() -> dict:
    dates = {"startDate": str(get_date_after(60)), "endDate": str(get_date_after(70))}
    return dates | {"countries": ["NZ"], "budgetAUD": "2000"}


def _build_student_id() -> dict:
    return build_details() | {
        "photo": create_upload("JPEG").read(),
        "document": create_upload("PDF").read(),
    }


def _create_support_message(account: SampleAccount):
    return create_case_with_attachment(account.api).messages.get()


def _build_statement_query() -> dict:
    return {"format": "csv", "month": f"{timezone.localdate():%Y-%m}"}


PREPARATIONS: dict[str, Callable[[SampleAccount], object]] = {
    "closeAccount": lambda account: account.release_holds(),
    "correctStudentId": lambda account: create_pending_id(account.api),
    "requestMobileConfirmation": lambda account: account.update_user(mobile_confirmed_at=None),
    **dict.fromkeys(
        ["savePersonalDetails", "submitIdentityDocument"],
        lambda account: account.update_user(sign_up_step=SignUpStep.IDENTITY_DOCUMENT),
    ),
}

# By operation id, or else by the first segment of the path.
PATH_PARAMETERS: dict[str, Callable[[SampleAccount], object]] = {
    "acceptGroupInvitation": lambda account: account.create_group_invitation(),
    "activateCard": lambda account: account.create_physical_card(CardState.INACTIVE).id,
    "cancelIdempotencyKey": lambda _: "unused-key",
    "cancelShare": lambda account: account.requested_share.id,
    "changeCardPin": lambda account: account.create_physical_card(CardState.ACTIVE).id,
    "declineGroupInvitation": lambda account: account.create_group_invitation(),
    "remindGroupMember": lambda account: account.own_member.id,
    "removeGroupMember": lambda account: account.post_request("/groups", GROUP)["myMemberId"],
    "resumeCardToken": lambda account: create_token(account.card, requested_state="suspended").id,
    "card-tokens": lambda account: create_token(account.card).id,
    "cards": lambda account: account.card.id,
    "devices": lambda account: create_login(account.user).device_id,
    "disputes": lambda account: account.create_dispute().id,
    "expenses": lambda account: account.group.expenses.earliest("sort_key").id,
    "costs": lambda account: account.purchase.transaction_id,
    "funding-cards": lambda account: account.funding_card.id,
    "group-members": lambda account: account.guest.id,
    "group-payments": lambda account: account.post_request(
        f"/groups/{account.group.id}/payments", account.build_group_payment()
    )["id"],
    "groups": lambda account: account.group.id,
    "idempotency-keys": lambda account: IdempotencyRecord.objects.filter(user=account.user)[0].key,
    "loads": lambda account: create_challenged_load(account.api).id,
    "notifications": lambda account: account.user.notifications.first().id,
    "offers": lambda account: account.offer.id,
    "payees": lambda account: account.user.payees.get().id,
    "payment-approvals": lambda account: account.create_payment_approval().id,
    "provisioning-sessions": lambda account: open_session(account.api, account.card).json()["id"],
    "rate-targets": lambda account: account.post_request("/rate-targets", RATE_TARGET)["id"],
    "markSharePaid": lambda account: account.requested_share.id,
    "markShareRepaid": lambda account: create_overpaid_share(account.api, OTHER_USER_MOBILE)["id"],
    "repayShare": lambda account: create_overpaid_share(account.api, OTHER_USER_MOBILE)["id"],
    "replaceParticipant": lambda account: account.requested_share.id,
    "reportCard": lambda account: account.create_physical_card(CardState.ACTIVE).id,
    "split-shares": lambda account: account.owed_share.id,
    "splits": lambda account: account.requested_share.split_id,
    "student-id": lambda account: create_pending_id(account.api).id,
    "receipt-files": lambda account: create_receipt_file(
        account.api, f"/transactions/{account.purchase.transaction_id}"
    )["id"],
    "support-attachments": lambda account: _create_support_message(account).attachments.get().id,
    "support-cases": lambda account: _create_support_message(account).case_id,
    "support-messages": lambda account: _create_support_message(account).id,
    "transactions": lambda account: account.purchase.transaction_id,
    "trips": lambda account: account.trip.id,
}

FIXED_FIELDS: dict[str, dict] = {
    "countCash": {"currency": "EUR", "amount": "40"},
    "setPhoneTimeZone": {"timeZone": "Europe/Paris"},
    "activateCard": {"last4": "4821", "pin": "7392"},
    "addFundingCard": {"number": SampleCard.APPROVED.value, "expiry": "12/49", "cvv": "737"},
    "addGroupMember": {"name": "Lan", "mobile": NEW_MOBILE},
    "approvePayment": STEP_UP,
    "cancelCard": {"reason": "lost"},
    "changeAddress": STEP_UP | {"address": ADDRESS},
    "changeCardPin": STEP_UP | {"pin": "7392"},
    "verifyPassword": {"password": PASSWORD},
    "changePassword": NEW_PASSWORD | {"currentPassword": PASSWORD},
    "closeAccount": STEP_UP | {"bankDetails": BANK_DETAILS},
    "createDispute": {"reason": "other", "note": "The meal never came.", "amount": "1"},
    "createErrorReport": ERROR_REPORT,
    "createGroup": GROUP,
    "createPayee": {"kind": "bank", "name": "Lan", "bsb": "062000", "accountNumber": "12345678"},
    "createQuote": PAIR | {"sellAmount": "10"},
    "createRateTarget": RATE_TARGET,
    "createSend": {"mobile": OTHER_USER_MOBILE, "currency": "AUD", "amount": "10"},
    "createSplit": SPLIT,
    "createSupportCase": {"topic": "card", "text": "An ATM kept my card."},
    "createSupportMessage": {"text": "Any news?"},
    "createWithdrawalQuote": WITHDRAWAL_SELECTION,
    "addParticipant": SPLIT_PERSON,
    "renameGroup": {"name": "Flat"},
    "repayShare": STEP_UP,
    "replaceParticipant": SPLIT_PERSON,
    "fetchApplePayload": APPLE_INPUT,
    "fetchGooglePayload": GOOGLE_INPUT,
    "getRateHistory": PAIR | {"days": 30},
    "issueEmergencyCode": STEP_UP,
    "lookUpRecipient": {"mobile": OTHER_USER_MOBILE},
    "openProvisioningSession": STEP_UP,
    "orderPhysicalCard": STEP_UP | {"address": ADDRESS},
    "pollNotifications": {"cursor": "2027-01-01T00:00:00Z"},
    "registerPushToken": {"token": "ab" * 32},
    "reportCard": STEP_UP | {"reason": "skimmed", "transactionIds": [], "address": HOTEL_ADDRESS},
    "requestEmailChange": STEP_UP | {"email": NEW_EMAIL},
    "requestMobileChange": STEP_UP | {"mobile": NEW_MOBILE},
    "requestPasswordReset": {"email": MAIN_USER_EMAIL},
    "resumeCardToken": STEP_UP,
    "revealCard": STEP_UP,
    "savePersonalDetails": {"legalName": "Mia Tran", "dob": "2004-03-14", "address": ADDRESS},
    "setLowBalanceAlert": {"threshold": "50"},
    "setOwnAccount": OWN_ACCOUNT,
    "setStudentTimeZone": {"timeZone": "America/Los_Angeles"},
    "signIn": {"email": MAIN_USER_EMAIL, "password": PASSWORD, "hardwareId": HARDWARE_ID},
    "signUp": SIGN_UP,
    "submitIdentityDocument": LICENCE,
    "updateCardControls": {"dailyLimitAUD": "100"},
    "updateExpenseAnnotation": {"note": "Client dinner", "isWork": True},
    "updateGroupMember": {"name": "Lan", "mobile": NEW_MOBILE},
    "updateNotificationPreference": {"category": "rates", "isMuted": True},
    "updateTransactionAnnotation": {"note": "Client dinner", "isWork": True, "category": "other"},
}

FIELD_BUILDERS: dict[str, Callable[[SampleAccount], dict]] = {
    "addExpenseReceipt": lambda _: {"file": create_upload("JPEG").read()},
    "addTransactionReceipt": lambda _: {"file": create_upload("JPEG").read()},
    "assignCostTrip": lambda account: {"tripId": str(account.trip.id)},
    "assignGroupTrip": lambda account: {"tripId": str(account.trip.id)},
    "assignTransactionTrip": lambda account: {"tripId": str(account.trip.id)},
    "confirmEmailChange": lambda account: account.request_email_code(
        "/me/email/change", FIXED_FIELDS["requestEmailChange"]
    ),
    "confirmEmergencyCode": lambda account: {
        "code": account.post_request("/me/emergency-code", STEP_UP)["code"]
    },
    "confirmMobile": lambda account: account.request_mobile_code(),
    "correctStudentId": lambda _: _build_student_id(),
    "createExpense": lambda account: {
        **account.build_expense(),
        "id": str(uuid.uuid4()),
        "groupId": str(account.group.id),
    },
    "createLoad": lambda account: {"amount": "10", "fundingCardId": str(account.funding_card.id)},
    "createSignInChallenge": lambda account: account.sign_biometric_challenge(),
    "createSwap": lambda account: {
        "quoteId": account.post_request("/quotes", FIXED_FIELDS["createQuote"])["id"]
    },
    "createTrip": lambda _: _build_trip(),
    "createWithdrawal": lambda account: build_withdrawal(account.api, **WITHDRAWAL_SELECTION),
    "dismissBooking": lambda account: {"costId": str(account.purchase.transaction_id)},
    "downloadExpenseExport": lambda _: _build_statement_query(),
    "setAutoTopUp": lambda account: (
        STEP_UP | TERMS | {"fundingCardId": str(account.funding_card.id)}
    ),
    "downloadStatement": lambda _: _build_statement_query(),
    "enrolBiometricKey": lambda _: {"publicKey": BiometricKey().public_key, "password": PASSWORD},
    "getClosureOutcome": lambda account: {"outcomeToken": account.close_account()},
    "getExpenseExportFile": lambda _: _build_statement_query(),
    "getStatementFile": lambda _: _build_statement_query(),
    "listDisputes": lambda account: {"caseId": str(account.create_dispute().case_id)},
    "listExpenses": lambda account: {"groupId": str(account.group.id)},
    "recordGroupPayment": lambda account: account.build_group_payment(),
    "refreshTokens": lambda _: {
        "refreshToken": sign_in_on_new_device(MAIN_USER_EMAIL)["refreshToken"]
    },
    "resendCode": lambda account: account.request_email_code("/auth/signup", SIGN_UP),
    "resetPassword": lambda account: {
        **account.request_email_code("/auth/password-reset", {"email": MAIN_USER_EMAIL}),
        **NEW_PASSWORD,
        "documentNumber": account.user.document_number,
    },
    "sendGroupPayment": lambda account: account.build_group_payment() | STEP_UP,
    "signInWithBiometrics": lambda account: account.sign_biometric_challenge(),
    "submitStudentId": lambda _: _build_student_id(),
    "updateExpense": lambda account: account.build_expense() | {"version": 1},
    "updateTrip": lambda _: _build_trip(),
    "verifyCode": lambda account: account.request_email_code("/auth/signup", SIGN_UP) | DEVICE,
}


def prepare_valid_input(account: SampleAccount, operation_id: str, path: str) -> Input:
    """Create the records that the operation needs, and return input that refers to them."""
    if operation_id in PREPARATIONS:
        PREPARATIONS[operation_id](account)
    if operation_id in FIELD_BUILDERS:
        fields = FIELD_BUILDERS[operation_id](account)
    else:
        fields = FIXED_FIELDS.get(operation_id, {})
    if "{" not in path:
        return Input(fields)
    build_parameter = PATH_PARAMETERS.get(operation_id) or PATH_PARAMETERS[path.split("/")[1]]
    return Input(fields, build_parameter(account))
