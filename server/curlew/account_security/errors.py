from http import HTTPStatus

from curlew.core.errors import ApiError


class BiometricSignInUnavailableError(ApiError):
    code = "biometric_sign_in_unavailable"
    message = "Biometric sign-in is off for this device. Use your password."
    status_code = HTTPStatus.FORBIDDEN


class UnknownEmergencyCodeError(ApiError):
    code = "unknown_emergency_code"
    message = "That code didn't work. Check each character, and that it's your latest unused code."
