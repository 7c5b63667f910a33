import pytest

from curlew.outbox.tasks import deliver_overdue_messages
from curlew.sends.admin import MANUAL_RESOLUTION_DELAY
from curlew.sends.models import BankPayout
from curlew.sends.payouts import settle_payout
from curlew.sends.tests.helpers import add_bank_payee, post_send
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.operators import create_operator_client

LIST_PATH = "/admin/sends/bankpayout/"


@pytest.fixture(autouse=True)
def _fund_aud_wallet(user):
    fund_wallet(user, "100")


def create_payout(api, **fields):
    receipt = post_send(api, "10", payeeId=add_bank_payee(api).json()["id"], **fields).json()
    deliver_overdue_messages()
    return BankPayout.objects.get(transaction_id=receipt["transactionId"])


def run_action(payout, action_name):
    path = f"{LIST_PATH}{payout.id}/actions/{action_name}/"
    return create_operator_client().post(path, {"reason": "Partner ticket 4821"})


def test_unresolved_payouts_are_listed_first_and_oldest_first(api):
    oldest, settled, newest = (create_payout(api) for _ in range(3))
    settle_payout(payout_id=settled.id)

    response = create_operator_client().get(LIST_PATH)

    assert list(response.context["cl"].result_list) == [oldest, newest, settled]


def test_payout_is_found_by_the_email_of_its_customer(api, user):
    payout = create_payout(api)

    response = create_operator_client().get(LIST_PATH, {"q": user.email})

    assert list(response.context["cl"].result_list) == [payout]


def test_reference_is_shown_as_text(api):
    payout = create_payout(api, reference="<b>x</b>")

    response = create_operator_client().get(f"{LIST_PATH}{payout.id}/change/")

    assert "&lt;b&gt;x&lt;/b&gt;" in response.text


def test_check_applies_the_status_from_the_partner(api):
    run_action(create_payout(api), "check")

    assert BankPayout.objects.get().state == "settled"


def test_recent_payout_cannot_be_returned_manually(api):
    assert run_action(create_payout(api), "return").status_code == 403


def test_overdue_payout_can_be_returned_to_the_wallet(api, user, clock):
    payout = create_payout(api)
    clock.shift(MANUAL_RESOLUTION_DELAY)

    run_action(payout, "return")

    assert get_balance(user) == 100


def test_overdue_payout_can_be_recorded_as_settled(api, clock):
    payout = create_payout(api)
    clock.shift(MANUAL_RESOLUTION_DELAY)

    run_action(payout, "settle")

    assert BankPayout.objects.get().state == "settled"
