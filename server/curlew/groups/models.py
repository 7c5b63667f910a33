from datetime import datetime
from functools import cached_property

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from curlew.core.mobile_numbers import get_last_digits
from curlew.core.model_fields import EXCHANGE_RATE, LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO
from curlew.core.public_urls import build_public_url
from curlew.ledger.models import MerchantCategory, Transaction
from curlew.splits.models import get_reminder_interval_end
from curlew.users.models import User

MIN_MEMBER_COUNT = 2
MAX_MEMBER_COUNT = 20
MAX_EXPENSE_COUNT = 5_000
MAX_NAME_LENGTH = 60
MAX_TITLE_LENGTH = 80


class Group(BaseModel):
    """A transaction locks this row before it changes a member, an expense or a payment."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    updated_at = models.DateTimeField(default=timezone.now)
    # Stored, like the members' balances, so that reading a group does not depend on its history.
    expense_count = models.PositiveIntegerField(default=0)
    total_aud = models.DecimalField("total (AUD)", **WALLET_AMOUNT, default=ZERO)
    next_rounding_index = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return self.name

    @cached_property
    def all_members(self) -> list["GroupMember"]:
        """Includes removed members. Services change these instances, so the list stays current."""
        return list(self.members.all())

    @property
    def current_members(self) -> list["GroupMember"]:
        return [member for member in self.all_members if member.state != MemberState.REMOVED]

    @property
    def removed_members(self) -> list["GroupMember"]:
        return [member for member in self.all_members if member.state == MemberState.REMOVED]


class MemberState(models.TextChoices):
    GUEST = "guest"
    INVITED = "invited"
    # The only state in which the member's user can read or change the group.
    ACTIVE = "active"
    REMOVED = "removed"


class GroupMember(BaseModel):
    group = models.ForeignKey(
        Group, on_delete=models.PROTECT, related_name="members", db_index=False
    )
    sort_index = models.PositiveIntegerField()
    # As typed by the member who added them, and their public name once they accept.
    name = models.TextField()
    state = models.CharField(max_length=10, choices=MemberState, default=MemberState.GUEST)
    user = models.ForeignKey(
        User, on_delete=models.PROTECT, null=True, related_name="group_members"
    )
    # The invited number. The account that confirms a guest's number is invited in their place.
    mobile = models.CharField(max_length=16, blank=True)
    inviter_name = models.TextField(blank=True)
    # Whether the invited user was this member before, and so keeps its costs in their trips.
    is_rejoining = models.BooleanField(default=False)
    # Blank if the member has no web link.
    link_token = models.CharField(max_length=32, blank=True)
    # Positive if the member is owed money. A group's balances sum to zero.
    balance_aud = models.DecimalField("balance (AUD)", **WALLET_AMOUNT, default=ZERO)
    reminded_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["sort_index"]
        indexes = [
            models.Index(
                fields=["mobile"], condition=Q(state=MemberState.GUEST), name="guest_by_mobile"
            )
        ]
        constraints = [
            models.UniqueConstraint(fields=["group", "user"], name="member_unique_user"),
            models.UniqueConstraint(
                fields=["link_token"], condition=~Q(link_token=""), name="member_unique_link_token"
            ),
            models.CheckConstraint(
                condition=~Q(state=MemberState.REMOVED) | Q(balance_aud=0),
                name="removed_member_has_no_balance",
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def is_active(self) -> bool:
        return self.state == MemberState.ACTIVE

    @property
    def mobile_last_digits(self) -> str:
        return get_last_digits(self.mobile)

    @property
    def link_url(self) -> str:
        return build_public_url("guest_page", self.link_token) if self.link_token else ""

    @property
    def next_reminder_at(self) -> datetime | None:
        return get_reminder_interval_end(self.reminded_at)


class ShareMode(models.TextChoices):
    EQUAL = "equal", "Equally"
    WEIGHTS = "weights", "By weights"
    AMOUNTS = "amounts", "By amounts"


class PaymentMethod(models.TextChoices):
    CARD = "card"
    CASH = "cash"


class RateSource(models.TextChoices):
    PURCHASE = "purchase"
    DAILY = "daily"
    CUSTOM = "custom"


class Expense(BaseModel):
    """Spending that moves no money. The client chooses `id`, and a deleted row keeps it in use."""

    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="expenses")
    # Both are null for a personal expense, which has no shares.
    group = models.ForeignKey(
        Group, on_delete=models.PROTECT, null=True, related_name="expenses", db_index=False
    )
    payer_member = models.ForeignKey(
        GroupMember, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    category = models.CharField(max_length=16, choices=MerchantCategory)
    date = models.DateField()
    # Orders by `date` and then `created_at`. A page's cursor can compare only one column.
    sort_key = models.BigIntegerField()
    payment_method = models.CharField(
        max_length=4, choices=PaymentMethod, default=PaymentMethod.CASH
    )
    # The author's card purchase. The amounts follow its price, and are zero after a whole refund.
    source_transaction = models.ForeignKey(
        Transaction, on_delete=models.PROTECT, null=True, related_name="expenses", db_index=False
    )

    amount = models.DecimalField(**LOCAL_AMOUNT)
    currency = models.CharField(max_length=3)
    amount_aud = models.DecimalField(**WALLET_AMOUNT)
    units_per_aud = models.DecimalField(**EXCHANGE_RATE)
    rate_source = models.CharField(max_length=10, choices=RateSource)

    mode = models.CharField(max_length=10, choices=ShareMode, default=ShareMode.EQUAL)
    # Modulo the share count, the index of the share that is first to get an odd cent.
    rounding_index = models.PositiveIntegerField(default=0)
    version = models.PositiveIntegerField(default=0)
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["group", "-sort_key", "-id"],
                condition=Q(deleted_at=None),
                name="expense_by_group",
            ),
            models.Index(
                fields=["group", "date"],
                include=["amount_aud"],
                condition=Q(deleted_at=None),
                name="expense_by_group_and_date",
            ),
            models.Index(
                fields=["author", "-sort_key", "-id"],
                condition=Q(deleted_at=None, group=None),
                name="expense_personal_by_author",
            ),
            models.Index(
                fields=["author", "-sort_key", "-id"],
                condition=Q(deleted_at=None, group=None, payment_method=PaymentMethod.CASH),
                name="expense_cash_by_author",
            ),
            models.Index(
                fields=["payer_member", "-sort_key", "-id"],
                condition=Q(deleted_at=None, payment_method=PaymentMethod.CASH),
                name="expense_cash_by_payer",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["source_transaction"],
                condition=Q(deleted_at=None),
                name="expense_unique_purchase",
            ),
            models.CheckConstraint(
                condition=Q(group=None) ^ Q(payer_member__isnull=False),
                name="expense_payer_matches_group",
            ),
        ]

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None


class ExpenseShare(models.Model):
    expense = models.ForeignKey(
        Expense, on_delete=models.PROTECT, related_name="shares", db_index=False
    )
    member = models.ForeignKey(GroupMember, on_delete=models.PROTECT, related_name="shares")
    # The amounts are in proportion to this: 1, the entered weight or the entered amount.
    weight = models.DecimalField(**LOCAL_AMOUNT)
    amount = models.DecimalField(**LOCAL_AMOUNT)
    amount_aud = models.DecimalField(**WALLET_AMOUNT)

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(fields=["expense", "member"], name="share_unique_member")
        ]

    def __str__(self) -> str:
        return f"share of expense {self.expense_id}"


class GroupPayment(BaseModel):
    """A repayment: a send if it has a `transaction`, and otherwise a member's record of one."""

    group = models.ForeignKey(
        Group, on_delete=models.PROTECT, related_name="payments", db_index=False
    )
    author = models.ForeignKey(GroupMember, on_delete=models.PROTECT, related_name="+")
    from_member = models.ForeignKey(GroupMember, on_delete=models.PROTECT, related_name="+")
    to_member = models.ForeignKey(GroupMember, on_delete=models.PROTECT, related_name="+")
    amount_aud = models.DecimalField(**WALLET_AMOUNT)
    # The sender's row.
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, null=True, related_name="group_payment"
    )
    rejected_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["group", "-created_at", "-id"], name="payment_by_group")]
        constraints = [
            models.CheckConstraint(
                condition=Q(amount_aud__gt=0) & ~Q(from_member=F("to_member")),
                name="group_payment_changes_balances",
            )
        ]

    @property
    def is_from_wallet(self) -> bool:
        return self.transaction_id is not None

    def is_rejectable_by(self, member: GroupMember) -> bool:
        """Any member acts for a recipient who has no access to the group."""
        if self.is_from_wallet or self.rejected_at is not None:
            return False
        return member.id in (self.to_member_id, self.author_id) or not self.to_member.is_active


class ChangeKind(models.TextChoices):
    GROUP_RENAMED = "group_renamed"
    MEMBER_ADDED = "member_added"
    MEMBER_EDITED = "member_edited"
    MEMBER_JOINED = "member_joined"
    MEMBER_DECLINED = "member_declined"
    MEMBER_LEFT = "member_left"
    MEMBER_REMOVED = "member_removed"
    MEMBER_RESTORED = "member_restored"
    EXPENSE_ADDED = "expense_added"
    EXPENSE_EDITED = "expense_edited"
    EXPENSE_REPRICED = "expense_repriced"
    EXPENSE_DELETED = "expense_deleted"
    PAYMENT_ADDED = "payment_added"
    PAYMENT_REJECTED = "payment_rejected"


class ChangedField(models.TextChoices):
    NAME = "name"
    MOBILE = "mobile"
    TITLE = "title"
    AMOUNT = "amount"
    RATE = "rate"
    CATEGORY = "category"
    DATE = "date"
    PAYER = "payer"
    PAYMENT_METHOD = "payment_method"
    MODE = "mode"
    SHARES = "shares"


class GroupChange(BaseModel):
    """An entry of the append-only log that every member can read."""

    group = models.ForeignKey(
        Group, on_delete=models.PROTECT, related_name="changes", db_index=False
    )
    kind = models.CharField(max_length=20, choices=ChangeKind)
    # Null if no member made the change.
    actor = models.ForeignKey(
        GroupMember, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    # The name of the group, the member or a payment's sender, or the title of the expense.
    subject_name = models.TextField()
    expense = models.ForeignKey(Expense, on_delete=models.PROTECT, null=True, related_name="+")
    payment = models.ForeignKey(
        GroupPayment, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    amount_aud = models.DecimalField(**WALLET_AMOUNT, null=True)
    # A list of {"field", "before", "after"}, with a ChangedField and two display texts.
    field_changes = models.JSONField(default=list)

    class Meta:
        indexes = [models.Index(fields=["group", "-created_at", "-id"], name="change_by_group")]
