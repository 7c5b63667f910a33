from django.contrib import admin

from curlew.core.operator_admin import (
    OperatorAction,
    UserRecordAdmin,
    build_queue_ordering,
)
from curlew.onboarding.models import IdentityCheck, IdentityCheckState
from curlew.onboarding.services import approve_identity_check, reject_identity_check
from curlew.users.models import DocumentType

APPROVABLE_STATES = (IdentityCheckState.MANUAL_REVIEW, IdentityCheckState.REJECTED)


@admin.register(IdentityCheck)
class IdentityCheckAdmin(UserRecordAdmin):
    list_display = ["get_legal_name", "user", "state", "verifier_reason", "created_at"]
    list_filter = ["state", "user__closed_at"]
    list_select_related = ["user"]
    search_fields = ["user__email", "user__legal_name", "verifier_ref"]
    ordering = build_queue_ordering(IdentityCheckState.MANUAL_REVIEW)
    fields = readonly_fields = (
        "user",
        "state",
        "get_legal_name",
        "format_dob",
        "format_address",
        "format_document",
        "verifier_reason",
        "verifier_ref",
        "created_at",
        "decided_at",
    )
    operator_actions = [
        OperatorAction(
            name="approve",
            label="Approve",
            perform=lambda check, reason: approve_identity_check(check=check),
            is_available=lambda check: check.state in APPROVABLE_STATES,
        ),
        OperatorAction(
            name="reject",
            label="Reject",
            perform=lambda check, reason: reject_identity_check(check=check),
            is_available=lambda check: check.state == IdentityCheckState.MANUAL_REVIEW,
        ),
    ]

    @admin.display(description="Date of birth")
    def format_dob(self, check: IdentityCheck) -> str:
        return f"{check.user.dob:%d %B %Y}"

    @admin.display(description="Address")
    def format_address(self, check: IdentityCheck) -> str:
        return ", ".join(check.user.address_lines)

    @admin.display(description="Document")
    def format_document(self, check: IdentityCheck) -> str:
        user = check.user
        if check.state not in APPROVABLE_STATES:
            # The number also authorizes a password reset, so it shows only for a review.
            return user.get_document_type_display()
        if user.document_type == DocumentType.PASSPORT:
            return f"Passport {user.document_number}"
        return (
            f"{user.licence_state} driver licence {user.document_number}, "
            f"card number {user.licence_card_number}"
        )
