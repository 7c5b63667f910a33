"""The queues on the index page. Each is a filter on a model's back-office list."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest

from curlew.account_closure.models import AccountClosure, ClosedAccountBalance, ClosureState
from curlew.back_office.models import OverdrawnWallet
from curlew.core.models import ApprovalRequest, ApprovalRequestState
from curlew.core.operator_admin import build_list_url
from curlew.disputes.models import Dispute, DisputeState
from curlew.loads.models import Load, LoadChargeback, LoadChargebackState, LoadState, ProcessorEvent
from curlew.onboarding.models import IdentityCheck, IdentityCheckState
from curlew.outbox.models import OutboxMessage
from curlew.purchases.models import ExcessRefund, ExcessRefundState
from curlew.rates.models import RateJump, RateJumpState
from curlew.reconciliation.models import (
    MismatchState,
    ReportState,
    SettlementMismatch,
    SettlementReport,
)
from curlew.sends.models import BankPayout, PayoutState
from curlew.students.models import StudentId, StudentIdState
from curlew.support.models import CaseState, SupportCase
from curlew.users.models import User


@dataclass(frozen=True)
class Queue:
    title: str
    description: str
    model: type[Model]
    # Field lookups, which the list page also accepts as its query string.
    filters: dict[str, str | bool] = field(default_factory=dict)


@dataclass(frozen=True)
class QueueSummary:
    queue: Queue
    open_count: int
    url: str


REVIEW_QUEUES = [
    Queue(
        "Approval requests",
        "Actions that need a second operator",
        ApprovalRequest,
        {"state__exact": ApprovalRequestState.PENDING},
    ),
    Queue(
        "Rate jumps",
        "Currencies paused after an unusual rate",
        RateJump,
        {"state__exact": RateJumpState.OPEN},
    ),
    Queue(
        "Messages",
        "Customers who are waiting for a reply",
        SupportCase,
        {"state__exact": CaseState.AWAITING_RESPONSE},
    ),
    Queue(
        "Identity checks",
        "Sign-ups that the verifier couldn't pass, or whose ID already has an account",
        IdentityCheck,
        {"state__exact": IdentityCheckState.MANUAL_REVIEW, "user__closed_at__isnull": True},
    ),
    Queue(
        "Rejected identity checks",
        "Open accounts that can't be used until a check passes",
        IdentityCheck,
        {"state__exact": IdentityCheckState.REJECTED, "user__closed_at__isnull": True},
    ),
    Queue(
        "Suspended accounts",
        "Customers who can't move money until they are restored",
        User,
        {"suspended_at__isnull": False},
    ),
    Queue(
        "Student IDs",
        "Enrolment documents to check",
        StudentId,
        {"state__exact": StudentIdState.PENDING},
    ),
    Queue(
        "Disputes",
        "Purchases that customers have reported",
        Dispute,
        {"state__exact": DisputeState.OPEN},
    ),
    Queue(
        "Dispute evidence",
        "Filed disputes that the issuer needs more for",
        Dispute,
        {"requires_evidence": "True"},
    ),
    Queue(
        "Dispute updates",
        "Holds to release, and promised updates that are due",
        Dispute,
        {"is_update_due": "True"},
    ),
    Queue(
        "Excess refunds",
        "Refunds above the price paid, or with no known purchase",
        ExcessRefund,
        {"state__exact": ExcessRefundState.OPEN},
    ),
    Queue(
        "Loads in review",
        "Late card charges above a load limit",
        Load,
        {"state__exact": LoadState.IN_REVIEW},
    ),
    Queue(
        "Load chargebacks",
        "Loads that the card's bank has taken back",
        LoadChargeback,
        {"state__exact": LoadChargebackState.OPEN},
    ),
    Queue(
        "Accounts in debt",
        "Open accounts whose AUD wallet is below zero",
        OverdrawnWallet,
    ),
    Queue(
        "Payouts in review",
        "Large bank transfers funded by a new card",
        BankPayout,
        {"state__exact": PayoutState.IN_REVIEW},
    ),
    Queue(
        "Closure payouts",
        "Final payouts above the daily limit, or funded by a new card",
        AccountClosure,
        {"state__exact": ClosureState.AWAITING_APPROVAL},
    ),
    Queue(
        "Postings after closure",
        "Closed accounts that hold or owe money",
        ClosedAccountBalance,
    ),
    Queue(
        "Settlement mismatches",
        "Differences between a partner's reports and the ledger",
        SettlementMismatch,
        {"state__exact": MismatchState.OPEN},
    ),
]

PARTNER_QUEUES = [
    Queue(
        "Pending loads",
        "Card charges with no known outcome",
        Load,
        {"state__exact": LoadState.PENDING},
    ),
    Queue(
        "Unmatched charges",
        "Card charges with no load of that reference and amount",
        ProcessorEvent,
        {"requires_review__exact": "1"},
    ),
    Queue(
        "Pending payouts",
        "Bank transfers that haven't settled",
        BankPayout,
        {"state__exact": PayoutState.PENDING},
    ),
    Queue(
        "Pending reports",
        "Settlement reports that a partner hasn't completed",
        SettlementReport,
        {"state__exact": ReportState.PENDING},
    ),
    Queue(
        "Failing messages",
        "Mail, SMS, push and partner requests",
        OutboxMessage,
    ),
]


def summarize_queues(request: HttpRequest, queues: Sequence[Queue]) -> list[QueueSummary]:
    """Count the open items of each of `queues` that the operator may view."""
    summaries = []
    for queue in queues:
        model_admin = admin.site.get_model_admin(queue.model)
        if model_admin.has_view_permission(request):
            open_count = model_admin.get_queryset(request).filter(**queue.filters).count()
            url = build_list_url(queue.model, **queue.filters)
            summaries.append(QueueSummary(queue, open_count, url))
    return summaries
