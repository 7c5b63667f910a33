from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money
from curlew.ledger.models import Transaction
from curlew.notifications.models import NotificationCategory, SubjectType
from curlew.notifications.services import notify_user
from curlew.sends.models import BankPayout


def _notify_about_transaction(transaction: Transaction, *, title: str, body: str) -> None:
    notify_user(
        user_id=transaction.user_id,
        category=NotificationCategory.PAYMENTS,
        title=title,
        body=body,
        subject_type=SubjectType.TRANSACTION,
        subject_id=transaction.id,
    )


def notify_money_received(credit: Transaction) -> None:
    amount_text = format_money(credit.amount, credit.currency)
    _notify_about_transaction(
        credit,
        title=f"{credit.counterparty_name} sent you {amount_text}",
        body=credit.reference or f"It's in your {credit.currency} wallet.",
    )


def notify_payout_settled(payout: BankPayout) -> None:
    amount_text = format_money(payout.amount, HOME_CURRENCY)
    _notify_about_transaction(
        payout.transaction,
        title="Bank transfer complete",
        body=f"{amount_text} was paid to {payout.account_name}.",
    )


def notify_payout_returned(payout: BankPayout) -> None:
    amount_text = format_money(payout.amount, HOME_CURRENCY)
    _notify_about_transaction(
        payout.transaction,
        title="Bank transfer returned",
        body=(
            f"The {amount_text} you sent to {payout.account_name} is back in your wallet. "
            "Check the BSB and account number before you try again."
        ),
    )
