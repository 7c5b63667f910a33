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


class SubjectType(models.TextChoices):
    """What a notification opens in the app."""

    TRANSACTION = "transaction"
    LOAD = "load"
    LOW_BALANCE_RULE = "low_balance_rule"
    CARD = "card"
    SPLIT = "split"
    GROUP = "group"
    GROUP_INVITATION = "group_invitation"
    CASHBACK = "cashback"
    STUDENT_ID = "student_id"
    CARD_PROGRAM = "card_program"
    RATE_TARGET = "rate_target"
    PAYMENT_APPROVAL = "payment_approval"
    SUPPORT_CASE = "support_case"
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
    SubjectType.SPLIT: [Resource.SPLITS],
    SubjectType.GROUP: [Resource.GROUPS],
    SubjectType.GROUP_INVITATION: [Resource.GROUPS],
    SubjectType.CASHBACK: [Resource.LEDGER],
    SubjectType.STUDENT_ID: [Resource.CARD_PROGRAM],
    SubjectType.CARD_PROGRAM: [Resource.CARD_PROGRAM],
    SubjectType.RATE_TARGET: [Resource.RATE_TARGETS],
    SubjectType.PAYMENT_APPROVAL: [Resource.PAYMENT_APPROVALS],
    SubjectType.SUPPORT_CASE: [Resource.SUPPORT],
    SubjectType.SECURITY: [Resource.ACCOUNT, Resource.SECURITY],
}


class Notification(BaseModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    category = models.CharField(max_length=16, choices=NotificationCategory)
    title = models.TextField()
    body = models.TextField()
    subject_type = models.CharField(max_length=20, choices=SubjectType)
    subject_id = models.UUIDField(null=True)
    read_at = models.DateTimeField(null=True)
    # The login that requested the reported change. Its app shows no banner for this notification.
    origin_login_id = models.UUIDField(null=True)
    # The user's deadline to act. After it, no poll, SMS or mail reports this notification.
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
