from decimal import Decimal

from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.db.models import Exists, OuterRef, QuerySet
from django.http import HttpRequest

from curlew.account_closure import services
from curlew.account_closure.forms import ChangeBankAccountForm
from curlew.account_closure.models import AccountClosure, ClosedAccountBalance, ClosureState
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money
from curlew.core.operator_admin import OperatorAction, build_queue_ordering
from curlew.gateways.bank_payouts import BankDetails
from curlew.ledger.models import Wallet
from curlew.ledger.selectors import compute_total_balance
from curlew.sends.admin import PayoutReviewAdmin


def _has_positive_balance(closure: AccountClosure) -> bool:
    return any(wallet.balance > 0 for wallet in closure.user.wallets.all())


def _has_negative_balance(closure: AccountClosure) -> bool:
    return any(wallet.balance < 0 for wallet in closure.user.wallets.all())


def _compute_debt_aud(closure: AccountClosure) -> Decimal:
    return -compute_total_balance(user=closure.user).total_aud


CHANGE_BANK_ACCOUNT = OperatorAction(
    name="change-bank-account",
    label="Change bank account",
    perform=lambda closure, reason, **fields: services.change_payout_account(
        closure=closure, bank_details=BankDetails(**fields)
    ),
    is_available=_has_positive_balance,
    reason_help_text="Say how you confirmed that the account is theirs. We email them the change.",
    form_class=ChangeBankAccountForm,
    requires_approval=True,
)


@admin.register(AccountClosure)
class AccountClosureAdmin(PayoutReviewAdmin):
    list_display = ["user", "get_legal_name", "format_balances", "state", "created_at"]
    list_filter = ["state"]
    ordering = build_queue_ordering(ClosureState.AWAITING_APPROVAL)
    search_fields = ["user__email", "user__legal_name"]
    fields = readonly_fields = (
        "user",
        "get_legal_name",
        "state",
        "format_balances",
        "account_name",
        "bsb",
        "account_number",
        "bank_details_requested_at",
        "bank_details_changed_at",
        "describe_latest_payout",
        "render_new_card_credits",
        "closing_balance_aud",
        "created_at",
    )
    operator_actions = [
        OperatorAction(
            name="approve",
            label="Approve payout",
            perform=lambda closure, reason: services.approve_closure_payout(closure=closure),
            is_available=lambda closure: closure.state == ClosureState.AWAITING_APPROVAL,
        ),
        CHANGE_BANK_ACCOUNT,
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[AccountClosure]:
        return (
            super().get_queryset(request).select_related("user").prefetch_related("user__wallets")
        )

    @admin.display(description="Balance now")
    def format_balances(self, closure: AccountClosure) -> str:
        wallets = [wallet for wallet in closure.user.wallets.all() if wallet.balance != 0]
        return ", ".join(format_money(wallet.balance, wallet.currency) for wallet in wallets)

    @admin.display(description="Latest bank transfer")
    def describe_latest_payout(self, closure: AccountClosure) -> str:
        payout = closure.user.bank_payouts.order_by("created_at").last()
        if payout is None:
            return self.get_empty_value_display()
        amount_text = format_money(payout.amount, HOME_CURRENCY)
        return f"{amount_text} to {payout.account_number}: {payout.state}. {payout.return_reason}"


@admin.register(ClosedAccountBalance)
class ClosedAccountBalanceAdmin(AccountClosureAdmin):
    """Lists the completed closures that have a non-zero wallet balance."""

    list_title = "Postings after closure"
    list_display = [
        "user",
        "get_legal_name",
        "format_balances",
        "bank_details_requested_at",
        "bank_details_changed_at",
    ]
    list_filter = []
    operator_actions = [
        OperatorAction(
            name="pay-out",
            label="Pay out balance",
            perform=lambda closure, reason: services.pay_out_remaining_balance(closure=closure),
            is_available=_has_positive_balance,
        ),
        CHANGE_BANK_ACCOUNT,
        OperatorAction(
            name="record-repayment",
            label="Record debt as repaid",
            perform=lambda closure, reason: services.record_debt_repayment(closure=closure),
            is_available=_has_negative_balance,
            reason_help_text="Enter the reference of the customer's payment.",
            requires_approval=True,
            get_credit_aud=_compute_debt_aud,
        ),
        OperatorAction(
            name="write-off",
            label="Write off debt",
            perform=lambda closure, reason: services.write_off_debt(closure=closure),
            is_available=_has_negative_balance,
            requires_approval=True,
            get_credit_aud=_compute_debt_aud,
        ),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[AccountClosure]:
        has_balance = Exists(Wallet.objects.filter(user=OuterRef("user")).exclude(balance=0))
        return super().get_queryset(request).filter(has_balance, state=ClosureState.COMPLETED)

    def log_change(self, request: HttpRequest, obj: AccountClosure, message: str) -> LogEntry:
        # This admin omits zero balances, so the log entry links to the AccountClosure page.
        return super().log_change(request, AccountClosure.objects.get(id=obj.id), message)
