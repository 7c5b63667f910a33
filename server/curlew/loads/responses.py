from http import HTTPStatus

from curlew.core.error_responses import serialize_error
from curlew.idempotency.responses import store_response
from curlew.loads.errors import CardDeclinedError
from curlew.loads.models import Load, LoadState
from curlew.loads.serializers import LoadStatusSerializer, serialize_receipt


def store_load_response(*, load: Load) -> None:
    """Store the decline, receipt or status of `load` as the response to its Idempotency-Key."""
    if load.state == LoadState.DECLINED:
        error = CardDeclinedError(load.decline_reason)
        status_code, body = error.status_code, serialize_error(error)
    elif load.state == LoadState.SETTLED:
        status_code, body = HTTPStatus.CREATED, serialize_receipt(load)
    else:
        status_code, body = HTTPStatus.ACCEPTED, LoadStatusSerializer(load).data
    store_response(record=load.idempotency_record, status_code=status_code, body=body)
