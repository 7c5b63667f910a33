"""The users of the hang scenarios, and the comparison with a healthy baseline."""

import uuid

from curlew.users.models import User
from dev.card_events import build_card_event
from dev.production_stack.checks import Check
from dev.production_stack.stack import ProductionStack
from dev.production_stack.users import StackUser, insert_user
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PARIS_RESTAURANT


def insert_funded_users(stack: ProductionStack, user_count: int) -> list[StackUser]:
    users = [insert_user(stack) for _ in range(user_count)]
    for user in users:
        fund_wallet(User.objects.get(id=user.id), "10000", "EUR")
    return users


def authorize_purchase(user: StackUser) -> None:
    event = build_card_event(
        card_ref=user.card_ref,
        event_type="authorization",
        authorization_ref=f"auth_{uuid.uuid4().hex}",
        local_amount="2.00",
        local_currency="EUR",
        billing_amount="3.30",
        merchant=PARIS_RESTAURANT,
    )
    if decline_reason := user.client.send_card_event(event)["declineReason"]:
        raise RuntimeError(f"Event {event['id']} was declined: {decline_reason}")


def check_slowdown(name: str, *, healthy_ms: float, hung_ms: float, max_ratio: float) -> Check:
    ratio = hung_ms / healthy_ms
    figures = f"{hung_ms:,.0f} ms hung, {healthy_ms:,.0f} ms healthy, {ratio:.2f}x"
    return Check(f"{name} ({figures}) is at most {max_ratio}x", ratio <= max_ratio, True)
