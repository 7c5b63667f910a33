from django.db import models

from curlew.core.model_fields import WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.gateways.bank_payouts import BankDetails
from curlew.sends.models import MAX_ACCOUNT_NAME_LENGTH
from curlew.users.models import User


class ClosureState(models.TextChoices):
    # The account is closed, and its money stays in the AUD wallet until an operator approves.
    AWAITING_APPROVAL = "awaiting_approval", "Awaiting approval"
    COMPLETED = "completed"


class AccountClosure(BaseModel):
    user = models.OneToOneField(User, on_delete=models.PROTECT, related_name="closure")
    state = models.CharField(max_length=20, choices=ClosureState, db_index=True)
    closing_balance_aud = models.DecimalField("closing balance (AUD)", **WALLET_AMOUNT)
    # Text for the user. Blank unless a new card funded the closing balance.
    review_reason = models.TextField(blank=True)
    # Blank if the account closed with no money due.
    account_name = models.CharField(max_length=MAX_ACCOUNT_NAME_LENGTH, blank=True)
    bsb = models.CharField("BSB", max_length=6, blank=True)
    account_number = models.CharField(max_length=9, blank=True)
    bank_details_changed_at = models.DateTimeField(null=True)
    # When the one valid link to the bank details page was mailed. Null if there is none.
    bank_details_requested_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Closed account of {self.user.legal_name or self.user.email}"

    @property
    def bank_details(self) -> BankDetails | None:
        if not self.account_number:
            return None
        return BankDetails(self.account_name, self.bsb, self.account_number)


class ClosedAccountBalance(AccountClosure):
    """A completed closure, as the back office lists it when money has posted since."""

    class Meta:
        proxy = True
