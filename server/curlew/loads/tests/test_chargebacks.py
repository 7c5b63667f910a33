from functools import partial
from itertools import permutations

import pytest
from django.core import mail

from curlew.account_closure.models import ClosedAccountBalance
from curlew.account_closure.tests.helpers import close_account
from curlew.back_office.models import OverdrawnWallet
from curlew.ledger.models import Account
from curlew.loads.models import LoadChargeback
from curlew.loads.tests.helpers import (
    create_challenged_load,
    create_funding_card,
    create_load,
    send_processor_event,
)
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.swaps.tests.helpers import request_quote
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import get_balance
from dev.testing.operators import fetch_listed_records, fetch_record_page, run_operator_action
from dev.testing.records import sum_account

DEBIT, REVERSAL = "chargeback_debited", "chargeback_reversed"


@pytest.fixture
def charge_ref(api, user):
    """The reference of a settled load of 100."""
    create_load(api, create_funding_card(api))
    return user.loads.get().charge_ref


@pytest.fixture
def spent_charge_ref(api, charge_ref):
    """The same, after 70 of it has left the AUD wallet."""
    quote_id = request_quote(api, sellAmount="70").json()["id"]
    api.post_money_action("/api/v1/swaps", {"quoteId": quote_id})
    return charge_ref


def list_open_chargebacks():
    return fetch_listed_records(LoadChargeback, state__exact="open")


@pytest.mark.parametrize(("amount", "expected_balance"), [("100", 0), ("30.50", 69.5)])
def test_chargeback_debits_the_wallet(user, charge_ref, amount, expected_balance):
    send_processor_event(DEBIT, charge_ref, amount)

    assert get_balance(user) == expected_balance


def test_chargeback_is_a_row_of_a_kind_that_every_app_knows(api, charge_ref):
    send_processor_event(DEBIT, charge_ref)

    row = api.get("/api/v1/transactions").json()["results"][0]
    assert (row["kind"], row["amount"], row["reference"]) == ("load", "-100.00", "Chargeback")


def test_debt_goes_to_the_queue_of_debts(spent_charge_ref):
    send_processor_event(DEBIT, spent_charge_ref)

    assert [wallet.balance for wallet in fetch_listed_records(OverdrawnWallet)] == [-70]


def test_notification_says_what_to_load(user, spent_charge_ref):
    send_processor_event(DEBIT, spent_charge_ref)

    notification = user.notifications.get(title="Your bank took back $100.00")
    assert notification.body.endswith("Load $70.00 to fix it.")


def test_chargeback_goes_to_its_queue_with_its_user(user, charge_ref):
    send_processor_event(DEBIT, charge_ref)

    assert [chargeback.user for chargeback in list_open_chargebacks()] == [user]


def test_operator_sees_the_events(charge_ref):
    send_processor_event(DEBIT, charge_ref, "40")

    assert "Chargeback debited, AUD 40" in fetch_record_page(LoadChargeback.objects.get())


def test_reversal_credits_the_wallet(user, charge_ref):
    send_processor_event(DEBIT, charge_ref)

    send_processor_event(REVERSAL, charge_ref, "60")

    assert get_balance(user) == 60


def test_repeated_event_is_applied_once(user, charge_ref):
    for _ in range(2):
        send_processor_event(DEBIT, charge_ref, "30", id="evt_1")

    assert (get_balance(user), user.notifications.count()) == (70, 1)


def test_reversal_before_its_debit_credits_nothing(user, charge_ref):
    send_processor_event(REVERSAL, charge_ref)

    assert get_balance(user) == 100


@pytest.mark.parametrize(
    "events", list(permutations([(DEBIT, "100"), (REVERSAL, "100"), (DEBIT, "25")]))
)
def test_every_order_ends_with_the_same_amounts(user, charge_ref, events):
    for event_type, amount in events:
        send_processor_event(event_type, charge_ref, amount)

    assert (get_balance(user), sum_account(Account.SUSPENSE)) == (75, 0)


def test_wallet_bears_no_more_than_the_load(user, charge_ref):
    send_processor_event(DEBIT, charge_ref, "125")

    assert (get_balance(user), sum_account(Account.SUSPENSE)) == (0, -25)


def test_chargeback_of_an_unknown_charge_is_queued_with_no_user(db):
    send_processor_event(DEBIT, "charge_unknown")

    assert [chargeback.user for chargeback in list_open_chargebacks()] == [None]


def test_chargeback_before_the_settlement_is_debited_with_it(api, user):
    load = create_challenged_load(api)
    send_processor_event(DEBIT, load.charge_ref, "40")
    assert get_balance(user) == 0

    send_processor_event("charge_succeeded", load.charge_ref)

    assert get_balance(user) == 60


def test_closing_the_review_writes_off_what_no_wallet_bears(charge_ref):
    send_processor_event(DEBIT, charge_ref, "125")

    run_operator_action(LoadChargeback.objects.get(), "close")

    assert (sum_account(Account.SUSPENSE), sum_account(Account.WRITE_OFFS)) == (0, -25)


def test_later_event_reopens_the_review(charge_ref):
    send_processor_event(DEBIT, charge_ref)
    run_operator_action(LoadChargeback.objects.get(), "close")
    assert list_open_chargebacks() == []

    send_processor_event(REVERSAL, charge_ref)

    assert len(list_open_chargebacks()) == 1


def test_debt_of_a_closed_account_goes_to_its_queue(api, user, charge_ref):
    close_account(api)

    send_processor_event(DEBIT, charge_ref)

    assert [closure.user for closure in fetch_listed_records(ClosedAccountBalance)] == [user]


def test_user_of_a_closed_account_is_told_by_email(api, charge_ref):
    close_account(api)

    send_processor_event(DEBIT, charge_ref)
    deliver_overdue_messages()

    assert "Your bank took back AUD 100.00" in [message.subject for message in mail.outbox]


@pytest.mark.django_db(transaction=True)
def test_concurrent_events_are_each_applied_once(user, charge_ref):
    run_concurrently(
        [
            partial(send_processor_event, DEBIT, charge_ref, "10", id=f"evt_{index % 4}")
            for index in range(8)
        ]
    )

    assert get_balance(user) == 60
