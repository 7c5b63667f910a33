from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from curlew.core.operator_admin import OperatorAction, OperatorAdmin
from curlew.outbox.models import OutboxMessage
from curlew.outbox.services import retry_message


@admin.register(OutboxMessage)
class FailingMessageAdmin(OperatorAdmin):
    list_title = "Failing messages"
    # The arguments are omitted, because they can contain a one-time code.
    list_display = fields = readonly_fields = (
        "task_name",
        "last_error_type",
        "attempt_count",
        "created_at",
        "next_attempt_at",
    )
    list_filter = ["task_name"]
    ordering = ["created_at"]
    operator_actions = [
        OperatorAction(
            name="retry",
            label="Retry now",
            perform=lambda message, reason: retry_message(message=message),
            is_available=lambda message: True,
        ),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[OutboxMessage]:
        # Loading `arguments_json` raises if it cannot be decrypted.
        return super().get_queryset(request).exclude(last_error_type="").defer("arguments_json")
