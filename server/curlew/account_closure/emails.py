"""A closed account has no device to notify, so its user is told by e-mail."""

from curlew.account_closure.models import AccountClosure, ClosureState
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money
from curlew.sends.models import BankPayout
from curlew.users.security_alerts import send_security_alert


def _describe_bank_account(account_number: str) -> str:
    return f"the bank account ending in {account_number[-3:]}"


def _describe_closing_balance(closure: AccountClosure) -> str:
    if closure.closing_balance_aud == 0:
        return "There was no money left in it."
    amount_text = format_money(closure.closing_balance_aud, HOME_CURRENCY)
    payout_text = f"{amount_text} to {_describe_bank_account(closure.account_number)}"
    if closure.state == ClosureState.AWAITING_APPROVAL:
        return f"We'll send {payout_text} once our team has checked the transfer."
    return f"We're sending {payout_text}."


def send_closure_email(closure: AccountClosure) -> None:
    send_security_alert(
        email=closure.user.email,
        subject="Your Curlew account is closed",
        description=(
            "We've closed your account and cancelled your cards. "
            f"{_describe_closing_balance(closure)} "
            "If cash back or a refund arrives later, we'll pass it on to you."
        ),
    )


def send_payout_email(payout: BankPayout) -> None:
    send_security_alert(
        email=payout.user.email,
        subject="Your money is on its way",
        description=(
            f"We're sending {format_money(payout.amount, HOME_CURRENCY)} from your closed Curlew "
            f"account to {_describe_bank_account(payout.account_number)}."
        ),
    )


def send_bank_account_change_email(closure: AccountClosure) -> None:
    send_security_alert(
        email=closure.user.email,
        subject="We've changed your bank details",
        description=(
            "Any money from your closed Curlew account will now go to "
            f"{_describe_bank_account(closure.account_number)}."
        ),
    )
