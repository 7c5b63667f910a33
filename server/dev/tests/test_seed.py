import pytest
from django.core.management import call_command
from django.utils import timezone

from curlew.cashback.models import CashbackEntry
from curlew.ledger.models import Transaction
from curlew.splits.models import SplitShare
from curlew.users.models import User
from dev.seeds.main_user import MAIN_USER_EMAIL, OTHER_USER_EMAIL, seed_main_user
from dev.seeds.student import seed_student
from dev.testing.factories import set_rates

pytestmark = pytest.mark.django_db


def create_seeded_user():
    set_rates()
    seed_main_user()
    return User.objects.get(email=MAIN_USER_EMAIL)


def test_second_run_adds_no_user_or_transaction():
    call_command("seed")
    row_counts = (User.objects.count(), Transaction.objects.count())

    call_command("seed")

    assert (User.objects.count(), Transaction.objects.count()) == row_counts


def test_student_has_a_mobile_that_is_reserved_for_fiction():
    seed_student()

    assert User.objects.get().mobile == "+61491570157"


def test_history_has_settled_pending_and_declined_purchases():
    purchases = create_seeded_user().transactions.filter(kind="card_purchase")

    assert {purchase.state for purchase in purchases} == {"settled", "pending", "declined"}


def test_cashback_is_partly_paid():
    entries = CashbackEntry.objects.filter(user=create_seeded_user())

    assert {entry.state for entry in entries} == {"paid", "pending"}


def test_each_seeded_user_owns_a_split_with_an_open_share():
    create_seeded_user()

    open_shares = SplitShare.objects.filter(state="requested")
    assert {share.split.owner.email for share in open_shares} == {MAIN_USER_EMAIL, OTHER_USER_EMAIL}


def test_main_user_owes_money_in_the_group_of_the_active_trip():
    member = create_seeded_user().group_members.get()

    assert member.balance_aud < 0
    assert member.trip_assignment.trip.state == "active"


def test_trip_to_france_is_active_and_trip_to_japan_has_ended():
    trips = create_seeded_user().trips.all()

    assert {trip.name: trip.state for trip in trips} == {"France": "active", "Japan": "ended"}


@pytest.mark.parametrize("now", ["2027-03-28T20:31:00+02:00", "2027-01-01T00:01:00+11:00"])
def test_no_transaction_is_dated_in_the_future(clock, now):
    clock.move_to(now)

    create_seeded_user()

    assert not Transaction.objects.filter(created_at__gt=timezone.now()).exists()
