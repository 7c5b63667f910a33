from django.db import models
from django.db.models import Q

from curlew.core.models import BaseModel
from curlew.users.models import DeviceLogin, User


class NotificationCategory(models.TextChoices):
    PURCHASES = "purchases"
    PAYMENTS = "payments"
    SPLITS = "splits"
    CASHBACK = "cashback"
    RATES = "rates"
    ACCOUNT = "account"
    SECURITY = "security"


MANDATORY_CATEGORIES = [NotificationCategory.SECURITY]


class NotificationKind(models.TextChoices):
    """What happened, which selects the icon. The app accepts a kind that it does not know."""

    PURCHASE = "purchase"
    PURCHASE_DECLINED = "purchase_declined"
    REFUND = "refund"
    PAYMENT_APPROVAL = "payment_approval"
    LOAD = "load"
    PENDING = "pending"
    PAYMENT_FAILED = "payment_failed"
    MONEY_RECEIVED = "money_received"
    MONEY_TAKEN = "money_taken"
    BANK_TRANSFER = "bank_transfer"
    BALANCE_CORRECTION = "balance_correction"
    LOW_BALANCE = "low_balance"
    AUTO_TOP_UP = "auto_top_up"
    CASHBACK = "cashback"
    SWAP = "swap"
    RATE_TARGET = "rate_target"
    SPLIT = "split"
    REMINDER = "reminder"
    SETTLED = "settled"
    REQUEST_CANCELLED = "request_cancelled"
    GROUP = "group"
    EXPENSE = "expense"
    CARD_READY = "card_ready"
    CARD_DELIVERY = "card_delivery"
    CARD_FROZEN = "card_frozen"
    CARD_CANCELLED = "card_cancelled"
    PIN_CHANGED = "pin_changed"
    PHONE_WALLET = "phone_wallet"
    SIGN_IN = "sign_in"
    SECURITY = "security"
    PERSONAL_DETAILS = "personal_details"
    STUDENT = "student"
    SUPPORT = "support"
    DISPUTE = "dispute"


class SubjectType(models.TextChoices):
    """What a notification opens in the app."""

    TRANSACTION = "transaction"
    LOAD = "load"
    LOW_BALANCE_RULE = "low_balance_rule"
    CARD = "card"
    CANCELLED_CARD = "cancelled_card"
    PHONE_WALLETS = "phone_wallets"
    SPLIT = "split"
    GROUP = "group"
    GROUP_INVITATION = "group_invitation"
    EXPENSE = "expense"
    CASHBACK = "cashback"
    STUDENT_ID = "student_id"
    CARD_PROGRAM = "card_program"
    RATE_TARGET = "rate_target"
    PAYMENT_APPROVAL = "payment_approval"
    SUPPORT_CASE = "support_case"
    ACCOUNT = "account"
    PERSONAL_DETAILS = "personal_details"
    SECURITY = "security"


class Resource(models.TextChoices):
    """A part of a user's data. A live event names those that the app must fetch again."""

    ACCOUNT = "account"
    SECURITY = "security"
    # Wallets, holds, transactions, and what derives from them: limits, cash back and spending.
    LEDGER = "ledger"
    # Saved debit cards, and the low-balance rule.
    FUNDING_CARDS = "funding_cards"
    CARDS = "cards"
    PAYMENT_APPROVALS = "payment_approvals"
    PAYEES = "payees"
    SPLITS = "splits"
    # Groups, their invitations, and group and personal expenses.
    GROUPS = "groups"
    NOTIFICATIONS = "notifications"
    CARD_PROGRAM = "card_program"
    OFFERS = "offers"
    SUPPORT = "support"
    TRIPS = "trips"
    RATE_TARGETS = "rate_targets"


# What a notification about each subject reports as changed, besides the inbox.
SUBJECT_RESOURCES: dict[str, list[Resource]] = {
    SubjectType.TRANSACTION: [Resource.LEDGER],
    SubjectType.LOAD: [Resource.LEDGER],
    SubjectType.LOW_BALANCE_RULE: [Resource.FUNDING_CARDS],
    SubjectType.CARD: [Resource.CARDS],
    SubjectType.CANCELLED_CARD: [Resource.CARDS],
    SubjectType.PHONE_WALLETS: [Resource.CARDS],
    SubjectType.SPLIT: [Resource.SPLITS],
    SubjectType.GROUP: [Resource.GROUPS],
    SubjectType.GROUP_INVITATION: [Resource.GROUPS],
    SubjectType.EXPENSE: [Resource.GROUPS],
    SubjectType.CASHBACK: [Resource.LEDGER],
    SubjectType.STUDENT_ID: [Resource.CARD_PROGRAM],
    SubjectType.CARD_PROGRAM: [Resource.CARD_PROGRAM],
    SubjectType.RATE_TARGET: [Resource.RATE_TARGETS],
    SubjectType.PAYMENT_APPROVAL: [Resource.PAYMENT_APPROVALS],
    SubjectType.SUPPORT_CASE: [Resource.SUPPORT],
    SubjectType.ACCOUNT: [Resource.ACCOUNT],
    SubjectType.PERSONAL_DETAILS: [Resource.ACCOUNT],
    SubjectType.SECURITY: [Resource.ACCOUNT, Resource.SECURITY],
}


class Notification(BaseModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    category = models.CharField(max_length=16, choices=NotificationCategory)
    # Null for a notification that an earlier release created.
    kind = models.CharField(max_length=24, choices=NotificationKind, null=True)  # noqa: DJ001
    title = models.TextField()
    body = models.TextField()
    subject_type = models.CharField(max_length=20, choices=SubjectType)
    subject_id = models.UUIDField(null=True)
    read_at = models.DateTimeField(null=True)
    # The login that requested the reported change. Its app shows no banner for this notification.
    origin_login_id = models.UUIDField(null=True)
    # The user's deadline to act. After it, no push, poll, SMS or mail reports this notification.
    expires_at = models.DateTimeField(null=True)
    # True for a security notification until a device receives it or `deliver_fallback` runs.
    needs_fallback = models.BooleanField(db_default=False, default=False)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at", "-id"], name="notification_inbox"),
            models.Index(fields=["user"], condition=Q(read_at=None), name="notification_unread"),
        ]

    @property
    def resources(self) -> list[Resource]:
        return [Resource.NOTIFICATIONS, *SUBJECT_RESOURCES[self.subject_type]]


class ResourceVersion(BaseModel):
    """Identifies the last delivered change of one of a user's resources."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    resource = models.CharField(max_length=32)
    version = models.UUIDField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "resource"], name="resource_version_unique")
        ]


class MutedCategory(BaseModel):
    """A category whose notifications reach the user's inbox with no alert."""

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="muted_categories", db_index=False
    )
    category = models.CharField(max_length=16, choices=NotificationCategory)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "category"], name="muted_category_unique"),
            models.CheckConstraint(
                condition=~Q(category__in=MANDATORY_CATEGORIES), name="muted_category_not_mandatory"
            ),
        ]


class PushToken(BaseModel):
    """The APNs address of a signed-in phone. It is deleted with its login."""

    login = models.OneToOneField(DeviceLogin, on_delete=models.CASCADE, related_name="push_token")
    token = models.CharField(max_length=200, unique=True)
