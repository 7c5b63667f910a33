"""Every id that an operation in openapi.yaml takes is rejected if it belongs to another user."""

import uuid

import pytest

from config.tests.api_operations import OPERATIONS
from config.tests.user_records import UserRecords
from curlew.account_closure.tests.helpers import BANK_DETAILS
from curlew.cards.tests.helpers import PHYSICAL_LAST4, PIN
from curlew.cards.tests.token_helpers import APPLE_INPUT, GOOGLE_INPUT
from curlew.groups.tests.helpers import DINNER
from curlew.trips.tests.helpers import JAPAN_TRIP
from dev.testing.biometrics import BiometricKey
from dev.testing.request_bodies import ADDRESS
from dev.testing.uploads import create_upload

CODE = "123456"
# An offer belongs to the catalogue, and not to a user.
CATALOGUE_OPERATION_IDS = {
    "getOffer",
    "markOfferUnused",
    "markOfferUsed",
    "saveOffer",
    "unsaveOffer",
}
# Keys are unique per user, so the key of another user is an unused key of the caller.
CLIENT_KEY_OPERATION_IDS = {"cancelIdempotencyKey"}
PROOF = {"stepUpProof": "step_up_proof"}
EXPENSE_MEMBERS = {"payerMemberId": "debtor_member", "shares": "expense_shares"}
# For each id of an operation, the attribute of UserRecords that supplies it.
ID_SOURCES = {
    "acceptGroupInvitation": {"id": "group_invitation"},
    "activateCard": {"id": "delivered_card"},
    "addExpenseReceipt": {"id": "expense"},
    "addGroupMember": {"id": "group"},
    "addTransactionReceipt": {"id": "purchase"},
    "allowDccOnce": {"id": "virtual_card"},
    "approvePayment": {"id": "payment_approval", **PROOF},
    "assignCostTrip": {"id": "purchase", "tripId": "trip"},
    "assignGroupTrip": {"id": "group", "tripId": "trip"},
    "assignTransactionTrip": {"id": "purchase", "tripId": "trip"},
    "addParticipant": {"id": "split"},
    "cancelCard": {"id": "virtual_card"},
    "cancelLoad": {"id": "load"},
    "cancelRateTarget": {"id": "rate_target"},
    "cancelShare": {"id": "receivable_share"},
    "cancelSplit": {"id": "split"},
    "changeAddress": PROOF,
    "changeCardPin": {"id": "physical_card", **PROOF},
    "closeAccount": PROOF,
    "confirmEmailChange": {"codeId": "email_code"},
    "confirmMobile": {"codeId": "mobile_code"},
    "createDispute": {"id": "purchase"},
    "createExpense": {
        "id": "unused_id",
        "groupId": "group",
        "sourceTransactionId": "purchase",
        **EXPENSE_MEMBERS,
    },
    "createLoad": {"fundingCardId": "funding_card"},
    "createSend": {"payeeId": "payee", "quoteId": "quote", **PROOF},
    "createSplit": {"sourceTransactionId": "purchase"},
    "createSupportMessage": {"id": "support_case"},
    "createSwap": {"quoteId": "quote"},
    "createWithdrawal": {"payeeId": "own_account", "quoteIds": "withdrawal_quotes", **PROOF},
    "declineGroupInvitation": {"id": "group_invitation"},
    "declineShare": {"id": "payable_share"},
    "deleteCardToken": {"id": "suspended_token"},
    "deleteExpense": {"id": "expense"},
    "deletePayee": {"id": "payee"},
    "deleteReceiptFile": {"id": "receipt_file"},
    "deleteTrip": {"id": "trip"},
    "dismissBooking": {"id": "trip", "costId": "purchase"},
    "downloadExpenseExport": {"tripId": "trip"},
    "downloadStatement": {"tripId": "trip"},
    "exportGroup": {"id": "group"},
    "fetchApplePayload": {"id": "provisioning_session"},
    "fetchGooglePayload": {"id": "provisioning_session"},
    "freezeCard": {"id": "virtual_card"},
    "getCostTrip": {"id": "purchase"},
    "getDispute": {"id": "dispute"},
    "getExpense": {"id": "expense"},
    "getExpenseAnnotation": {"id": "expense"},
    "getGroup": {"id": "group"},
    "getGroupTrip": {"id": "group"},
    "getLoad": {"id": "load"},
    "getMoneyActionOutcome": {"key": "idempotency_key"},
    "getPaymentApproval": {"id": "payment_approval"},
    "getReceiptFile": {"id": "receipt_file"},
    "getSplit": {"id": "split"},
    "getExpenseExportFile": {"tripId": "trip"},
    "getStatementFile": {"tripId": "trip"},
    "getStudentIdDocument": {"id": "student_id"},
    "getStudentIdPhoto": {"id": "student_id"},
    "getSupportAttachment": {"id": "support_attachment"},
    "getTransaction": {"id": "purchase"},
    "getTransactionTrip": {"id": "purchase"},
    "getTrip": {"id": "trip"},
    "getTripChecklist": {"id": "trip"},
    "getTripWrapUp": {"id": "trip"},
    "issueEmergencyCode": PROOF,
    "getCard": {"id": "virtual_card"},
    "listCardTokens": {"id": "virtual_card"},
    "listDisputes": {"caseId": "dispute_case"},
    "listExpenses": {"groupId": "group"},
    "listGroupChanges": {"id": "group", "expenseId": "expense"},
    "listGroupPayments": {"id": "group"},
    "listHolds": {"walletId": "wallet"},
    "listSupportMessages": {"id": "support_case"},
    "listTransactions": {"cardId": "virtual_card", "walletId": "wallet"},
    "listSuggestedBookings": {"id": "trip"},
    "listTripCosts": {"id": "trip"},
    "listTripGroups": {"id": "trip"},
    "listTripTransactions": {"id": "trip"},
    "markNotificationRead": {"id": "notification"},
    "markSupportMessageRead": {"id": "support_message"},
    "markSharePaid": {"id": "receivable_share"},
    "markShareRepaid": {"id": "overpaid_share"},
    "openProvisioningSession": {"id": "virtual_card", **PROOF},
    "orderPhysicalCard": PROOF,
    "payShare": {"id": "payable_share", "quoteId": "quote", **PROOF},
    "previewCardReport": {"id": "virtual_card"},
    "recordGroupPayment": {
        "id": "group",
        "fromMemberId": "debtor_member",
        "toMemberId": "creditor_member",
    },
    "rejectGroupPayment": {"id": "group_payment"},
    "rejectPayment": {"id": "payment_approval"},
    "remindGroupMember": {"id": "debtor_member"},
    "remindParticipants": {"id": "split", "shareId": "receivable_share"},
    "removeDevice": {"id": "device"},
    "removeFundingCard": {"id": "funding_card"},
    "removeGroupMember": {"id": "guest"},
    "renameGroup": {"id": "group"},
    "repayShare": {"id": "overpaid_share", "quoteId": "quote", **PROOF},
    "replaceGuestLink": {"id": "guest"},
    "replaceParticipant": {"id": "receivable_share"},
    "reportCard": {"id": "physical_card", "transactionIds": "physical_card_purchases", **PROOF},
    "requestEmailChange": PROOF,
    "requestMobileChange": PROOF,
    "resumeCardToken": {"id": "suspended_token", **PROOF},
    "revealCard": {"id": "virtual_card", **PROOF},
    "revokeGuestLink": {"id": "guest"},
    "sendGroupPayment": {
        "id": "group",
        "toMemberId": "creditor_member",
        "quoteId": "quote",
        **PROOF,
    },
    "suspendCardToken": {"id": "suspended_token"},
    "setAutoTopUp": {"fundingCardId": "funding_card", **PROOF},
    "unfreezeCard": {"id": "virtual_card"},
    "updateCardControls": {"id": "virtual_card"},
    "updateExpense": {"id": "expense", **EXPENSE_MEMBERS},
    "updateExpenseAnnotation": {"id": "expense"},
    "updateGroupMember": {"id": "guest"},
    "updateTransactionAnnotation": {"id": "purchase"},
    "updateTrip": {"id": "trip"},
    "countCash": {"id": "trip"},
    "setPhoneTimeZone": {"id": "trip"},
}
OTHER_FIELDS = {
    "activateCard": {"last4": PHYSICAL_LAST4, "pin": PIN},
    "addGroupMember": {"name": "Priya"},
    "addParticipant": {"mobile": "+61491570156"},
    "cancelCard": {"reason": "lost"},
    "changeAddress": {"address": ADDRESS},
    "changeCardPin": {"pin": PIN},
    "closeAccount": {"bankDetails": BANK_DETAILS},
    "confirmEmailChange": {"code": CODE},
    "confirmMobile": {"code": CODE},
    "createDispute": {"reason": "wrong_amount"},
    "createExpense": DINNER | {"amount": "10"},
    "createLoad": {"amount": "10"},
    "createSend": {"amount": "30", "currency": "AUD"},
    "createSplit": {
        "title": "Dinner",
        "total": "10",
        "currency": "AUD",
        "mode": "equal",
        "participants": [{"mobile": "+61491570156"}, {"mobile": "+61491570157"}],
    },
    "createSupportMessage": {"text": "Any news?"},
    "createWithdrawal": {"amount": "30"},
    "downloadExpenseExport": {"format": "csv"},
    "downloadStatement": {"format": "csv"},
    "fetchApplePayload": APPLE_INPUT,
    "fetchGooglePayload": GOOGLE_INPUT,
    "getExpenseExportFile": {"format": "csv"},
    "getStatementFile": {"format": "csv"},
    "orderPhysicalCard": {"address": ADDRESS},
    "recordGroupPayment": {"amountAUD": "30"},
    "renameGroup": {"name": "Flat"},
    "replaceParticipant": {"mobile": "+61491570156"},
    "reportCard": {"reason": "skimmed", "address": ADDRESS},
    "setAutoTopUp": {"threshold": "50", "amount": "200", "dailyMax": "600"},
    "requestEmailChange": {"email": "mia.new@example.com"},
    "requestMobileChange": {"mobile": "+61491570156"},
    "sendGroupPayment": {"amountAUD": "30"},
    "updateExpense": {"version": 1},
    "updateTrip": JAPAN_TRIP,
    "countCash": {"currency": "JPY", "amount": "3100"},
    "setPhoneTimeZone": {"timeZone": "Asia/Tokyo"},
}
UPLOAD_OPERATION_IDS = {"addExpenseReceipt", "addTransactionReceipt"}
# Every other id is rejected with 404 and `not_found`.
ERRORS_BY_ID_NAME = {
    "codeId": (422, "code_request_ended"),
    "stepUpProof": (403, "step_up_failed"),
}


@pytest.fixture(autouse=True)
def _use_one_code(monkeypatch):
    monkeypatch.setattr("pyotp.HOTP.at", lambda self, count: CODE)


@pytest.fixture(scope="module")
def biometric_key():
    """Both users enrol this key, so that only the ownership check rejects a signed challenge."""
    return BiometricKey()


@pytest.fixture
def records(api, biometric_key):
    return UserRecords(api, biometric_key)


@pytest.fixture
def other_records(other_api, biometric_key):
    return UserRecords(other_api, biometric_key)


def call_operation(records, operation_id, omitted_name=None, **id_overrides):
    operation = OPERATIONS[operation_id]
    ids = {name: getattr(records, source) for name, source in ID_SOURCES[operation_id].items()}
    fields = OTHER_FIELDS.get(operation_id, {}) | ids | id_overrides
    fields.pop(omitted_name, None)
    send_request = getattr(records.api, operation.method)
    headers = {"Idempotency-Key": str(uuid.uuid4())}
    path = operation.path.format_map(fields)
    if operation_id in UPLOAD_OPERATION_IDS:
        return send_request(path, {"file": create_upload("JPEG")}, "multipart", headers=headers)
    return send_request(path, fields, headers=headers)


def test_every_id_of_a_protected_operation_has_a_source():
    expected_names = {
        operation_id: set(id_names)
        for operation_id, operation in OPERATIONS.items()
        if (id_names := operation.list_id_names())
        and not operation.is_public
        and operation_id not in CATALOGUE_OPERATION_IDS | CLIENT_KEY_OPERATION_IDS
    }

    assert {key: set(sources) for key, sources in ID_SOURCES.items()} == expected_names


@pytest.mark.parametrize("operation_id", ID_SOURCES)
def test_own_ids_are_accepted(records, operation_id):
    assert call_operation(records, operation_id).status_code in {200, 201, 202, 204}


@pytest.mark.parametrize(
    ("operation_id", "id_name"),
    [
        (operation_id, name)
        for operation_id, sources in ID_SOURCES.items()
        for name in sources
        if sources[name] != "unused_id"
    ],
)
def test_id_of_another_user_is_rejected(records, other_records, operation_id, id_name):
    other_id = getattr(other_records, ID_SOURCES[operation_id][id_name])

    response = call_operation(records, operation_id, **{id_name: other_id})

    expected_error = ERRORS_BY_ID_NAME.get(id_name, (404, "not_found"))
    assert (response.status_code, response.json()["code"]) == expected_error


@pytest.mark.parametrize(
    "operation_id", [key for key, sources in ID_SOURCES.items() if "stepUpProof" in sources]
)
def test_missing_step_up_proof_is_rejected(records, operation_id):
    response = call_operation(records, operation_id, omitted_name="stepUpProof")

    assert response.json()["code"] == "step_up_required"
