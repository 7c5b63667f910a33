from django.contrib import admin

from curlew.core.operator_admin import OperatorAdmin
from curlew.groups.models import Group, GroupMember


@admin.register(Group)
class GroupAdmin(OperatorAdmin):
    ordering = ["-created_at"]
    list_display = ["name", "expense_count", "total_aud", "updated_at"]
    search_fields = ["=members__user__email"]
    fields = ["name", "describe_balances", "expense_count", "total_aud", "created_at", "updated_at"]
    readonly_fields = ["describe_balances"]

    @admin.display(description="Balances (AUD)")
    def describe_balances(self, group: Group) -> str:
        return "\n".join(f"{member}: {member.balance_aud:+,}" for member in group.current_members)


@admin.register(GroupMember)
class GroupMemberAdmin(OperatorAdmin):
    ordering = ["-created_at"]
    list_display = ["name", "group", "user", "state", "balance_aud"]
    list_select_related = ["group", "user"]
    search_fields = ["=user__email"]
    fields = ["name", "group", "user", "state", "balance_aud", "created_at"]
