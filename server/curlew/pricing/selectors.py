from dataclasses import dataclass
from decimal import Decimal

from curlew.core.money import ZERO
from curlew.loads.limits import DAILY_LOAD_CAP, LOAD_FEE, MAX_LOAD_AMOUNT, MIN_LOAD_AMOUNT
from curlew.sends.limits import DAILY_SEND_CAP_AUD
from curlew.splits.models import MAX_PARTICIPANT_COUNT
from curlew.swaps.limits import DAILY_SWAP_CAP_AUD
from curlew.swaps.services import QUOTE_LIFETIME


@dataclass(frozen=True)
class Fees:
    """Only loads have a fee constant: no other service has code that could charge one."""

    account_aud: Decimal = ZERO
    load_aud: Decimal = LOAD_FEE
    swap_aud: Decimal = ZERO
    send_aud: Decimal = ZERO
    foreign_purchase_aud: Decimal = ZERO
    atm_withdrawal_aud: Decimal = ZERO
    physical_card_aud: Decimal = ZERO
    account_closure_aud: Decimal = ZERO


@dataclass(frozen=True)
class AccountLimits:
    min_load_aud: Decimal = MIN_LOAD_AMOUNT
    max_load_aud: Decimal = MAX_LOAD_AMOUNT
    daily_load_cap_aud: Decimal = DAILY_LOAD_CAP
    daily_send_cap_aud: Decimal = DAILY_SEND_CAP_AUD
    daily_swap_cap_aud: Decimal = DAILY_SWAP_CAP_AUD
    max_split_participant_count: int = MAX_PARTICIPANT_COUNT
    quote_lifetime_seconds: int = int(QUOTE_LIFETIME.total_seconds())


@dataclass(frozen=True)
class Pricing:
    fees: Fees
    limits: AccountLimits


def get_pricing() -> Pricing:
    return Pricing(fees=Fees(), limits=AccountLimits())
