from datetime import date

import pytest

from curlew.onboarding.tests.helpers import (
    complete_sign_up,
    decide_check,
    fetch_kyc_status,
    submit_details,
)
from dev.testing.migrations import migrate_from, reapply_migrations

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("rates")]

PREVIOUS_MIGRATION = ("users", "0006_fallback_codes")


def test_earlier_account_counts_as_a_duplicate():
    with migrate_from(*PREVIOUS_MIGRATION) as apps:
        apps.get_model("users", "User").objects.create(
            email="earlier@example.com", dob=date(2000, 3, 1), document_number="PA1234567"
        )

    assert fetch_kyc_status(complete_sign_up()) == ("pending", "duplicate_identity")


def test_earlier_manual_review_gets_a_reason():
    client = complete_sign_up("manual_review")

    reapply_migrations(*PREVIOUS_MIGRATION)

    assert fetch_kyc_status(client) == ("pending", "manual_check")


def test_earlier_operator_rejection_sends_a_resubmission_to_review():
    client = complete_sign_up("manual_review")
    decide_check("reject")
    reapply_migrations(*PREVIOUS_MIGRATION)

    submit_details(client)

    assert fetch_kyc_status(client) == ("pending", "manual_check")
