from http import HTTPStatus

from rest_framework.exceptions import AuthenticationFailed

from curlew.core.errors import ApiError


class LoginEndedError(AuthenticationFailed):
    default_code = "not_authenticated"


class KycPendingError(ApiError):
    code = "kyc_pending"
    message = "We're still checking your identity."
    status_code = HTTPStatus.FORBIDDEN


class KycRejectedError(ApiError):
    code = "kyc_rejected"
    message = "We couldn't verify your identity. Contact support."
    status_code = HTTPStatus.FORBIDDEN


class AccountClosedError(ApiError):
    code = "account_closed"
    message = "This account is closed."
    status_code = HTTPStatus.FORBIDDEN


class AccountSuspendedError(ApiError):
    code = "account_suspended"
    message = "Your account is suspended. Message us from Help and we'll sort it out with you."
    status_code = HTTPStatus.FORBIDDEN


class RecentPasswordResetError(ApiError):
    code = "recent_password_reset"
    message = "For your safety, this is paused for 24 hours after a password reset."
    status_code = HTTPStatus.FORBIDDEN


class StepUpRequiredError(ApiError):
    code = "step_up_required"
    message = "Confirm it's you to continue."
    status_code = HTTPStatus.FORBIDDEN


class StepUpFailedError(ApiError):
    code = "step_up_failed"
    message = "We couldn't confirm it's you. Use your password."
    status_code = HTTPStatus.FORBIDDEN


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    message = "That email or password isn't right."
    # Not 401, which tells the app to refresh its tokens.
    status_code = HTTPStatus.FORBIDDEN


class CodeIncorrectError(ApiError):
    code = "code_incorrect"
    message = "That code isn't right. Check the latest one we sent."


class CodeExpiredError(ApiError):
    code = "code_expired"
    message = "That code has expired. Ask for a new one."


class CodeAttemptsExceededError(ApiError):
    code = "code_attempts_exceeded"
    message = "That's too many tries for this code. Ask for a new one."


class CodeRequestEndedError(ApiError):
    code = "code_request_ended"
    message = "That code can't be used any more. Go back and start again."
