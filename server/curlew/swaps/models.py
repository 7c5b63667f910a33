from django.db import models

from curlew.core.model_fields import EXCHANGE_RATE, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.ledger.models import Transaction
from curlew.users.models import User


class Quote(BaseModel):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    from_currency = models.CharField(max_length=3)
    to_currency = models.CharField(max_length=3)
    rate = models.DecimalField(**EXCHANGE_RATE)
    sell_amount = models.DecimalField(**WALLET_AMOUNT)
    buy_amount = models.DecimalField(**WALLET_AMOUNT)
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True)
    # When the user redeemed another quote, which expires this one early.
    superseded_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "expires_at"], name="quote_by_user")]


class SwapCapEntry(BaseModel):
    """The AUD value that a swap counts toward the daily swap cap."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    transaction = models.OneToOneField(Transaction, on_delete=models.PROTECT, related_name="+")
    amount_aud = models.DecimalField(**WALLET_AMOUNT)

    class Meta:
        indexes = [models.Index(fields=["user", "created_at"], name="swap_cap_entry_by_user")]
