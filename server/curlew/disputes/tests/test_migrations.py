"""Disputes from before cases and amounts open whole."""

import pytest

from curlew.disputes.decisions import reject_dispute
from curlew.ledger.models import Transaction
from curlew.purchases.models import Purchase
from dev.testing.disputes import create_dispute, uphold_amount
from dev.testing.migrations import migrate_from

pytestmark = pytest.mark.django_db(transaction=True)


def rerun_migrations():
    """Reduce the database to what migration 0002 stored, and migrate it again."""
    Purchase.objects.update(dispute_state="", rejected_local_amount=0)
    Transaction.objects.filter(kind="dispute_credit").update(kind="refund")
    with migrate_from("disputes", "0002_initial") as apps:
        for model_name in ("SupportMessage", "SupportCase"):
            apps.get_model("support", model_name).objects.all().delete()


def test_open_dispute_becomes_an_open_case_for_the_unrefunded_amount(api, purchase, user):
    purchase.send_event("refund", "15")
    transaction_id = create_dispute(purchase, note="The bill was lower.").purchase.transaction_id

    rerun_migrations()

    dispute = api.get(f"/api/v1/transactions/{transaction_id}").json()["purchase"]["dispute"]
    case = user.support_cases.get(number=dispute["number"])
    assert (dispute["amount"], dispute["nextUpdateOn"]) == ("25.00", "2027-01-26")
    assert (case.state, case.messages.get().text) == ("open", "The bill was lower.")


def test_upheld_dispute_becomes_a_closed_case_with_a_dispute_credit(dispute, user):
    uphold_amount(dispute)

    rerun_migrations()

    assert (user.support_cases.get().state, user.disputes.get().credited_amount) == ("closed", 40)
    assert user.transactions.latest("created_at").kind == "dispute_credit"


def test_only_the_capture_after_a_rejection_can_be_reported(dispute, purchase):
    reject_dispute(dispute=dispute, resolution_note="The receipt matches.")
    purchase.send_event("capture", "25")

    rerun_migrations()

    assert create_dispute(purchase).amount == 25
