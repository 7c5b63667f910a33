from http import HTTPStatus

from curlew.core.errors import ApiError
from curlew.users.card_programs import MAX_YOUTH_AGE, MIN_YOUTH_AGE


class YouthIneligibleError(ApiError):
    code = "youth_ineligible"
    message = f"The youth card is for travellers aged {MIN_YOUTH_AGE} to {MAX_YOUTH_AGE}."


class StudentCardActiveError(ApiError):
    code = "student_card_active"
    message = "You already have the student card."
    status_code = HTTPStatus.CONFLICT


class StudentIdPendingError(ApiError):
    code = "student_id_pending"
    message = "We're already reviewing your student ID. You can send changes once that's done."
    status_code = HTTPStatus.CONFLICT
