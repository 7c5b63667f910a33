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
    message = "We're already reviewing an application from you. You'll find it under Student ID."
    status_code = HTTPStatus.CONFLICT


class NoPendingStudentIdError(ApiError):
    code = "student_id_not_pending"
    message = "This application is no longer in review, so it can't be changed."
    status_code = HTTPStatus.CONFLICT
