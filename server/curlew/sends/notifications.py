from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_app_money
from curlew.ledger.models import Transaction
from curlew.ledger.notifications import notify_about_transaction
from curlew.notifications.models import NotificationKind
from curlew.sends.models import BankPayout


def notify_money_received(credit: Transaction) -> None:
    amount_text = format_app_money(credit.amount, credit.currency)
    notify_about_transaction(
        credit,
        kind=NotificationKind.MONEY_RECEIVED,
        title=f"{credit.counterparty_name} sent you {amount_text}",
        body=credit.reference or f"It's in your {credit.currency} wallet.",
    )


def _describe_payee(payout: BankPayout) -> str:
    return "your bank account" if payout.is_withdrawal else payout.account_name


def _explain_return(payout: BankPayout) -> str:
    if payout.review_reason:
        return "We checked this transfer and couldn't send it. Message us if you need help."
    advice = "Check the BSB and account number before you try again."
    reason = payout.return_reason.rstrip(".")
    return f"Reason: {reason}. {advice}" if reason else advice


def notify_payout_released(payout: BankPayout) -> None:
    amount_text = format_app_money(payout.amount, HOME_CURRENCY)
    notify_about_transaction(
        payout.transaction,
        kind=NotificationKind.BANK_TRANSFER,
        title="Bank transfer on its way",
        body=f"We've finished our check and sent {amount_text} to {_describe_payee(payout)}.",
    )


def notify_payout_settled(payout: BankPayout) -> None:
    amount_text = format_app_money(payout.amount, HOME_CURRENCY)
    notify_about_transaction(
        payout.transaction,
        kind=NotificationKind.BANK_TRANSFER,
        title="Bank transfer complete",
        body=f"{amount_text} was paid to {_describe_payee(payout)}.",
    )


def notify_payout_returned(payout: BankPayout) -> None:
    amount_text = format_app_money(payout.amount, HOME_CURRENCY)
    notify_about_transaction(
        payout.transaction,
        kind=NotificationKind.PAYMENT_FAILED,
        title="Bank transfer returned",
        body=(
            f"The {amount_text} you sent to {_describe_payee(payout)} is back in your wallet. "
            f"{_explain_return(payout)}"
        ),
    )
