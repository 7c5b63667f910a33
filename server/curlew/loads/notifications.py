from decimal import Decimal

from django.utils.text import capfirst

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_app_money, format_money
from curlew.ledger.models import Transaction
from curlew.ledger.notifications import append_overdraft_advice, notify_about_transaction
from curlew.loads.errors import CardDeclinedError
from curlew.loads.low_balance.notifications import notify_about_declined_top_up
from curlew.loads.models import Load, LoadState
from curlew.notifications.models import NotificationCategory, NotificationKind, SubjectType
from curlew.notifications.services import notify_user
from curlew.users.security_alerts import send_security_alert


def _format_amount(load: Load, amount_aud: Decimal) -> str:
    """Include the currency code for a closed account, whose messages are mailed."""
    format_amount = format_app_money if load.user.closed_at is None else format_money
    return format_amount(amount_aud, HOME_CURRENCY)


def _notify_about_unsettled_load(
    load: Load, *, kind: NotificationKind, title: str, body: str
) -> None:
    notify_user(
        user_id=load.user_id,
        category=NotificationCategory.PAYMENTS,
        kind=kind,
        title=title,
        body=body,
        subject_type=SubjectType.LOAD,
        subject_id=load.id,
    )


def _report_transaction(
    transaction: Transaction, *, kind: NotificationKind, title: str, body: str
) -> None:
    """Notify the user. A closed account has no device, so its user gets an e-mail."""
    user = transaction.user
    if user.closed_at is None:
        body = append_overdraft_advice(body, user_id=user.id)
        notify_about_transaction(transaction, kind=kind, title=title, body=body)
    else:
        description = f"{body} Your Curlew account is closed, so we'll be in touch if money is due."
        send_security_alert(email=user.email, subject=title, description=description)


def notify_about_load(load: Load) -> None:
    """Tell the user that `load` has settled, has failed or waits for a challenge or a review."""
    amount_text = _format_amount(load, load.amount)
    if load.transaction is not None:
        load_name = "auto top-up" if load.is_top_up else "load"
        _report_transaction(
            load.transaction,
            kind=NotificationKind.LOAD,
            title=f"{amount_text} added",
            body=f"Your {load_name} from {load.funding_card} is in your AUD wallet.",
        )
    elif load.state == LoadState.IN_REVIEW:
        _notify_about_unsettled_load(
            load,
            kind=NotificationKind.PENDING,
            title=f"We're checking your {amount_text} load",
            body=(
                f"Your bank charged {load.funding_card} late, which takes you over your load "
                "limit. We'll add the money once we've checked it."
            ),
        )
    elif load.is_top_up:
        notify_about_declined_top_up(load)
    elif load.has_open_challenge:
        _notify_about_unsettled_load(
            load,
            kind=NotificationKind.PAYMENT_APPROVAL,
            title=f"Confirm your {amount_text} load",
            body="Your bank wants to check that it's you.",
        )
    else:
        _notify_about_unsettled_load(
            load,
            kind=NotificationKind.PAYMENT_FAILED,
            title=f"Your {amount_text} load didn't go through",
            body=CardDeclinedError(load.decline_reason).message,
        )


def notify_about_chargeback(load: Load, transaction: Transaction) -> None:
    """Tell the user about `transaction`, which debits a chargeback of `load` or reverses one."""
    amount_text = _format_amount(load, abs(transaction.amount))
    load_text = f"your {_format_amount(load, load.amount)} load from {load.funding_card}"
    if transaction.amount < 0:
        kind = NotificationKind.MONEY_TAKEN
        title = f"Your bank took back {amount_text}"
        body = (
            f"{load_text} was disputed with the card's bank, so we've taken {amount_text} from "
            "your AUD wallet. If that's a mistake, ask the bank to withdraw the dispute."
        )
    else:
        kind = NotificationKind.REFUND
        title = f"{amount_text} is back in your AUD wallet"
        body = f"The bank has reversed its chargeback of {load_text}."
    _report_transaction(transaction, kind=kind, title=title, body=capfirst(body))
