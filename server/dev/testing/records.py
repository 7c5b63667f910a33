"""Reads and writes rows directly, to arrange a state or to check a result."""

from collections.abc import Callable
from decimal import Decimal
from typing import Any

from django.db import connection
from django.db.models import Model, Sum
from django.test.utils import CaptureQueriesContext

from curlew.ledger.models import Posting
from curlew.users.models import User


def update_record(record: Model, **fields: Any) -> None:
    """Write `fields` to the row of `record`, and leave the instance unchanged."""
    type(record)._default_manager.filter(pk=record.pk).update(**fields)


def get_nonzero_balances(user: User) -> dict[str, str]:
    """Return balances by currency, as strings with no trailing zeros."""
    wallets = user.wallets.exclude(balance=0)
    return {wallet.currency: f"{wallet.balance.normalize():f}" for wallet in wallets}


def sum_account(account: str) -> Decimal:
    """Return the total of the postings to `account`, in all currencies."""
    postings = Posting.objects.filter(account=account)
    total: Decimal = postings.aggregate(total=Sum("amount", default=0))["total"]
    return total


def list_notification_titles(user: User) -> list[str]:
    return list(user.notifications.order_by("created_at").values_list("title", flat=True))


def count_queries(function: Callable[..., object], **kwargs: Any) -> int:
    with CaptureQueriesContext(connection) as queries:
        function(**kwargs)
    return len(queries)
