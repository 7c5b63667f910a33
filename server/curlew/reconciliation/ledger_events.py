"""The ledger's side: each recorded event that moved money between Curlew and a partner."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from itertools import pairwise
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet, TextField, Value
from django.db.models.functions import Concat

from curlew.core.batches import iterate_batches
from curlew.core.money import ZERO
from curlew.disputes.models import OUTCOME_STATES, ChargebackEvent
from curlew.loads.models import CHARGEBACK_EVENT_TYPES, Load, LoadChargeback, ProcessorEvent
from curlew.purchases.events import list_effective_events
from curlew.purchases.models import IssuerEvent
from curlew.purchases.replay import replay_events
from curlew.reconciliation.models import Partner, SettledEvent
from curlew.sends.models import BankPayout, PayoutState

# The event id of a payout's return is the payout's id and this suffix.
RETURN_ID_SUFFIX = ":return"


@dataclass(frozen=True)
class LedgerEvent:
    id: str
    # In AUD; positive if the partner pays Curlew.
    amount: Decimal
    # None for a chargeback of an unknown charge.
    user_id: UUID | None
    description: str


@dataclass(frozen=True)
class EventSource:
    records: QuerySet[Any]
    # The field with the time from which the partner should report the record.
    time_field: str
    build_id_filter: Callable[[list[str]], Q]
    build_events: Callable[[list[Any]], Iterable[LedgerEvent]]

    def list_events(self, records: list[Any]) -> list[LedgerEvent]:
        return [event for event in self.build_events(records) if event.amount]


def _build_card_events(records: list[IssuerEvent]) -> Iterator[LedgerEvent]:
    """Replay the purchases of `records`, since a reversal or a voided request depends on them."""
    record_ids = {record.id for record in records}
    same_purchase = IssuerEvent.objects.filter(
        id__in=record_ids, user=OuterRef("user"), authorization_ref=OuterRef("authorization_ref")
    )
    events_by_purchase = defaultdict(list)
    for event in IssuerEvent.objects.filter(Exists(same_purchase)):
        events_by_purchase[event.user_id, event.authorization_ref].append(event)

    for purchase_events in events_by_purchase.values():
        events = list_effective_events(purchase_events)
        net_amounts = [
            totals.refunded.aud - totals.captured.aud for totals in replay_events(events)
        ]
        for event, (before, after) in zip(events, pairwise(net_amounts), strict=True):
            if event.id in record_ids:
                description = f"{event.get_type_display()} at {event.merchant_name}"
                yield LedgerEvent(event.issuer_ref, after - before, event.user_id, description)


def _build_dispute_events(records: list[ChargebackEvent]) -> Iterator[LedgerEvent]:
    """An outcome replaces the amount that the previous outcome recovered."""
    for record in records:
        outcomes = record.chargeback.events.filter(state__in=OUTCOME_STATES)
        previous_outcomes = outcomes.filter(
            Q(occurred_at__lt=record.occurred_at)
            | Q(occurred_at=record.occurred_at, created_at__lt=record.created_at)
        )
        previous = previous_outcomes.order_by("occurred_at", "created_at").last()
        amount = record.recovered_amount_aud - (previous.recovered_amount_aud if previous else ZERO)
        user_id = record.chargeback.dispute.user_id
        yield LedgerEvent(record.issuer_ref, amount, user_id, f"Dispute {record.state}")


def _build_load_events(loads: list[Load]) -> Iterator[LedgerEvent]:
    for load in loads:
        yield LedgerEvent(load.charge_ref, load.amount, load.user_id, f"Load {load.transaction}")


def _build_chargeback_events(records: list[ProcessorEvent]) -> Iterator[LedgerEvent]:
    charge_refs = [record.charge_ref for record in records]
    chargebacks = LoadChargeback.objects.filter(charge_ref__in=charge_refs)
    user_ids = dict(chargebacks.values_list("charge_ref", "user_id"))
    for record in records:
        yield LedgerEvent(record.event_ref, record.amount, user_ids[record.charge_ref], str(record))


def _build_payout_events(payouts: list[BankPayout]) -> Iterator[LedgerEvent]:
    for payout in payouts:
        description = f"Payout {payout.transaction}"
        yield LedgerEvent(str(payout.id), -payout.amount, payout.user_id, description)


def _build_return_events(payouts: list[BankPayout]) -> Iterator[LedgerEvent]:
    for payout in payouts:
        event_id, description = f"{payout.id}{RETURN_ID_SUFFIX}", f"Return of {payout.transaction}"
        yield LedgerEvent(event_id, payout.amount, payout.user_id, description)


def _build_payout_filter(event_ids: list[str]) -> Q:
    payout_ids = []
    for event_id in event_ids:
        # The bank can also list payments made outside Curlew, whose ids need not be UUIDs.
        with suppress(ValueError):
            payout_ids.append(UUID(event_id.removesuffix(RETURN_ID_SUFFIX)))
    return Q(id__in=payout_ids)


def _build_listed_filter(id_suffix: str = "") -> Q:
    """Match a payout if a line lists its id followed by `id_suffix`."""
    event_id = Concat(OuterRef("id"), Value(id_suffix), output_field=TextField())
    return Q(Exists(SettledEvent.objects.filter(partner=Partner.BANK_PAYOUTS, event_id=event_id)))


def _list_sources(partner: str) -> list[EventSource]:
    # A payout that was returned with no `settled_at` either moved no money at the bank, or was paid
    # and returned between two polls. So its payment and its return each count once the other is
    # listed, and a line for only one of them remains a mismatch.
    payouts = BankPayout.objects.select_related("transaction")
    has_settled = Q(settled_at__isnull=False)
    is_returned = Q(state=PayoutState.RETURNED)
    paid_payouts = payouts.filter(
        Q(state=PayoutState.PENDING)
        | has_settled
        | (is_returned & _build_listed_filter(RETURN_ID_SUFFIX))
    )
    returned_payouts = payouts.filter(is_returned, has_settled | _build_listed_filter())
    sources_by_partner: dict[str, list[EventSource]] = {
        Partner.CARD_ISSUER: [
            EventSource(
                IssuerEvent.objects.only("id"),
                "created_at",
                lambda event_ids: Q(issuer_ref__in=event_ids),
                _build_card_events,
            ),
            EventSource(
                ChargebackEvent.objects.filter(state__in=OUTCOME_STATES).select_related(
                    "chargeback__dispute"
                ),
                "created_at",
                lambda event_ids: Q(issuer_ref__in=event_ids),
                _build_dispute_events,
            ),
        ],
        Partner.FUNDING_PROCESSOR: [
            EventSource(
                Load.objects.exclude(settled_at=None).select_related("transaction"),
                "settled_at",
                lambda event_ids: Q(charge_ref__in=event_ids),
                _build_load_events,
            ),
            EventSource(
                ProcessorEvent.objects.filter(type__in=CHARGEBACK_EVENT_TYPES),
                "created_at",
                lambda event_ids: Q(event_ref__in=event_ids),
                _build_chargeback_events,
            ),
        ],
        Partner.BANK_PAYOUTS: [
            EventSource(paid_payouts, "settled_at", _build_payout_filter, _build_payout_events),
            EventSource(
                returned_payouts, "returned_at", _build_payout_filter, _build_return_events
            ),
        ],
    }
    return sources_by_partner[partner]


def find_ledger_events(partner: str, event_ids: list[str]) -> dict[str, list[LedgerEvent]]:
    """Return the events of `event_ids` by id. A charge that was credited twice has two."""
    events_by_id = defaultdict(list)
    for source in _list_sources(partner):
        records = source.records.filter(source.build_id_filter(event_ids))
        for event in source.list_events(list(records)):
            events_by_id[event.id].append(event)
    return dict(events_by_id)


def iterate_ledger_events(
    partner: str, starts_at: datetime, ends_at: datetime
) -> Iterator[list[LedgerEvent]]:
    """Yield, in batches, the events from `starts_at` until before `ends_at`."""
    for source in _list_sources(partner):
        period = {f"{source.time_field}__gte": starts_at, f"{source.time_field}__lt": ends_at}
        for records in iterate_batches(source.records.filter(**period)):
            yield source.list_events(records)
