"""Reads the template context of the console's sections."""

from dataclasses import dataclass
from typing import Any

from django.db.models import F, Max, QuerySet

from curlew.cards.models import Card, CardState
from curlew.disputes.models import Chargeback
from curlew.loads.low_balance.selectors import find_rule
from curlew.onboarding.models import IdentityCheck, IdentityCheckState
from curlew.payment_approvals.models import PaymentApproval
from curlew.users.models import User
from dev.models import SentMessage
from dev.testing.one_time_codes import find_code

RECENT_ROW_COUNT = 8
IN_DELIVERY_STATES = (CardState.ORDERED, CardState.SHIPPED, CardState.INACTIVE)


@dataclass(frozen=True)
class InboxItem:
    message: SentMessage
    code: str | None


def _find_code(message: SentMessage) -> str | None:
    return find_code(message.body) if "code" in message.body else None


def list_inbox_items() -> list[InboxItem]:
    messages = SentMessage.objects.order_by("-id")[:RECENT_ROW_COUNT]
    return [InboxItem(message, _find_code(message)) for message in messages]


def list_cardholders() -> QuerySet[User]:
    """Return the users who have a card, starting with the one who signed in last."""
    last_signed_in_first = F("signed_in_at").desc(nulls_last=True)
    return (
        User.objects.filter(id__in=Card.objects.exclude(issuer_ref="").values("user_id"))
        .alias(signed_in_at=Max("logins__created_at"))
        .order_by(last_signed_in_first, "created_at")
    )


def list_unapproved_identity_checks() -> QuerySet[IdentityCheck]:
    checks = IdentityCheck.objects.exclude(state=IdentityCheckState.APPROVED)
    return checks.select_related("user").order_by("-created_at")[:RECENT_ROW_COUNT]


def get_cardholder_context(*, user: User, card_id: str | None) -> dict[str, Any]:
    """Describe `user` and the card with `card_id`, by default their newest activated card."""
    cards = list(user.cards.exclude(issuer_ref="").order_by("created_at"))
    default_card = max(cards, key=lambda card: (card.is_activated, card.created_at))
    selected_card = next((card for card in cards if str(card.id) == card_id), default_card)
    purchases = selected_card.purchases.select_related("transaction").order_by("-created_at")
    approvals = PaymentApproval.objects.filter(card=selected_card).order_by("-created_at")
    chargebacks = Chargeback.objects.filter(dispute__user=user, issuer_ref__isnull=False)
    return {
        "cardholder": user,
        "wallets": user.wallets.exclude(balance=0, held_amount=0).order_by("currency"),
        "cards": cards,
        "selected_card": selected_card,
        "card_in_delivery": next(
            (card for card in cards if card.state in IN_DELIVERY_STATES), None
        ),
        "purchases": purchases[:RECENT_ROW_COUNT],
        "chargebacks": chargebacks.order_by("-created_at")[:RECENT_ROW_COUNT],
        "payouts": user.bank_payouts.order_by("-created_at")[:RECENT_ROW_COUNT],
        "loads": user.loads.exclude(charge_ref="").order_by("-created_at")[:RECENT_ROW_COUNT],
        "tokens": selected_card.tokens.order_by("-created_at")[:RECENT_ROW_COUNT],
        "low_balance_rule": find_rule(user_id=user.id),
        "latest_approval": approvals.first(),
    }
