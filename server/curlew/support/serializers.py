from typing import Any

from rest_framework import serializers

from curlew.core.errors import InvalidFieldError
from curlew.core.pagination import PageSerializer
from curlew.core.serializers import CamelCaseSerializer
from curlew.core.uploads import encode_data_uri
from curlew.support.models import (
    MAX_MESSAGE_LENGTH,
    REPORT_TOPICS,
    Attachment,
    CaseState,
    CaseTopic,
    MessageAuthor,
)
from curlew.support.notifications import build_preview
from curlew.support.serializer_fields import AttachmentsField

EMPTY_TEXT_MESSAGE = "Write a message."


class MessageLimitsSerializer(CamelCaseSerializer):
    max_attachment_count = serializers.IntegerField()
    max_file_bytes = serializers.IntegerField()


class SupportContactSerializer(CamelCaseSerializer):
    email = serializers.EmailField()
    phone = serializers.CharField()
    message_limits = MessageLimitsSerializer()


class MessageTextField(serializers.CharField):
    default_error_messages = {
        "blank": EMPTY_TEXT_MESSAGE,
        "max_length": "Keep it to {max_length} characters, and send the rest separately.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_MESSAGE_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        # Multipart encoding sends each line break as CRLF, which would count as two characters.
        return super().to_internal_value(data).replace("\r\n", "\n")


class CreateSupportCaseSerializer(CamelCaseSerializer):
    topic = serializers.ChoiceField(
        [topic for topic in CaseTopic.values if topic not in REPORT_TOPICS]
    )
    text = MessageTextField()
    attachments = AttachmentsField()


class CreateSupportMessageSerializer(CamelCaseSerializer):
    """`text` is required unless the message has an attachment."""

    text = MessageTextField(required=False, allow_blank=True)
    attachments = AttachmentsField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.get("text") and not attrs.get("attachments"):
            raise InvalidFieldError("text", EMPTY_TEXT_MESSAGE)
        return attrs


class SupportCaseSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField()
    topic = serializers.ChoiceField(CaseTopic.choices)
    subject = serializers.CharField()
    state = serializers.ChoiceField(CaseState.choices)
    next_update_on = serializers.DateField(allow_null=True)
    unread_count = serializers.IntegerField()
    preview = serializers.SerializerMethodField()
    last_message_at = serializers.DateTimeField()

    def get_preview(self, case: Any) -> str:
        """The start of the latest message's text, which can be empty."""
        return build_preview(case.last_message_text or "")


class SupportCasePageSerializer(PageSerializer):
    results = SupportCaseSerializer(many=True)


class AttachmentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    file_name = serializers.CharField()
    content_type = serializers.CharField()
    byte_count = serializers.IntegerField()
    thumbnail_data_uri = serializers.SerializerMethodField()

    def get_thumbnail_data_uri(self, attachment: Attachment) -> str | None:
        """Null for a PDF."""
        return None if attachment.thumbnail is None else encode_data_uri(attachment.thumbnail)


class SupportMessageSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    author = serializers.ChoiceField(MessageAuthor.choices)
    text = serializers.CharField()
    attachments = AttachmentSerializer(many=True)
    created_at = serializers.DateTimeField()


class SupportMessagePageSerializer(PageSerializer):
    support_case = SupportCaseSerializer()
    results = SupportMessageSerializer(many=True)
