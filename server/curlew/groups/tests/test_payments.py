import pytest

from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    SAM,
    add_member,
    build_equal_shares,
    get_balances,
    get_group,
    get_latest_notification,
    post_expense,
    post_group,
    record_payment,
    reject_payment,
    send_payment,
)
from curlew.swaps.tests.helpers import request_quote
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.records import get_nonzero_balances

pytestmark = pytest.mark.usefixtures("expense")


@pytest.fixture
def debtor_api(other_api, other_user):
    """Jack, who has AUD 100 and owes Mia AUD 30."""
    fund_wallet(other_user, "100")
    return other_api


@pytest.fixture
def recorded_payment(other_api, group, expense):
    return record_payment(other_api, group, JACK, MIA, "30").json()


def list_payments(api, group):
    return api.get(f"/api/v1/groups/{group['id']}/payments").json()["results"]


def test_group_suggests_who_pays_whom(api, group):
    mia_id, jack_id, sam_id = (member["id"] for member in group["members"])

    assert get_group(api, group)["suggestedPayments"] == [
        {"fromMemberId": jack_id, "toMemberId": mia_id, "amountAUD": "30.00"},
        {"fromMemberId": sam_id, "toMemberId": mia_id, "amountAUD": "30.00"},
    ]


def test_send_moves_money_between_wallets(debtor_api, user, other_user, group):
    send_payment(debtor_api, group, MIA, "30")

    assert (get_balance(user), get_balance(other_user)) == (30, 70)


def test_partial_send_lowers_both_balances(debtor_api, group):
    send_payment(debtor_api, group, MIA, "20")

    assert get_balances(debtor_api, group) == {MIA: "40.00", JACK: "-10.00", SAM: "-30.00"}


def test_recipient_is_notified_as_for_any_send(debtor_api, user, group):
    send_payment(debtor_api, group, MIA, "30")

    assert get_latest_notification(user) == ("Jack O. sent you $30.00", "Japan crew")


def test_another_wallet_pays_the_shortfall(other_api, other_user, group):
    fund_wallet(other_user, "10")
    fund_wallet(other_user, "5000", "JPY")
    quote = request_quote(other_api, "JPY", "AUD", buyAmount="20").json()

    send_payment(other_api, group, MIA, "30", quoteId=quote["id"])

    assert get_nonzero_balances(other_user) == {"JPY": "3000"}


def test_first_send_to_a_member_needs_step_up(debtor_api, group):
    response = send_payment(debtor_api, group, MIA, "30", proof=None)

    assert response.json()["code"] == "step_up_required"


def test_send_is_within_the_daily_cap(api, debtor_api, other_user, group):
    post_expense(api, group, amount="18000")
    fund_wallet(other_user, "6000")

    assert send_payment(debtor_api, group, MIA, "6000").json()["code"] == "cap_exceeded"


def test_send_without_funds_leaves_the_debt(other_api, group):
    assert send_payment(other_api, group, MIA, "30").json()["code"] == "insufficient_funds"
    assert get_balances(other_api, group)[JACK] == "-30.00"


def test_repeated_key_pays_once(debtor_api, user, group):
    for _ in range(2):
        assert send_payment(debtor_api, group, MIA, "10", key="key-1").status_code == 201

    assert get_balance(user) == 10


def test_second_send_from_a_stale_screen_is_rejected(debtor_api, group):
    send_payment(debtor_api, group, MIA, "30")

    assert send_payment(debtor_api, group, MIA, "30").json()["code"] == "payment_exceeds_debt"


def test_send_above_the_debt_names_what_is_left(debtor_api, group):
    response = send_payment(debtor_api, group, MIA, "30.01")

    assert response.json()["message"] == "Only $30.00 is left to pay."


def test_guest_cannot_be_sent_money(debtor_api, group):
    post_expense(debtor_api, group, payer=SAM, amount="900")

    assert send_payment(debtor_api, group, SAM, "30").json()["code"] == "member_not_active"


def test_invitee_cannot_be_sent_money(debtor_api, user):
    group = post_group(debtor_api, [{"name": "Mia", "mobile": user.mobile}]).json()
    post_expense(debtor_api, group, payer="Mia")

    assert send_payment(debtor_api, group, "Mia", "45").json()["code"] == "member_not_active"


def test_send_cannot_be_rejected(api, debtor_api, group):
    send_payment(debtor_api, group, MIA, "30")

    response = reject_payment(api, list_payments(api, group)[0])

    assert response.json()["code"] == "payment_not_rejectable"


def test_recorded_payment_settles_without_moving_money(api, user, group, recorded_payment):
    assert get_balances(api, group) == {MIA: "30.00", JACK: "0.00", SAM: "-30.00"}
    assert get_balance(user) == 0


def test_recipient_is_notified_of_a_recorded_payment(user, recorded_payment):
    title, _ = get_latest_notification(user)

    assert title == "Jack O. recorded a payment of $30.00"


def test_payment_that_both_sides_record_counts_once(api, group, recorded_payment):
    assert record_payment(api, group, JACK, MIA, "30").json()["code"] == "payment_exceeds_debt"


def test_payment_counts_once_while_both_sides_still_have_a_balance(api, other_api, group):
    group = add_member(api, group, name="Priya").json()
    post_expense(api, group, payer="Priya", shares=build_equal_shares(group, SAM))
    record_payment(other_api, group, SAM, MIA, "30")

    assert record_payment(api, group, SAM, MIA, "30").json()["code"] == "duplicate_payment"


def test_debt_can_be_recorded_in_equal_parts(api, group):
    for _ in range(2):
        record_payment(api, group, SAM, MIA, "15")

    assert get_balances(api, group)[SAM] == "0.00"


def test_rejecting_twice_restores_the_debt_once(api, group, recorded_payment):
    for _ in range(2):
        assert reject_payment(api, recorded_payment).status_code == 200

    assert get_balances(api, group)[JACK] == "-30.00"


def test_sender_is_notified_of_a_rejection(api, other_user, recorded_payment):
    reject_payment(api, recorded_payment)

    assert get_latest_notification(other_user)[0].startswith("Mia T. rejected a payment")


def test_author_withdraws_a_recorded_payment(other_api, recorded_payment):
    assert reject_payment(other_api, recorded_payment).json()["myBalanceAUD"] == "-30.00"


def test_third_member_cannot_reject_for_a_user(api, other_api, group):
    payment = record_payment(api, group, SAM, MIA, "30").json()

    assert reject_payment(other_api, payment).json()["code"] == "payment_not_rejectable"


def test_any_member_can_reject_for_a_guest(api, other_api, group):
    post_expense(api, group, payer=SAM, amount="900")
    record_payment(other_api, group, JACK, SAM, "30")

    assert list_payments(api, group)[0]["canReject"]
