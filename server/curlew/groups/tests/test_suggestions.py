from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from curlew.groups.models import MAX_MEMBER_COUNT, GroupMember
from curlew.groups.suggestions import suggest_payments

# Small values make equal and zero balances common.
CENT_AMOUNTS = st.integers(-5, 5) | st.integers(-1_000_000, 1_000_000)
GROUPS = st.lists(CENT_AMOUNTS, min_size=1, max_size=MAX_MEMBER_COUNT - 1).map(
    lambda amounts: [
        GroupMember(balance_aud=Decimal(amount) / 100) for amount in [*amounts, -sum(amounts)]
    ]
)
SETTINGS = settings(derandomize=True, database=None, deadline=None)


def apply_payment(payment):
    payment.from_member.balance_aud += payment.amount_aud
    payment.to_member.balance_aud -= payment.amount_aud


@SETTINGS
@given(members=GROUPS)
def test_there_are_fewer_payments_than_members(members):
    assert len(suggest_payments(members)) < len(members)


@SETTINGS
@given(members=GROUPS)
def test_payments_bring_every_balance_to_zero(members):
    for payment in suggest_payments(members):
        apply_payment(payment)

    assert not any(member.balance_aud for member in members)


@SETTINGS
@given(members=GROUPS, random=st.randoms())
def test_making_any_payment_leaves_the_others_unchanged(members, random):
    payments = suggest_payments(members)

    while payments:
        apply_payment(payments.pop(random.randrange(len(payments))))
        assert suggest_payments(members) == payments
