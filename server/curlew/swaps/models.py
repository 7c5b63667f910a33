from django.db import models

from curlew.core.model_fields import EXCHANGE_RATE, WALLET_AMOUNT
from curlew.core.models import BaseModel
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
