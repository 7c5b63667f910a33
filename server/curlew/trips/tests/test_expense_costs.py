import pytest

from curlew.groups.removals import withdraw_from_groups
from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    SAM,
    accept_invitation,
    add_member,
    build_equal_shares,
    delete_expense,
    edit_expense,
    get_member_path,
    post_expense,
    post_group,
    send_payment,
    share_latest_purchase,
)
from curlew.trips.tests.helpers import (
    TOKYO_RESTAURANT,
    add_yen_expense,
    assign_cost,
    create_trip,
    get_nonzero_days,
    get_total,
    list_costs,
    settle_tokyo_purchase,
)
from dev.testing.api import create_api_client
from dev.testing.factories import create_user
from dev.testing.purchases import PurchaseSimulator, start_paris_purchase


@pytest.fixture
def get_totals(api, other_api, trip, other_trip):
    return lambda: (get_total(api, trip), get_total(other_api, other_trip))


def link_group(api, group, trip):
    api.put(f"/api/v1/groups/{group['id']}/trip", {"tripId": trip["id"]})


def test_personal_expense_counts_on_its_date(api, trip):
    add_yen_expense(api, "2400", date="2027-01-06", paymentMethod="card")

    assert get_nonzero_days(api, trip) == {"2027-01-06": "24.00"}


def test_expense_of_another_date_does_not_count(api, trip):
    add_yen_expense(api, "2400", date="2027-01-01")

    assert get_total(api, trip) == "0.00"


def test_expense_of_another_date_can_be_moved_in(api, trip):
    assign_cost(api, add_yen_expense(api, "2400", date="2026-10-01")["id"], trip)

    assert get_total(api, trip) == "24.00"


def test_deleted_expense_does_not_count(api, trip):
    delete_expense(api, add_yen_expense(api, "2400"))

    assert get_total(api, trip) == "0.00"


def test_expense_joins_the_overlapping_trip_with_its_currency(api, trip):
    korea_trip = create_trip(api, countries=["KR"], startDate="2027-01-07")

    add_yen_expense(api, "2400")

    assert (get_total(api, trip), get_total(api, korea_trip)) == ("24.00", "0.00")


def test_group_expense_counts_by_share_at_once(api, group, get_totals):
    add_yen_expense(api, "9000", group)

    assert get_totals() == ("30.00", "30.00")


def test_payer_who_does_not_share_an_expense_spends_nothing(api, group, get_totals):
    add_yen_expense(api, "9000", group, shares=build_equal_shares(group, JACK, SAM))

    assert get_totals() == ("0.00", "45.00")


def test_settling_up_is_not_spending(api, other_api, group, get_totals):
    add_yen_expense(api, "9000", group)

    assert send_payment(other_api, group, MIA, "30").status_code == 201
    assert get_totals() == ("30.00", "30.00")


def test_shared_card_purchase_counts_once(api, card, group, get_totals):
    settle_tokyo_purchase(card, "12000")

    share_latest_purchase(api, group)

    assert get_totals() == ("40.00", "40.00")


def test_refund_of_a_shared_purchase_lowers_each_share(api, card, group, get_totals):
    purchase = settle_tokyo_purchase(card, "12000")
    share_latest_purchase(api, group)

    purchase.send_event("refund", "3000")

    assert get_totals() == ("30.00", "30.00")


def test_purchase_counts_in_full_after_its_expense_is_deleted(api, card, group, get_totals):
    settle_tokyo_purchase(card, "12000")

    delete_expense(api, share_latest_purchase(api, group).json())

    assert get_totals() == ("120.00", "0.00")


def test_linked_group_counts_its_expenses_of_any_date(api, group, trip, get_totals):
    link_group(api, group, trip)

    post_expense(api, group, date="2026-11-01")

    assert get_totals() == ("30.00", "0.00")


def test_linked_group_counts_a_purchase_shared_before_the_trip(api, card, clock, group, trip):
    link_group(api, group, trip)
    clock.move_to("2026-11-01T12:00+11:00")
    settle_tokyo_purchase(card, "12000")

    share_latest_purchase(api, group, date="2026-11-01")

    assert get_total(api, trip) == "40.00"


def test_member_moves_only_their_own_share_out(api, other_api, group, get_totals):
    assign_cost(other_api, add_yen_expense(api, "9000", group)["id"], None)

    assert get_totals() == ("30.00", "0.00")


def test_invitee_has_no_cost_until_they_join(api, other_user, get_totals):
    group = post_group(api, [{"name": "Jack", "mobile": other_user.mobile}]).json()

    add_yen_expense(api, "9000", group)

    assert get_totals() == ("45.00", "0.00")


class TestFormerMember:
    @pytest.fixture(autouse=True)
    def expense(self, api, other_api, group, other_trip):
        """Jack pays his share of AUD 30, and leaves."""
        expense = add_yen_expense(api, "9000", group)
        send_payment(other_api, group, MIA, "30")
        other_api.delete(get_member_path(group, JACK))
        return expense

    def test_keeps_the_cost(self, other_api, other_trip):
        assert get_total(other_api, other_trip) == "30.00"

    def test_cannot_read_the_expense(self, other_api, other_trip):
        [cost] = list_costs(other_api, other_trip)

        assert (cost["title"], cost["expenseId"]) == ("Group expense", None)

    def test_keeps_the_cost_while_invited_again(
        self, api, other_api, other_user, group, other_trip
    ):
        add_member(api, group, name="Jack", mobile=other_user.mobile)

        assert get_total(other_api, other_trip) == "30.00"

    def test_has_the_new_cost_after_an_edit_restores_them(
        self, api, other_api, other_trip, expense
    ):
        edit_expense(api, expense, amount="12000")

        assert get_total(other_api, other_trip) == "40.00"

    def test_user_who_is_invited_as_that_member_has_no_cost(self, api, group, expense):
        edit_expense(api, expense, amount="12000")
        invitee = create_user(legal_name="Priya Shah")

        api.patch(get_member_path(group, JACK), {"mobile": invitee.mobile})

        assert create_trip(create_api_client(invitee))["spentAUD"] == "0.00"


def test_user_who_takes_over_a_guest_does_not_inherit_a_trip_link(
    api, other_api, group, other_trip
):
    link_group(other_api, group, other_trip)
    withdraw_from_groups(user=other_api.device_login.user)
    successor = create_user(legal_name="Priya Shah")
    successor_api = create_api_client(successor)
    api.patch(get_member_path(group, JACK), {"mobile": successor.mobile})
    accept_invitation(successor_api, group)

    add_yen_expense(api, "9000", group)

    assert create_trip(successor_api)["spentAUD"] == "30.00"


def test_bill_in_aud_of_an_unlinked_group_does_not_count_abroad(api, group, get_totals):
    post_expense(api, group, title="Rent")

    assert get_totals() == ("0.00", "0.00")


def test_bill_in_aud_of_an_unlinked_group_counts_on_a_domestic_trip(api, group):
    trip = create_trip(api, countries=["AU"])

    post_expense(api, group)

    assert get_total(api, trip) == "30.00"


def test_personal_expense_in_aud_counts_abroad(api, trip):
    post_expense(api)

    assert get_total(api, trip) == "90.00"


def test_shared_purchase_that_was_billed_in_aud_abroad_counts_for_each(
    api, card, group, get_totals
):
    PurchaseSimulator(card, merchant=TOKYO_RESTAURANT).settle_amount("120")

    share_latest_purchase(api, group)

    assert get_totals() == ("40.00", "40.00")


def test_last_day_purchase_that_is_shared_with_the_next_date_counts_for_each(
    api, card, group, clock, get_totals
):
    clock.move_to("2027-01-15T23:30+09:00")
    PurchaseSimulator(card, merchant=TOKYO_RESTAURANT).settle_amount("120")

    share_latest_purchase(api, group, date="2027-01-16")

    assert get_totals() == ("40.00", "40.00")


def test_shared_purchase_in_another_country_counts_for_nobody(api, card, group, get_totals):
    start_paris_purchase(card).settle_amount("60")

    assert share_latest_purchase(api, group).status_code == 201
    assert get_totals() == ("0.00", "0.00")
