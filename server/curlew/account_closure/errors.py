from http import HTTPStatus

from curlew.core.errors import ApiError


class ClosureBlockedError(ApiError):
    code = "closure_blocked"
    status_code = HTTPStatus.CONFLICT


class DocumentNumberMismatchError(ApiError):
    code = "document_number_mismatch"
    message = "That isn't the ID you signed up with. If you no longer have it, contact us."
