from uuid import UUID

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import FileResponse, HttpRequest
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html

from curlew.core.operator_admin import (
    OperatorAction,
    UserRecordAdmin,
    build_queue_ordering,
)
from curlew.core.uploads import build_upload_response
from curlew.students.models import StudentId, StudentIdState
from curlew.students.services import approve_student_id, reject_student_id, revoke_student_id

IMAGE_PREVIEW_HTML = (
    '<a href="{url}" target="_blank">'
    '<img src="{url}" alt="{label}" style="max-width: 100%; max-height: {height}px"></a>'
)


def _is_pending(student_id: StudentId) -> bool:
    return student_id.current_state == StudentIdState.PENDING


@admin.register(StudentId)
class StudentIdAdmin(UserRecordAdmin):
    list_display = ["user__legal_name", "institution", "valid_until", "state", "created_at"]
    list_filter = ["state"]
    list_select_related = ["user"]
    search_fields = ["user__email", "user__legal_name", "id_number"]
    ordering = build_queue_ordering(StudentIdState.PENDING)
    fields = [
        "user",
        "get_legal_name",
        "institution",
        "id_number",
        "valid_until",
        "state",
        "render_photo",
        "render_document",
        "rejection_reason",
        "created_at",
        "correction_count",
        "reviewed_at",
    ]
    readonly_fields = ["get_legal_name", "render_photo", "render_document", "created_at"]
    operator_actions = [
        OperatorAction(
            name="approve",
            label="Approve",
            perform=lambda student_id, reason: approve_student_id(student_id=student_id),
            is_available=_is_pending,
        ),
        OperatorAction(
            name="reject",
            label="Reject",
            perform=lambda student_id, reason: reject_student_id(
                student_id=student_id, reason=reason
            ),
            is_available=_is_pending,
            reason_help_text="The applicant sees this, so say what to fix.",
        ),
        OperatorAction(
            name="revoke",
            label="Revoke",
            perform=lambda student_id, reason: revoke_student_id(
                student_id=student_id, reason=reason
            ),
            is_available=lambda student_id: student_id.current_state == StudentIdState.APPROVED,
            reason_help_text="The customer sees this. Their QR code and student offers end now.",
        ),
    ]

    def get_revision(self, record: StudentId) -> int:
        return record.correction_count

    @admin.display(description="Photo")
    def render_photo(self, student_id: StudentId) -> str:
        url = reverse("admin:students_studentid_photo", args=[student_id.id])
        return format_html(IMAGE_PREVIEW_HTML, url=url, label="Photo", height=280)

    @admin.display(description="Enrolment document")
    def render_document(self, student_id: StudentId) -> str:
        url = reverse("admin:students_studentid_document", args=[student_id.id])
        if str(student_id.document).endswith(".pdf"):
            return format_html('<a href="{}" target="_blank">Open the PDF</a>', url)
        return format_html(IMAGE_PREVIEW_HTML, url=url, label="Enrolment document", height=720)

    def get_urls(self) -> list[URLPattern]:
        file_urls = [
            path(
                f"<uuid:id>/{field_name}/",
                self.admin_site.admin_view(self.serve_file),
                {"field_name": field_name},
                name=f"students_studentid_{field_name}",
            )
            for field_name in ("photo", "document")
        ]
        return [*file_urls, *super().get_urls()]

    def serve_file(self, request: HttpRequest, id: UUID, field_name: str) -> FileResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        student_id = get_object_or_404(StudentId, id=id)
        return build_upload_response(getattr(student_id, field_name))
