"""Builds the records that tests and benchmarks start from."""

import itertools
import uuid
from datetime import date
from decimal import Decimal
from functools import cache
from typing import Any

from django.contrib.auth.hashers import make_password
from django.db.transaction import atomic
from django.utils import timezone

from curlew.gateways.rate_feed import RateSnapshot
from curlew.ledger.journal import build_system_posting, build_wallet_posting, post_entry
from curlew.ledger.models import Account, TransactionKind
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction, create_wallets
from curlew.rates.services import store_rates
from curlew.users.models import Device, DeviceLogin, KycState, SignUpStep, User
from dev.fakes.rate_feed import read_sample_rates

PASSWORD = "wattle-harbour-42"

_mobile_sequence = itertools.count(61_491_000_000)


@cache
def _hash_password() -> str:
    # Cached, because Argon2 takes longer than the rest of `create_user`.
    return make_password(PASSWORD)


def generate_mobile() -> str:
    return f"+{next(_mobile_sequence)}"


def create_user(**overrides: Any) -> User:
    """Create a verified user with a confirmed mobile and empty wallets."""
    fields = {
        "email": f"user-{uuid.uuid4().hex[:12]}@example.com",
        "password": _hash_password(),
        "mobile": generate_mobile(),
        "mobile_confirmed_at": timezone.now(),
        "legal_name": "Mia Tran",
        "dob": date(1990, 3, 14),
        "address": {
            "street": "12 Wattle Street",
            "suburb": "Brunswick",
            "state": "VIC",
            "postcode": "3056",
        },
        "document_type": "passport",
        "document_number": "PA1234567",
        "sign_up_step": SignUpStep.COMPLETE,
        "kyc_state": KycState.VERIFIED,
    }
    user = User.objects.create(**fields | overrides)
    create_wallets(user=user)
    return user


def create_login(user: User) -> DeviceLogin:
    device = Device.objects.create(user=user, hardware_id=uuid.uuid4().hex, name="Test phone")
    return DeviceLogin.objects.create(user=user, device=device)


def set_rates(**units_per_aud: str) -> None:
    """Store the sample rates as of now, unvalidated, with `units_per_aud` replacing some."""
    overrides = {code: Decimal(rate) for code, rate in units_per_aud.items()}
    store_rates(snapshot=RateSnapshot(timezone.now(), read_sample_rates() | overrides))


@atomic
def fund_wallet(user: User, amount: str, currency: str = "AUD") -> None:
    """Credit a wallet directly, with no funding card and no cap."""
    wallet = get_wallet(user_id=user.id, currency=currency)
    credit = Decimal(amount)
    transaction = create_transaction(wallet=wallet, kind=TransactionKind.LOAD, amount=credit)
    post_entry(
        [
            build_wallet_posting(wallet, credit, transaction),
            build_system_posting(Account.FUNDING, -credit, currency),
        ]
    )


def get_balance(user: User, currency: str = "AUD") -> Decimal:
    return get_wallet(user_id=user.id, currency=currency).balance
