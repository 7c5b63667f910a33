"""The logins and scripted inputs that the console lists."""

from typing import Any

from dev.fakes import bank_payouts
from dev.fakes.funding_processor import INCORRECT_CVV, SampleCard
from dev.seeds.main_user import (
    MAIN_USER_EMAIL,
    MAIN_USER_MOBILE,
    OTHER_USER_EMAIL,
    OTHER_USER_MOBILE,
)
from dev.seeds.operator import OPERATOR_EMAILS, OPERATOR_PASSWORD
from dev.seeds.student import STUDENT_EMAIL
from dev.testing.factories import PASSWORD

SAMPLE_VALUES: dict[str, Any] = {
    "app_logins": {
        "Traveller": MAIN_USER_EMAIL,
        "Friend": OTHER_USER_EMAIL,
        "Student": STUDENT_EMAIL,
        "Password": PASSWORD,
        "Traveller's mobile": MAIN_USER_MOBILE,
        "Friend's mobile": OTHER_USER_MOBILE,
    },
    "operator_login": {
        "Operator": OPERATOR_EMAILS[0],
        "Second operator": OPERATOR_EMAILS[1],
        "Password": OPERATOR_PASSWORD,
    },
    "funding_cards": {
        "Approves": SampleCard.APPROVED,
        "Declines": SampleCard.DECLINED,
        "Insufficient funds": SampleCard.INSUFFICIENT_FUNDS,
        "Charges, times out": SampleCard.TIMEOUT_AFTER_CHARGE,
        "Needs 3-D Secure": SampleCard.CHALLENGED,
        "Credit card, rejected": SampleCard.CREDIT,
        "Incorrect CVV": INCORRECT_CVV,
    },
    "payout_return_reasons": bank_payouts.RETURN_REASONS,
    "bank_accounts": {
        "Returned": bank_payouts.RETURNED_ACCOUNT_NUMBER,
        "Settles, then returned": bank_payouts.RETURNED_AFTER_SETTLEMENT_ACCOUNT_NUMBER,
        "Times out": bank_payouts.TIMEOUT_ACCOUNT_NUMBER,
        "Stays pending": bank_payouts.ALWAYS_PENDING_ACCOUNT_NUMBER,
    },
}
