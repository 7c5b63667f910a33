from django.db import models
from django.db.models import Func, Value
from django.utils import timezone

from curlew.core.models import BaseModel
from curlew.users.models import User

MAX_MESSAGE_LENGTH = 4000
MAX_ATTACHMENT_COUNT = 5
MAX_FILE_NAME_LENGTH = 100


class CaseTopic(models.TextChoices):
    CARD = "card", "My card"
    PAYMENT = "payment", "A payment or ATM"
    TRANSFER = "transfer", "Loading or sending money"
    IDENTITY = "identity", "My identity check"
    ACCOUNT = "account", "My account"
    OTHER = "other", "Something else"
    DISPUTE = "dispute", "Reported payment"
    FRAUD = "fraud", "Fraud report"


# Only the `disputes` app opens a case with one of these topics.
REPORT_TOPICS = [CaseTopic.DISPUTE, CaseTopic.FRAUD]


class CaseState(models.TextChoices):
    OPEN = "open"
    # The user's latest message has no response from an operator.
    AWAITING_RESPONSE = "awaiting_response", "Awaiting a response"
    CLOSED = "closed"


class MessageAuthor(models.TextChoices):
    USER = "user"
    OPERATOR = "operator"
    SYSTEM = "system"


class SupportCase(BaseModel):
    """A thread between a user and support."""

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="support_cases", db_index=False
    )
    number = models.PositiveIntegerField(
        unique=True,
        db_default=Func(
            Value("support_case_number"), function="nextval", output_field=models.IntegerField()
        ),
    )
    topic = models.CharField(max_length=10, choices=CaseTopic)
    subject = models.TextField()
    state = models.CharField(max_length=20, choices=CaseState, default=CaseState.OPEN)
    # The date by which the user was promised an update.
    next_update_on = models.DateField("next update by", null=True)
    last_message_at = models.DateTimeField(default=timezone.now)
    # The `created_at` of the latest message that the user has seen.
    read_until = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-last_message_at", "-id"], name="support_case_list"),
            models.Index(fields=["state", "created_at"], name="support_case_queue"),
        ]

    def __str__(self) -> str:
        return f"Case {self.number}: {self.subject}"


class SupportMessage(BaseModel):
    case = models.ForeignKey(
        SupportCase, on_delete=models.PROTECT, related_name="messages", db_index=False
    )
    author = models.CharField(max_length=10, choices=MessageAuthor)
    operator = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    text = models.TextField(blank=True)

    class Meta:
        indexes = [models.Index(fields=["case", "-created_at", "-id"], name="support_thread")]


def build_upload_path(attachment: "Attachment", filename: str) -> str:
    return f"support_attachments/{attachment.id}/{filename}"


class Attachment(BaseModel):
    """A PDF or a JPEG."""

    message = models.ForeignKey(
        SupportMessage, on_delete=models.PROTECT, related_name="attachments"
    )
    file = models.FileField(upload_to=build_upload_path)
    file_name = models.CharField(max_length=MAX_FILE_NAME_LENGTH)
    byte_count = models.PositiveIntegerField()
    # A small JPEG, which responses embed so that a thread shows it offline. Null for a PDF.
    thumbnail = models.BinaryField(null=True)

    class Meta:
        ordering = ["created_at"]

    def __str__(self) -> str:
        return self.file_name

    @property
    def content_type(self) -> str:
        return "application/pdf" if self.thumbnail is None else "image/jpeg"
