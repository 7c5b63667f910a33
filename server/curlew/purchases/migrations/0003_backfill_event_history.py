"""Fills the columns that a replay needs to arrive at the stored totals. It moves no money."""

from datetime import timedelta
from decimal import Decimal
from itertools import groupby, pairwise
from operator import attrgetter
from typing import Any

from django.db import migrations
from django.db.models import F, OuterRef, Subquery, Sum
from django.utils import timezone

from curlew.core.money import round_half_up
from curlew.purchases.merchants import build_merchant_key

# Stored totals were computed as if a purchase's events had occurred in this order.
RANKS_BY_EVENT_TYPE = {"authorization": 0, "increment": 1, "reversal": 2, "capture": 3, "expiry": 3}


def date_events(apps: Any, schema_editor: Any) -> None:
    """Date each event by its arrival, or just before an event of a later rank that preceded it."""
    events = apps.get_model("purchases", "IssuerEvent").objects
    events.update(occurred_at=F("created_at"), sent_ref=F("authorization_ref"))
    ranked_events = events.filter(type__in=RANKS_BY_EVENT_TYPE, decline_reason="").order_by(
        "user_id", "authorization_ref", "created_at"
    )
    for _, group in groupby(ranked_events.iterator(), attrgetter("user_id", "authorization_ref")):
        ordered_events = sorted(group, key=lambda event: RANKS_BY_EVENT_TYPE[event.type])
        for later_event, event in pairwise(reversed(ordered_events)):
            if event.occurred_at >= later_event.occurred_at:
                event.occurred_at = later_event.occurred_at - timedelta.resolution
                event.save(update_fields=["occurred_at"])


def copy_purchase_references(apps: Any, schema_editor: Any) -> None:
    purchases = apps.get_model("purchases", "Purchase").objects
    dispute = apps.get_model("disputes", "Dispute").objects.filter(purchase_id=OuterRef("id"))
    purchases.exclude(dispute=None).update(disputed_at=Subquery(dispute.values("created_at")))
    purchase = purchases.filter(id=OuterRef("purchase_id"))
    for model_name in ("PurchaseCredit", "ExcessRefund"):
        apps.get_model("purchases", model_name).objects.update(
            user_id=Subquery(purchase.values("user_id")),
            authorization_ref=Subquery(purchase.values("authorization_ref")),
        )


def link_unmatched_refunds(apps: Any, schema_editor: Any) -> None:
    """Link each refund row that has no purchase to its event, which was built just before it."""
    events = apps.get_model("purchases", "IssuerEvent").objects
    purchases = apps.get_model("purchases", "Purchase").objects
    transactions = apps.get_model("ledger", "Transaction").objects
    for row in transactions.filter(kind="refund", purchase_credit=None).iterator():
        candidates = events.filter(
            user_id=row.user_id,
            type="refund",
            is_within_allowance=None,
            local_amount=row.local_amount,
            local_currency=row.local_currency,
            created_at__lte=row.created_at,
        )
        event = candidates.order_by("created_at").last()
        if event is None:
            continue
        event.is_within_allowance = True
        event.save(update_fields=["is_within_allowance"])
        lookups = {"user_id": row.user_id, "authorization_ref": event.authorization_ref}
        apps.get_model("purchases", "PurchaseCredit").objects.create(
            **lookups,
            purchase=purchases.filter(**lookups, is_declined=False).first(),
            transaction=row,
            kind="refund",
            created_at=row.created_at,
        )


def copy_merchants(apps: Any, schema_editor: Any) -> None:
    """Give each event the merchant of a row under its reference. One with no row needs none."""
    events = apps.get_model("purchases", "IssuerEvent").objects
    unmatched_credits = apps.get_model("purchases", "PurchaseCredit").objects.filter(purchase=None)
    purchases = apps.get_model("purchases", "Purchase").objects.order_by("-is_declined")
    for records in (unmatched_credits, purchases):
        for record in records.select_related("transaction").iterator():
            row = record.transaction
            events.filter(user_id=row.user_id, authorization_ref=record.authorization_ref).update(
                merchant_name=row.merchant_name,
                merchant_key=build_merchant_key(row.merchant_name),
                merchant_city=row.merchant_city,
                merchant_country=row.merchant_country,
                mcc=getattr(record, "mcc", ""),
                payment_channel=getattr(record, "payment_channel", "online"),
            )


def _list_refund_events(apps: Any, purchase: Any) -> Any:
    return apps.get_model("purchases", "IssuerEvent").objects.filter(
        user_id=purchase.user_id, authorization_ref=purchase.authorization_ref, type="refund"
    )


def _sum_refunds(refunds: Any, currency: str, aud_per_unit: Decimal | None) -> Decimal:
    """Return the sum of `refunds` in `currency`. `aud_per_unit` converts other currencies."""
    amounts = [
        refund.local_amount
        if refund.local_currency == currency
        else refund.billing_amount / (aud_per_unit or 1)
        for refund in refunds
    ]
    return sum(amounts, Decimal(0))


def mark_dispute_credits(apps: Any, schema_editor: Any) -> None:
    """Find the credits that the disputes account paid, and what later refunds have repaid."""
    postings = apps.get_model("ledger", "Posting").objects
    credits = apps.get_model("purchases", "PurchaseCredit").objects
    entry_ids = postings.filter(account="disputes").values("entry_id")
    row_ids = postings.filter(entry_id__in=entry_ids).values("transaction_id")
    for credit in credits.filter(transaction_id__in=row_ids):
        purchase, row = credit.purchase, credit.transaction
        credit.kind = "dispute"
        credit.prior_refund_amount = purchase.credits.filter(
            transaction__currency=row.currency, transaction__created_at__lt=row.created_at
        ).aggregate(total=Sum("transaction__amount", default=0))["total"]
        # A repayment was posted wholly in the currency of the purchase's wallet.
        if row.currency == purchase.transaction.currency:
            refunds = _list_refund_events(apps, purchase).filter(created_at__gt=row.created_at)
            rate = None if row.currency == "AUD" else row.rate
            refunded_amount = round_half_up(_sum_refunds(refunds, row.currency, rate), row.currency)
            fallback_amount = sum(child.local_amount for child in row.children.all())
            credit.recovered_amount = min(refunded_amount, row.amount + fallback_amount)
        credit.save(update_fields=["kind", "prior_refund_amount", "recovered_amount"])


def complete_excess_refunds(apps: Any, schema_editor: Any) -> None:
    """Divide the local amount that a purchase was not credited among its excess refunds."""
    for refund in apps.get_model("purchases", "ExcessRefund").objects.all():
        purchase, row = refund.purchase, refund.purchase.transaction
        refunds = _list_refund_events(apps, purchase)
        refunded_local = _sum_refunds(refunds, row.local_currency, row.rate)
        excess_local = max(refunded_local - purchase.credited_local_amount, Decimal(0))
        excess_aud = purchase.excess_refunds.aggregate(total=Sum("amount_aud"))["total"]
        refund.local_amount = excess_local * refund.amount_aud / excess_aud
        refund.closed_at = None if refund.state == "open" else refund.created_at
        refund.save(update_fields=["local_amount", "closed_at"])


def count_daily_spend(apps: Any, schema_editor: Any) -> None:
    """Count today's purchases, and today's increments of older ones, toward the daily limits."""
    start_of_today = timezone.localtime().replace(hour=0, minute=0, second=0, microsecond=0)
    events = apps.get_model("purchases", "IssuerEvent").objects.filter(
        created_at__gte=start_of_today, decline_reason=""
    )
    events.filter(type="increment").update(daily_spend_change_aud=F("billing_amount"))
    purchases = apps.get_model("purchases", "Purchase").objects
    for purchase in purchases.filter(created_at__gte=start_of_today, is_declined=False):
        own_events = events.filter(
            user_id=purchase.user_id, authorization_ref=purchase.authorization_ref
        )
        own_events.update(daily_spend_change_aud=0)
        events.filter(id__in=own_events.filter(card_id=purchase.card_id).values("id")[:1]).update(
            daily_spend_change_aud=purchase.held_amount_aud + purchase.captured_amount_aud
        )

    cards = apps.get_model("cards", "Card").objects
    for card_id, spend_aud in events.values_list("card_id").annotate(Sum("daily_spend_change_aud")):
        cards.filter(id=card_id).update(
            daily_spend_aud=spend_aud, daily_spend_date=start_of_today.date()
        )


class Migration(migrations.Migration):
    dependencies = [
        ("cards", "0003_daily_spend"),
        ("disputes", "0002_initial"),
        ("ledger", "0005_search_text_fragments"),
        ("purchases", "0002_full_event_set"),
    ]

    operations = [
        migrations.RunPython(function, migrations.RunPython.noop)
        for function in (
            date_events,
            copy_purchase_references,
            link_unmatched_refunds,
            copy_merchants,
            mark_dispute_credits,
            complete_excess_refunds,
            count_daily_spend,
        )
    ]
