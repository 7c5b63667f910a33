from datetime import timedelta

import pytest

from curlew.cards.tests.helpers import count_notifications
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.payment_approvals.services import APPROVAL_LIFETIME
from curlew.payment_approvals.tests.helpers import approve_payment, fetch_approval, reject_payment
from dev.testing.migrations import migrate_from

FAILURE_TITLE = "Your approval didn't get through"


def get_delivery_state(api, approval):
    return fetch_approval(api, approval).json()["deliveryState"]


@pytest.fixture
def undelivered_approval(api, approval):
    with simulate_issuer_outage():
        approve_payment(api, approval)
        deliver_overdue_messages()
    return approval


def test_approval_is_sending_while_the_issuer_is_down(api, undelivered_approval):
    assert get_delivery_state(api, undelivered_approval) == "sending"


def test_approval_is_delivered_once_the_issuer_recovers(api, undelivered_approval, clock):
    clock.shift(timedelta(minutes=1))

    deliver_overdue_messages()

    assert get_delivery_state(api, undelivered_approval) == "delivered"


def test_approval_fails_if_the_issuer_is_down_until_it_expires(api, undelivered_approval, clock):
    clock.shift(APPROVAL_LIFETIME)

    assert get_delivery_state(api, undelivered_approval) == "failed"


def test_failed_approval_notifies_the_user(undelivered_approval, clock):
    clock.shift(APPROVAL_LIFETIME)

    deliver_overdue_messages()

    assert count_notifications(FAILURE_TITLE) == 1


def test_undelivered_rejection_sends_no_notification(api, approval, clock):
    reject_payment(api, approval)
    clock.shift(APPROVAL_LIFETIME)

    deliver_overdue_messages()

    assert count_notifications(FAILURE_TITLE) == 0


@pytest.mark.django_db(transaction=True)
def test_migration_marks_earlier_decisions_as_delivered(api, approval):
    with migrate_from("payment_approvals", "0001_initial") as apps:
        approvals = apps.get_model("payment_approvals", "PaymentApproval").objects
        approvals.update(decision="approved", decided_at=approval["createdAt"])

    assert get_delivery_state(api, approval) == "delivered"
