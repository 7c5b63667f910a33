"""The group of Mia's trip to France."""

import uuid
from datetime import timedelta
from decimal import Decimal

from curlew.groups.expenses import create_expense
from curlew.groups.invitations import accept_invitation
from curlew.groups.services import create_group
from curlew.groups.shared_purchases import list_shareable_purchases
from curlew.trips.models import Trip
from curlew.trips.services import assign_group
from curlew.users.models import User

# The day of the trip from 0, the payer's index in the group, and the price in EUR.
CASH_EXPENSES = [
    (0, 1, "Taxi from the airport", "transport", "68.00"),
    (0, 3, "Market picnic", "food", "42.50"),
    (1, 2, "Beaujolais wine tour", "drinks", "380.00"),
    (1, 0, "Pastries", "food", "18.40"),
    (2, 1, "Paris apartment", "accommodation", "540.00"),
]


def seed_group(*, trip: Trip, other_user: User) -> None:
    """Create a group with two guests, and share the latest purchase of the trip's user."""
    user = trip.user
    group = create_group(
        user=user,
        name="France crew",
        members=[{"name": "Jack", "mobile": other_user.mobile}, {"name": "Priya"}, {"name": "Sam"}],
    ).group
    accept_invitation(user=other_user, group_id=group.id)
    assign_group(user=user, group_id=group.id, trip_id=trip.id)

    for day_index, payer_index, title, category, amount in CASH_EXPENSES:
        create_expense(
            user=user,
            id=uuid.uuid4(),
            group_id=group.id,
            title=title,
            category=category,
            amount=Decimal(amount),
            currency="EUR",
            date=trip.start_date + timedelta(days=day_index),
            payer_member_id=group.all_members[payer_index].id,
        )
    purchase = list_shareable_purchases(user=user)[0]
    create_expense(
        user=user,
        id=uuid.uuid4(),
        group_id=group.id,
        source_transaction_id=purchase.transaction_id,
        title=purchase.title,
        category=purchase.category,
        date=trip.today,
    )
