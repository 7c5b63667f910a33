from http import HTTPStatus
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.pagination import PageQuerySerializer, paginate_queryset
from curlew.core.serializers import parse_input
from curlew.notifications.polling import poll_notifications
from curlew.notifications.selectors import count_unread_notifications, list_preferences
from curlew.notifications.serializers import (
    NotificationPageSerializer,
    NotificationPollSerializer,
    NotificationPreferenceSerializer,
    PollQuerySerializer,
    PollTokenSerializer,
    RegisterPushTokenSerializer,
    UnreadCountSerializer,
    UpdateNotificationPreferenceSerializer,
)
from curlew.notifications.services import (
    mark_all_notifications_read,
    mark_notification_read,
    register_push_token,
    set_category_muted,
)
from curlew.users.authentication import AuthenticatedRequest, PollTokenAuthentication
from curlew.users.tokens import issue_poll_token


class NotificationsView(APIView):
    @extend_schema(
        operation_id="listNotifications",
        parameters=[PageQuerySerializer],
        responses=NotificationPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        page = paginate_queryset(request, request.user.notifications.all())
        return Response(NotificationPageSerializer(page).data)


class UnreadCountView(APIView):
    @extend_schema(operation_id="getUnreadCount", responses=UnreadCountSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        unread_count = count_unread_notifications(user=request.user)
        return Response(UnreadCountSerializer({"unread_count": unread_count}).data)


class MarkReadView(APIView):
    @extend_schema(operation_id="markNotificationRead", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        mark_notification_read(user=request.user, notification_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class MarkAllReadView(APIView):
    skips_replay_middleware = True

    @extend_schema(operation_id="markAllNotificationsRead", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        mark_all_notifications_read(user=request.user)
        return Response(status=HTTPStatus.NO_CONTENT)


class PreferencesView(APIView):
    skips_replay_middleware = True

    @extend_schema(
        operation_id="listNotificationPreferences",
        responses=NotificationPreferenceSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        preferences = list_preferences(user=request.user)
        return Response(NotificationPreferenceSerializer(preferences, many=True).data)

    @extend_schema(
        operation_id="updateNotificationPreference",
        request=UpdateNotificationPreferenceSerializer,
        responses=NotificationPreferenceSerializer(many=True),
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(UpdateNotificationPreferenceSerializer, request.data)
        set_category_muted(user=request.user, **body)
        return self.get(request)


class PushTokenView(APIView):
    @extend_schema(
        operation_id="registerPushToken", request=RegisterPushTokenSerializer, responses={204: None}
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(RegisterPushTokenSerializer, request.data)
        register_push_token(login=request.auth, **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class PollTokenView(APIView):
    skips_replay_middleware = True

    @extend_schema(operation_id="issuePollToken", request=None, responses=PollTokenSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        token = issue_poll_token(request.auth)
        return Response(PollTokenSerializer({"token": token, "cursor": timezone.now()}).data)


class PollView(APIView):
    authentication_classes = [PollTokenAuthentication]

    @extend_schema(
        operation_id="pollNotifications",
        parameters=[PollQuerySerializer],
        responses=NotificationPollSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = parse_input(PollQuerySerializer, request.query_params)
        poll = poll_notifications(login=request.auth, **query)
        return Response(NotificationPollSerializer(poll).data)
