"""Today's card program. `User.card_program` is stale until `expire_eligibility` runs."""

from datetime import date, timedelta

from django.utils import timezone

from curlew.users.models import CardProgram, KycState, User

MIN_YOUTH_AGE = 16
MAX_YOUTH_AGE = 30


def add_years(day: date, year_count: int) -> date:
    # Counting from the first of the month turns 29 February into 1 March in a common year.
    return date(day.year + year_count, day.month, 1) + timedelta(days=day.day - 1)


def get_youth_end_date(user: User) -> date | None:
    """Return the last day of youth eligibility, or None if `user` is not eligible today."""
    if user.dob is None or user.kyc_state != KycState.VERIFIED:
        return None
    start_date = add_years(user.dob, MIN_YOUTH_AGE)
    end_date = add_years(user.dob, MAX_YOUTH_AGE + 1) - timedelta(days=1)
    return end_date if start_date <= timezone.localdate() <= end_date else None


def is_youth_eligible(user: User) -> bool:
    return get_youth_end_date(user) is not None


def get_student_date(user: User) -> date:
    """Return today's date where `user` is, which decides whether their student ID is valid."""
    return timezone.localdate(timezone=user.student_time_zone)


def get_current_program(user: User) -> CardProgram:
    if user.student_until is not None and get_student_date(user) <= user.student_until:
        return CardProgram.STUDENT
    if user.card_program != CardProgram.STANDARD and is_youth_eligible(user):
        return CardProgram.YOUTH
    return CardProgram.STANDARD
