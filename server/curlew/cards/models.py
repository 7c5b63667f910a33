from django.db import models

from curlew.core.models import BaseModel
from curlew.users.models import User


class CardType(models.TextChoices):
    VIRTUAL = "virtual"
    PHYSICAL = "physical"


class CardState(models.TextChoices):
    ACTIVE = "active"
    FROZEN = "frozen"
    ORDERED = "ordered"
    SHIPPED = "shipped"
    INACTIVE = "inactive"
    CANCELLED = "cancelled"


class Card(BaseModel):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="cards")
    type = models.CharField(max_length=10, choices=CardType)
    state = models.CharField(max_length=10, choices=CardState)
    issuer_ref = models.CharField(max_length=100, unique=True)
    last4 = models.CharField(max_length=4)
    expiry = models.CharField(max_length=5)
