"""A change to a purchase reaches everyone whose trip counts a part of it."""

import pytest

from curlew.groups.tests.helpers import share_latest_purchase
from curlew.notifications.versions import get_resource_versions
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.splits.tests.helpers import pay_share
from curlew.trips.tests.helpers import TOKYO_HOTEL, split_yen_purchase, start_tokyo_purchase


def list_published_resources(user, apply_change):
    deliver_overdue_messages()
    old_versions = get_resource_versions(user_id=user.id)
    apply_change()
    deliver_overdue_messages()
    new_versions = get_resource_versions(user_id=user.id)
    return [name for name, _ in new_versions.items() - old_versions.items()]


def hold_yen(card, **event_fields):
    purchase = start_tokyo_purchase(card, **event_fields)
    purchase.send_event("authorization", "12000")
    return purchase


@pytest.mark.parametrize(
    ("event_fields", "capture_rate"),
    [({}, "0.011"), ({"merchant": TOKYO_HOTEL}, "0.01")],
    ids=["another rate", "charged deposit"],
)
def test_capture_reaches_the_payer_of_a_share(
    api, other_api, other_user, other_trip, card, event_fields, capture_rate
):
    purchase = hold_yen(card, **event_fields)
    pay_share(other_api, split_yen_purchase(api, purchase, "12000", other_user.mobile)["shares"][1])

    resources = list_published_resources(
        other_user, lambda: purchase.send_event("capture", "12000", rate=capture_rate)
    )

    assert resources == ["splits"]


def test_charged_deposit_reaches_the_group(api, other_user, card, group):
    purchase = hold_yen(card, merchant=TOKYO_HOTEL)
    share_latest_purchase(api, group)

    resources = list_published_resources(
        other_user, lambda: purchase.send_event("capture", "12000")
    )

    assert resources == ["groups"]


def test_raised_deposit_reaches_the_payer_of_a_share(api, other_api, other_user, card):
    purchase = hold_yen(card, merchant=TOKYO_HOTEL)
    pay_share(other_api, split_yen_purchase(api, purchase, "12000", other_user.mobile)["shares"][1])

    resources = list_published_resources(
        other_user, lambda: purchase.send_event("increment", "3000")
    )

    assert "splits" in resources


def test_raised_deposit_reaches_the_group(api, other_user, card, group):
    purchase = hold_yen(card, merchant=TOKYO_HOTEL)
    share_latest_purchase(api, group)

    resources = list_published_resources(
        other_user, lambda: purchase.send_event("increment", "3000")
    )

    assert "groups" in resources
