"""A closed account has no device to notify, so its user is told by e-mail."""

from decimal import Decimal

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
        delay_text = f"We'll send {payout_text} once our team has checked the transfer."
        return f"{delay_text} {closure.review_reason}".strip()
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


def send_bank_details_request_email(closure: AccountClosure, url: str, lifetime_days: int) -> None:
    cause_text = (
        f"Our transfer to {_describe_bank_account(closure.account_number)} came back to us."
        if closure.account_number
        else "Money has arrived in your closed Curlew account, and we have no bank account for you."
    )
    send_security_alert(
        email=closure.user.email,
        subject="Tell us where to send your money",
        description=(
            f"{cause_text} It's safe, and we'll send it on once you give us your bank details:\n\n"
            f"{url}\n\n"
            f"The link works once, for {lifetime_days} days. You'll need the number of the ID you "
            "signed up with. Please don't send bank details by email."
        ),
    )


def send_debt_cleared_email(closure: AccountClosure, debt_aud: Decimal) -> None:
    send_security_alert(
        email=closure.user.email,
        subject="You don't owe us anything",
        description=(
            f"We've cleared the {format_money(debt_aud, HOME_CURRENCY)} owing on your closed "
            "Curlew account."
        ),
    )
