from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money
from curlew.ledger.models import Transaction
from curlew.ledger.notifications import notify_about_transaction
from curlew.sends.models import BankPayout


def notify_money_received(credit: Transaction) -> None:
    amount_text = format_money(credit.amount, credit.currency)
    notify_about_transaction(
        credit,
        title=f"{credit.counterparty_name} sent you {amount_text}",
        body=credit.reference or f"It's in your {credit.currency} wallet.",
    )


def notify_payout_released(payout: BankPayout) -> None:
    amount_text = format_money(payout.amount, HOME_CURRENCY)
    notify_about_transaction(
        payout.transaction,
        title="Bank transfer on its way",
        body=f"We've finished our check and sent {amount_text} to {payout.account_name}.",
    )


def notify_payout_settled(payout: BankPayout) -> None:
    amount_text = format_money(payout.amount, HOME_CURRENCY)
    notify_about_transaction(
        payout.transaction,
        title="Bank transfer complete",
        body=f"{amount_text} was paid to {payout.account_name}.",
    )


def notify_payout_returned(payout: BankPayout) -> None:
    amount_text = format_money(payout.amount, HOME_CURRENCY)
    advice = (
        "We checked this transfer and couldn't send it. Message us if you need help."
        if payout.review_reason
        else "Check the BSB and account number before you try again."
    )
    notify_about_transaction(
        payout.transaction,
        title="Bank transfer returned",
        body=(
            f"The {amount_text} you sent to {payout.account_name} is back in your wallet. {advice}"
        ),
    )
