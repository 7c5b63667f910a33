from dataclasses import dataclass
from datetime import date

from django.utils import timezone

from curlew.core.uploads import MAX_FILE_BYTES
from curlew.students.models import StudentId, StudentIdState
from curlew.users.card_programs import (
    MAX_YOUTH_AGE,
    MIN_YOUTH_AGE,
    get_current_program,
    get_student_date,
    get_youth_end_date,
)
from curlew.users.models import CardProgram, User

MAX_VALIDITY_YEARS = 7


@dataclass(frozen=True)
class CardProgramStatus:
    program: CardProgram
    student_until: date | None
    is_youth_eligible: bool
    youth_until: date | None
    min_youth_age: int = MIN_YOUTH_AGE
    max_youth_age: int = MAX_YOUTH_AGE


@dataclass(frozen=True)
class StudentIdStatus:
    current: StudentId | None
    renewal: StudentId | None
    max_valid_until: date
    max_file_bytes: int = MAX_FILE_BYTES


def get_max_valid_until() -> date:
    return date(timezone.localdate().year + MAX_VALIDITY_YEARS, 12, 31)


def get_card_program_status(*, user: User) -> CardProgramStatus:
    program = get_current_program(user)
    youth_end_date = get_youth_end_date(user)
    return CardProgramStatus(
        program=program,
        student_until=user.student_until if program == CardProgram.STUDENT else None,
        is_youth_eligible=youth_end_date is not None,
        youth_until=youth_end_date,
    )


def get_student_id_status(*, user: User) -> StudentIdStatus:
    latest_application = user.student_ids.order_by("created_at").last()
    valid_application = user.student_ids.filter(
        state=StudentIdState.APPROVED, valid_until__gte=get_student_date(user)
    ).first()
    current = valid_application or latest_application
    return StudentIdStatus(
        current=current,
        renewal=None if latest_application == current else latest_application,
        max_valid_until=get_max_valid_until(),
    )
