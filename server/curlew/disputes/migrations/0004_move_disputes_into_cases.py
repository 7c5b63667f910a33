"""Gives each earlier dispute a case and an amount, and stops listing its credit as a refund."""

from datetime import timedelta
from typing import Any

import django.db.models.deletion
from django.db import migrations, models
from django.db.models import Sum
from django.utils import timezone

REVIEW_PERIOD = timedelta(days=21)
OUTCOMES = {
    "upheld": "We found in your favour.",
    "rejected": "We looked into it and can't uphold it.",
}


def _create_case(apps: Any, dispute: Any) -> Any:
    is_open = dispute.state == "open"
    updated_at = dispute.resolved_at or dispute.created_at
    case = apps.get_model("support", "SupportCase").objects.create(
        user_id=dispute.user_id,
        topic="dispute",
        subject=dispute.purchase.transaction.merchant_name,
        state="open" if is_open else "closed",
        next_update_on=timezone.localdate() + REVIEW_PERIOD if is_open else None,
        created_at=dispute.created_at,
        last_message_at=updated_at,
        read_until=updated_at,
    )
    if dispute.note:
        case.messages.create(author="user", text=dispute.note, created_at=dispute.created_at)
    if not is_open:
        text = f"{OUTCOMES[dispute.state]} {dispute.resolution_note}"
        case.messages.create(author="system", text=text, created_at=updated_at)
    return case


def _sum_later_captures(apps: Any, dispute: Any) -> Any:
    """Return the local amount that was captured after the decision of `dispute`."""
    captures = apps.get_model("purchases", "IssuerEvent").objects.filter(
        user_id=dispute.user_id,
        authorization_ref=dispute.purchase.authorization_ref,
        type__in=["capture", "purchase"],
        decline_reason="",
        local_currency=dispute.currency,
        created_at__gt=dispute.resolved_at or timezone.now(),
    )
    return captures.aggregate(total=Sum("local_amount", default=0))["total"]


def complete_disputes(apps: Any, schema_editor: Any) -> None:
    disputes = apps.get_model("disputes", "Dispute").objects.select_related("purchase__transaction")
    for dispute in disputes.order_by("created_at"):
        purchase = dispute.purchase
        dispute.case = _create_case(apps, dispute)
        dispute.currency = purchase.transaction.local_currency
        dispute.credited_amount = purchase.credits.filter(kind="dispute").aggregate(
            total=Sum("transaction__local_amount", default=0)
        )["total"]
        captured_amount = purchase.captured_local_amount - _sum_later_captures(apps, dispute)
        uncredited_amount = max(captured_amount - purchase.credited_local_amount, 0)
        price = purchase.transaction.local_amount
        dispute.amount = dispute.credited_amount or uncredited_amount or price
        dispute.save()

        purchase.dispute_state = dispute.state
        purchase.rejected_local_amount = uncredited_amount if dispute.state == "rejected" else 0
        purchase.save()


def relabel_dispute_credits(apps: Any, schema_editor: Any) -> None:
    transactions = apps.get_model("ledger", "Transaction").objects
    transactions.filter(purchase_credit__kind="dispute").update(kind="dispute_credit")


class Migration(migrations.Migration):
    dependencies = [
        ("disputes", "0003_partial_disputes"),
        ("ledger", "0006_dispute_credit_kind"),
    ]

    operations = [
        migrations.RunPython(complete_disputes, migrations.RunPython.noop),
        migrations.RunPython(relabel_dispute_credits, migrations.RunPython.noop),
        # PostgreSQL alters no table that has deferred checks pending.
        migrations.RunSQL("SET CONSTRAINTS ALL IMMEDIATE", migrations.RunSQL.noop),
        migrations.AlterField(
            model_name="dispute",
            name="case",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="disputes",
                to="support.supportcase",
            ),
        ),
    ]
