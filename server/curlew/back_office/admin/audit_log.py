from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.utils.html import format_html

from curlew.core.operator_admin import OperatorAdmin


@admin.register(LogEntry)
class AuditLogAdmin(OperatorAdmin):
    list_title = "Audit log"
    list_display = fields = ("action_time", "get_operator", "render_record_link", "describe_action")
    list_filter = ["action_time", ("content_type", admin.RelatedOnlyFieldListFilter)]
    list_select_related = ["user", "content_type"]
    search_fields = ["user__email", "object_repr", "change_message"]
    search_help_text = "Operator, record or reason."

    @admin.display(description="Operator")
    def get_operator(self, entry: LogEntry) -> str:
        return str(entry.user)

    @admin.display(description="Record")
    def render_record_link(self, entry: LogEntry) -> str:
        url = entry.get_admin_url()
        if url is None:
            return entry.object_repr
        return format_html('<a href="{}">{}</a>', url, entry.object_repr)

    @admin.display(description="Action and reason")
    def describe_action(self, entry: LogEntry) -> str:
        return entry.get_change_message()
