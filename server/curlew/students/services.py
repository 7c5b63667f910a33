from datetime import date, timedelta
from uuid import UUID

from django.core.files import File
from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.errors import InvalidStateError, RecordRevisedError
from curlew.core.rate_limits import RateLimit
from curlew.notifications.models import (
    NotificationCategory,
    NotificationKind,
    Resource,
    SubjectType,
)
from curlew.notifications.services import notify_user, publish_account_change
from curlew.outbox.services import enqueue_call
from curlew.students.errors import (
    NoPendingStudentIdError,
    StudentCardActiveError,
    StudentIdPendingError,
    YouthIneligibleError,
)
from curlew.students.files import build_file_fields, delete_files
from curlew.students.models import OPEN_STATES, StudentId, StudentIdState
from curlew.users.card_programs import get_current_program, get_student_date, is_youth_eligible
from curlew.users.guards import lock_user, lock_verified_user, require_verified_account
from curlew.users.models import CardProgram, User

UPLOAD_LIMIT = RateLimit("student_id_upload", 20, timedelta(hours=1))

PROGRAM_CHANGE_MESSAGES = {
    CardProgram.YOUTH: "You still get youth offers, and your cards work as before.",
    CardProgram.STANDARD: "Offers are no longer included, but your cards work as before.",
}


def _notify_applicant(student_id: StudentId, *, title: str, body: str) -> None:
    notify_user(
        user_id=student_id.user_id,
        category=NotificationCategory.ACCOUNT,
        kind=NotificationKind.STUDENT,
        title=title,
        body=body,
        subject_type=SubjectType.STUDENT_ID,
        subject_id=student_id.id,
    )


@atomic
def choose_youth_card(*, user: User) -> User:
    user = lock_verified_user(user.id)
    if get_current_program(user) == CardProgram.STUDENT:
        raise StudentCardActiveError
    if not is_youth_eligible(user):
        raise YouthIneligibleError
    user.card_program = CardProgram.YOUTH
    user.save(update_fields=["card_program"])
    publish_account_change(user_id=user.id, resources=[Resource.CARD_PROGRAM])
    return user


def submit_student_id(
    *, user: User, institution: str, id_number: str, valid_until: date, photo: File, document: File
) -> StudentId:
    """Queue an application for review. An approved ID stays valid in the meantime."""
    require_verified_account(user)
    UPLOAD_LIMIT.record_attempt(user.id)
    file_fields = build_file_fields(photo=photo, document=document)

    with atomic():
        lock_verified_user(user.id)
        expire_user_eligibility(user_id=user.id)
        if user.student_ids.filter(state=StudentIdState.PENDING).exists():
            raise StudentIdPendingError
        publish_account_change(user_id=user.id, resources=[Resource.CARD_PROGRAM])
        return StudentId.objects.create(
            user=user,
            institution=institution,
            id_number=id_number,
            valid_until=valid_until,
            **file_fields,
        )


def correct_student_id(
    *, user: User, photo: File | None = None, document: File | None = None, **details: str | date
) -> StudentId:
    """Change the pending application's `details` and given files. It keeps its queue position."""
    require_verified_account(user)
    UPLOAD_LIMIT.record_attempt(user.id)
    file_fields = build_file_fields(photo=photo, document=document)

    with atomic():
        user = lock_verified_user(user.id)
        student_id = user.student_ids.filter(state=StudentIdState.PENDING).first()
        if student_id is None:
            raise NoPendingStudentIdError
        previous_paths = student_id.file_paths
        for field_name, value in (details | file_fields).items():
            setattr(student_id, field_name, value)
        student_id.correction_count += 1
        student_id.save()
        if replaced_paths := previous_paths - student_id.file_paths:
            enqueue_call(delete_files, paths=sorted(replaced_paths))
        publish_account_change(user_id=user.id, resources=[Resource.CARD_PROGRAM])
        return student_id


def _require_state(student_id: StudentId, state: StudentIdState) -> None:
    """Reload `student_id`, which can have been reviewed or corrected before the user's lock."""
    reviewed_correction_count = student_id.correction_count
    student_id.refresh_from_db()
    if student_id.correction_count != reviewed_correction_count:
        raise RecordRevisedError
    if student_id.current_state != state:
        raise InvalidStateError(f"This student ID is already {student_id.current_state}.")


@atomic
def approve_student_id(*, student_id: StudentId) -> None:
    """Move the applicant to the student card. `student_id` replaces any earlier ID."""
    user = lock_verified_user(student_id.user_id)
    _require_state(student_id, StudentIdState.PENDING)
    user.student_ids.filter(state=StudentIdState.APPROVED).update(state=StudentIdState.EXPIRED)
    student_id.state = StudentIdState.APPROVED
    student_id.reviewed_at = timezone.now()
    student_id.save(update_fields=["state", "reviewed_at"])

    user.card_program = CardProgram.STUDENT
    user.student_until = student_id.valid_until
    user.save(update_fields=["card_program", "student_until"])
    _notify_applicant(
        student_id,
        title="Student ID approved",
        body="Your student ID and student offers are ready to use.",
    )


@atomic
def reject_student_id(*, student_id: StudentId, reason: str) -> None:
    lock_user(student_id.user_id)
    _require_state(student_id, StudentIdState.PENDING)
    student_id.state = StudentIdState.REJECTED
    student_id.rejection_reason = reason
    student_id.reviewed_at = timezone.now()
    student_id.save(update_fields=["state", "rejection_reason", "reviewed_at"])
    _notify_applicant(student_id, title="We couldn't approve your student ID", body=reason)


@atomic
def revoke_student_id(*, student_id: StudentId, reason: str) -> None:
    user = lock_user(student_id.user_id)
    _require_state(student_id, StudentIdState.APPROVED)
    student_id.state = StudentIdState.REVOKED
    student_id.rejection_reason = reason
    student_id.save(update_fields=["state", "rejection_reason"])
    user.student_until = None
    user.save(update_fields=["student_until"])
    _notify_applicant(student_id, title="We've cancelled your student ID", body=reason)
    expire_user_eligibility(user_id=user.id)


@atomic
def expire_user_eligibility(*, user_id: UUID) -> None:
    """Store the expiry of the user's student ID or card program, and notify the user."""
    user = lock_user(user_id)
    today = get_student_date(user)
    for student_id in user.student_ids.filter(state__in=OPEN_STATES, valid_until__lt=today):
        student_id.state = StudentIdState.EXPIRED
        student_id.save(update_fields=["state"])
        _notify_applicant(
            student_id,
            title="Your student ID has expired",
            body="Still studying? Upload a current enrolment document to renew it.",
        )

    program = get_current_program(user)
    if program != user.card_program:
        user.card_program = program
        user.save(update_fields=["card_program"])
        notify_user(
            user_id=user.id,
            category=NotificationCategory.ACCOUNT,
            kind=NotificationKind.STUDENT,
            title=f"You're now on the {program} card",
            body=PROGRAM_CHANGE_MESSAGES[program],
            subject_type=SubjectType.CARD_PROGRAM,
        )


def _restore_student_id(user: User) -> None:
    """Return the locked `user` to their last approved ID, whether or not its expiry is stored."""
    approved_ids = user.student_ids.filter(
        state__in=[StudentIdState.APPROVED, StudentIdState.EXPIRED], reviewed_at__isnull=False
    )
    student_id = approved_ids.latest("reviewed_at")
    student_id.state = StudentIdState.APPROVED
    student_id.save(update_fields=["state"])
    user.card_program = CardProgram.STUDENT
    user.save(update_fields=["card_program"])


@atomic
def record_student_time_zone(*, user: User, time_zone: str) -> None:
    """Make the user's ID end at midnight in `time_zone`, even if it has expired further east."""
    user = lock_user(user.id)
    if time_zone == user.student_time_zone_name:
        return
    user.student_time_zone_name = time_zone
    user.save(update_fields=["student_time_zone_name"])
    if (
        get_current_program(user) == CardProgram.STUDENT
        and user.card_program != CardProgram.STUDENT
    ):
        _restore_student_id(user)
    publish_account_change(user_id=user.id, resources=[Resource.CARD_PROGRAM])
