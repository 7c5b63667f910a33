"""These operations are rejected for an unverified or suspended user."""

import uuid

import pytest
from django.utils import timezone

from curlew.cards.tests.helpers import order_card
from curlew.cards.tests.token_helpers import open_session
from curlew.groups.tests.helpers import post_expense, post_group
from curlew.loads.tests.helpers import post_funding_card
from curlew.loads.tests.low_balance.helpers import put_alert, put_top_up
from curlew.rate_targets.tests.helpers import create_target
from curlew.sends.tests.helpers import (
    UNREGISTERED_MOBILE,
    look_up_recipient,
    put_own_account,
    request_withdrawal_quote,
)
from curlew.splits.tests.helpers import create_equal_split
from curlew.students.tests.helpers import post_correction, post_student_id
from curlew.swaps.tests.helpers import request_quote
from dev.testing.factories import create_user
from dev.testing.purchases import create_card
from dev.testing.records import update_record

YOUTH_DOB = "2005-01-01"
REQUESTS_BY_OPERATION_ID = {
    "addFundingCard": post_funding_card,
    "chooseYouthCard": lambda api: api.post("/api/v1/card-program/youth"),
    "correctStudentId": post_correction,
    "createExpense": post_expense,
    "createGroup": lambda api: post_group(api, [{"name": "Sam"}]),
    "createQuote": lambda api: request_quote(api, sellAmount="10"),
    "createRateTarget": create_target,
    "createSplit": lambda api: create_equal_split(api, "90", [UNREGISTERED_MOBILE]),
    "createWithdrawalQuote": lambda api: request_withdrawal_quote(api, ["AUD"]),
    "lookUpRecipient": lambda api: look_up_recipient(api, create_user().mobile),
    "openProvisioningSession": lambda api: open_session(api, create_card(api.device_login.user)),
    "orderPhysicalCard": order_card,
    "requestMobileConfirmation": lambda api: api.post("/api/v1/me/mobile/code"),
    "setAutoTopUp": lambda api: put_top_up(api, {"id": str(uuid.uuid4())}),
    "setLowBalanceAlert": put_alert,
    "setOwnAccount": put_own_account,
    "submitStudentId": post_student_id,
}


@pytest.mark.parametrize("operation_id", REQUESTS_BY_OPERATION_ID)
def test_unverified_user_is_rejected(api, user, operation_id):
    update_record(user, kyc_state="pending", mobile_confirmed_at=None, dob=YOUTH_DOB)

    assert REQUESTS_BY_OPERATION_ID[operation_id](api).json()["code"] == "kyc_pending"


@pytest.mark.parametrize("operation_id", REQUESTS_BY_OPERATION_ID)
def test_suspended_user_is_rejected(api, user, operation_id):
    update_record(user, suspended_at=timezone.now(), mobile_confirmed_at=None, dob=YOUTH_DOB)

    assert REQUESTS_BY_OPERATION_ID[operation_id](api).json()["code"] == "account_suspended"
