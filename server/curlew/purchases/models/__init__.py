from curlew.purchases.models.credits import (
    CreditKind,
    ExcessRefund,
    ExcessRefundState,
    PurchaseCredit,
)
from curlew.purchases.models.issuer_events import (
    HOLD_TIMEOUT_PREFIX,
    EventType,
    IssuerEvent,
    NoEffectReason,
    PaymentChannel,
    is_dcc_payment,
)
from curlew.purchases.models.purchases import FundingSwap, Purchase

__all__ = [
    "HOLD_TIMEOUT_PREFIX",
    "CreditKind",
    "EventType",
    "ExcessRefund",
    "ExcessRefundState",
    "FundingSwap",
    "IssuerEvent",
    "NoEffectReason",
    "PaymentChannel",
    "Purchase",
    "PurchaseCredit",
    "is_dcc_payment",
]
