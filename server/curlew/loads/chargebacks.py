"""Chargebacks of loads. Totals are derived from the recorded events, so their order is irrelevant.

Each event moves its amount between FUNDING and SUSPENSE. The wallet then bears the net total, from
zero up to the settled load's amount. Any remainder stays in SUSPENSE for an operator.
"""

from decimal import Decimal

from django.db.transaction import atomic

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidStateError
from curlew.core.money import ZERO
from curlew.ledger.models import Account, TransactionKind
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction, post_system_transfer, post_transaction
from curlew.loads.low_balance.pauses import pause_top_ups
from curlew.loads.models import (
    Load,
    LoadChargeback,
    LoadChargebackState,
    PauseReason,
    ProcessorEvent,
)
from curlew.loads.notifications import notify_about_chargeback

DEBIT_REFERENCE = "Chargeback"
REVERSAL_REFERENCE = "Chargeback reversed"


def _post_to_suspense(amount: Decimal, counter_account: Account) -> None:
    post_system_transfer(
        amount, HOME_CURRENCY, source=counter_account, destination=Account.SUSPENSE
    )


def record_chargeback_event(*, event: ProcessorEvent) -> None:
    """Add a new `event` to its chargeback, and reopen that. The caller locks the charge."""
    chargeback, _ = LoadChargeback.objects.select_for_update().get_or_create(
        charge_ref=event.charge_ref
    )
    chargeback.amount -= event.amount
    chargeback.state = LoadChargebackState.OPEN
    chargeback.save()
    _post_to_suspense(event.amount, Account.FUNDING)


def apply_chargeback(*, load: Load) -> None:
    """Post what the wallet has yet to bear of the chargeback of a settled `load`, if it has one.

    The caller locks the charge and the user.
    """
    chargebacks = LoadChargeback.objects.select_for_update()
    chargeback = chargebacks.filter(charge_ref=load.charge_ref).first()
    if chargeback is None:
        return
    debited_amount = min(max(chargeback.amount, ZERO), load.amount)
    balance_change = chargeback.debited_amount - debited_amount
    chargeback.load, chargeback.user_id = load, load.user_id
    chargeback.debited_amount, chargeback.state = debited_amount, LoadChargebackState.OPEN
    chargeback.save()
    if balance_change == 0:
        return

    transaction = create_transaction(
        wallet=get_wallet(user_id=load.user_id, currency=HOME_CURRENCY),
        kind=TransactionKind.LOAD,
        amount=balance_change,
        counterparty_name=str(load.funding_card),
        reference=DEBIT_REFERENCE if balance_change < 0 else REVERSAL_REFERENCE,
    )
    post_transaction(transaction, counter_account=Account.SUSPENSE, allow_overdraft=True)
    notify_about_chargeback(load, transaction)
    if balance_change < 0:
        pause_top_ups(user_id=load.user_id, reason=PauseReason.CHARGEBACK)


@atomic
def close_chargeback(*, chargeback: LoadChargeback) -> None:
    """End the review, and write off what no wallet bears. A later event reopens `chargeback`."""
    chargeback = LoadChargeback.objects.select_for_update().get(id=chargeback.id)
    if chargeback.state != LoadChargebackState.OPEN:
        raise InvalidStateError
    _post_to_suspense(chargeback.unallocated_amount, Account.WRITE_OFFS)
    chargeback.written_off_amount += chargeback.unallocated_amount
    chargeback.state = LoadChargebackState.CLOSED
    chargeback.save()
