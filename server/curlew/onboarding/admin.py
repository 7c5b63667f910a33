from django.contrib import admin
from django.db.models import Case, When

from curlew.core.operator_admin import OperatorAction, OperatorAdmin
from curlew.onboarding.models import IdentityCheck, IdentityCheckState
from curlew.onboarding.services import approve_identity_check, reject_identity_check
from curlew.users.models import DocumentType

APPROVABLE_STATES = (IdentityCheckState.MANUAL_REVIEW, IdentityCheckState.REJECTED)


@admin.register(IdentityCheck)
class IdentityCheckAdmin(OperatorAdmin):
    list_display = ["get_legal_name", "user", "state", "verifier_reason", "created_at"]
    list_filter = ["state"]
    list_select_related = ["user"]
    search_fields = ["user__email", "user__legal_name", "verifier_ref"]
    # Checks that need review come first, oldest first. The others follow, newest first.
    ordering = [
        Case(When(state=IdentityCheckState.MANUAL_REVIEW, then="created_at")).asc(nulls_last=True),
        "-created_at",
    ]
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

    @admin.display(description="Legal name")
    def get_legal_name(self, check: IdentityCheck) -> str:
        return check.user.legal_name

    @admin.display(description="Date of birth")
    def format_dob(self, check: IdentityCheck) -> str:
        return f"{check.user.dob:%d %B %Y}"

    @admin.display(description="Address")
    def format_address(self, check: IdentityCheck) -> str:
        address = check.user.address
        return "{street}, {suburb} {state} {postcode}".format_map(address) if address else ""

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
