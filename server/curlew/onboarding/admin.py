from django.contrib import admin
from django.utils.html import format_html_join

from curlew.core.operator_admin import (
    OperatorAction,
    UserRecordAdmin,
    build_queue_ordering,
    build_record_url,
)
from curlew.onboarding.identities import has_operator_rejection, list_duplicate_accounts
from curlew.onboarding.models import IdentityCheck, IdentityCheckState
from curlew.onboarding.services import (
    approve_identity_check,
    dismiss_identity_check,
    reject_identity_check,
)
from curlew.users.models import MAX_KYC_RESUBMISSIONS, DocumentType, User

APPROVABLE_STATES = (
    IdentityCheckState.MANUAL_REVIEW,
    IdentityCheckState.REJECTED,
    IdentityCheckState.DISMISSED,
)


@admin.register(IdentityCheck)
class IdentityCheckAdmin(UserRecordAdmin):
    list_display = [
        "get_legal_name",
        "user",
        "state",
        "get_review_reason",
        "verifier_reason",
        "created_at",
    ]
    list_filter = ["state", "user__closed_at"]
    list_select_related = ["user"]
    search_fields = ["user__email", "user__legal_name", "verifier_ref"]
    ordering = build_queue_ordering(IdentityCheckState.MANUAL_REVIEW)
    fields = readonly_fields = (
        "user",
        "state",
        "get_review_reason",
        "render_duplicate_accounts",
        "format_operator_rejection",
        "format_resubmissions",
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
        OperatorAction(
            name="dismiss",
            label="Dismiss from queue",
            perform=lambda check, reason: dismiss_identity_check(check=check),
            is_available=lambda check: check.state == IdentityCheckState.REJECTED,
        ),
    ]

    def get_revision(self, record: IdentityCheck) -> int:
        return record.user.kyc_resubmission_count

    @admin.display(description="Review reason")
    def get_review_reason(self, check: IdentityCheck) -> str:
        return check.user.get_kyc_review_reason_display() or self.get_empty_value_display()

    @admin.display(description="Open accounts with this ID")
    def render_duplicate_accounts(self, check: IdentityCheck) -> str:
        links = (
            (build_record_url(User, user.id), user, user.legal_name, user.kyc_state)
            for user in list_duplicate_accounts(check.user)
        )
        return format_html_join(", ", '<a href="{}">{}</a> ({}, {})', links) or "None"

    @admin.display(description="ID rejected by an operator")
    def format_operator_rejection(self, check: IdentityCheck) -> str:
        if check.is_rejected_by_operator:
            return "Yes, see History"
        return "Yes, on another account" if has_operator_rejection(check.user) else "No"

    @admin.display(description="Resubmissions")
    def format_resubmissions(self, check: IdentityCheck) -> str:
        return f"{check.user.kyc_resubmission_count} of {MAX_KYC_RESUBMISSIONS}"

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
