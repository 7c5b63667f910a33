from rest_framework import serializers

from curlew.core.pagination import PageSerializer
from curlew.core.serializer_fields import TimestampField
from curlew.core.serializers import CamelCaseSerializer, OutputSerializer
from curlew.notifications.models import Notification, NotificationCategory, Resource
from curlew.notifications.selectors import MAX_UNREAD_COUNT


class NotificationSerializer(OutputSerializer):
    resources = serializers.ListField(
        child=serializers.ChoiceField(Resource.choices),
        help_text="What changed with this notification.",
    )

    class Meta:
        model = Notification
        fields = [
            "id",
            "category",
            "kind",
            "title",
            "body",
            "subject_type",
            "subject_id",
            "resources",
            "read_at",
            "created_at",
        ]


class NotificationPageSerializer(PageSerializer):
    results = NotificationSerializer(many=True)


class UnreadCountSerializer(CamelCaseSerializer):
    unread_count = serializers.IntegerField(
        max_value=MAX_UNREAD_COUNT, help_text="The maximum stands for that many or more."
    )


class UpdateNotificationPreferenceSerializer(CamelCaseSerializer):
    category = serializers.ChoiceField(NotificationCategory.choices)
    is_muted = serializers.BooleanField()


class NotificationPreferenceSerializer(CamelCaseSerializer):
    """A muted category's notifications reach the inbox, with no push message."""

    category = serializers.ChoiceField(NotificationCategory.choices)
    is_muted = serializers.BooleanField()
    can_mute = serializers.BooleanField()


class RegisterPushTokenSerializer(CamelCaseSerializer):
    token = serializers.RegexField(
        r"^[0-9a-fA-F]{32,200}$", help_text="The APNs device token, in hexadecimal."
    )

    def validate_token(self, token: str) -> str:
        return token.lower()


class PollTokenSerializer(CamelCaseSerializer):
    token = serializers.CharField(help_text="Valid only for `pollNotifications`.")
    cursor = serializers.DateTimeField(help_text="For the first poll.")


class PollQuerySerializer(CamelCaseSerializer):
    cursor = TimestampField(help_text="From the previous response.")


class NotificationPollSerializer(CamelCaseSerializer):
    notifications = NotificationSerializer(
        many=True, help_text="Newest first. An item can repeat in the next poll."
    )
    cursor = serializers.DateTimeField()
