"""Four people, one a guest, record 30 expenses in three currencies and settle up."""

import uuid
from collections import Counter
from datetime import timedelta
from decimal import Decimal

import pytest

from curlew.groups.tests.helpers import (
    SAM,
    build_shares,
    create_joined_group,
    get_balances,
    get_group,
    post_expense,
    record_payment,
    send_payment,
)
from dev.testing.api import create_api_client
from dev.testing.factories import create_user, fund_wallet, set_rates

EXPENSE_COUNT = 30
# With the units per AUD of the `rates` fixture.
PRICES = [("AUD", "10.01", "1"), ("JPY", "1733", "100"), ("EUR", "7.43", "0.6")]
WEIGHT_LISTS = [[1, 1, 1, 1], [1, 1, 1, 0], [2, 1, 1, 3], [0, 1, 0, 1], [1, 1, 1, 1]]


@pytest.fixture
def apis_by_name(api, other_api):
    apis = [api, other_api, create_api_client(create_user(legal_name="Priya Shah"))]
    return {member_api.device_login.user.public_name: member_api for member_api in apis}


@pytest.fixture
def group(apis_by_name):
    return create_joined_group(*apis_by_name.values())


@pytest.fixture
def unrounded_balances(apis_by_name, group, clock):
    """Record the expenses, and return the balance that each name would have with no rounding."""
    apis, names = list(apis_by_name.values()), [*apis_by_name, SAM]
    balances, offline_requests = Counter(), []
    for index in range(EXPENSE_COUNT):
        currency, unit_price, rate = PRICES[index % 3]
        amount = Decimal(unit_price) * (index + 1)
        author_api, payer, weights = apis[index // 10], names[index % 4], WEIGHT_LISTS[index % 5]
        fields = {
            "id": str(uuid.uuid4()),
            "amount": str(amount),
            "currency": currency,
            "payer": payer,
            "shares": build_shares(group, "weight", weights),
        }
        if index % 7 < 2:
            offline_requests.append((author_api, fields))
        else:
            post_expense(author_api, group, **fields)
        balances[payer] += amount / Decimal(rate)
        for name, weight in zip(names, weights, strict=True):
            balances[name] -= amount / Decimal(rate) * weight / sum(weights)

    # Offline expenses arrive after the rates have moved, and twice, as after a lost response.
    clock.shift(timedelta(days=2))
    set_rates(JPY="108", EUR="0.64")
    for author_api, fields in offline_requests * 2:
        post_expense(author_api, group, **fields)
    return balances


def test_balances_are_within_a_cent_per_expense_of_unrounded_ones(api, group, unrounded_balances):
    balances = {name: Decimal(balance) for name, balance in get_balances(api, group).items()}

    assert sum(balances.values()) == 0
    assert balances == pytest.approx(dict(unrounded_balances), abs=Decimal(EXPENSE_COUNT) / 100)


@pytest.mark.usefixtures("unrounded_balances")
def test_suggested_payments_leave_everyone_at_zero(api, apis_by_name, group):
    names_by_id = {member["id"]: member["name"] for member in group["members"]}
    payments = get_group(api, group)["suggestedPayments"]

    for payment in payments:
        sender, recipient = names_by_id[payment["fromMemberId"]], names_by_id[payment["toMemberId"]]
        if SAM in (sender, recipient):
            record_payment(api, group, sender, recipient, payment["amountAUD"])
        else:
            fund_wallet(apis_by_name[sender].device_login.user, payment["amountAUD"])
            send_payment(apis_by_name[sender], group, recipient, payment["amountAUD"])

    assert len(payments) == 3
    assert list(get_balances(api, group).values()) == ["0.00"] * 4
