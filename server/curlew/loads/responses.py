from http import HTTPStatus

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.error_responses import serialize_error
from curlew.idempotency.responses import store_response
from curlew.ledger.selectors import get_wallet
from curlew.loads.errors import CardDeclinedError
from curlew.loads.limits import LOAD_FEE
from curlew.loads.models import Load, LoadState
from curlew.loads.serializers import LoadSerializer


def store_load_response(*, load: Load) -> None:
    """Store the decline or the receipt of `load` as the response to its Idempotency-Key."""
    if load.state == LoadState.DECLINED:
        error = CardDeclinedError(load.decline_reason)
        status_code, body = error.status_code, serialize_error(error)
    else:
        balance = get_wallet(user_id=load.user_id, currency=HOME_CURRENCY).balance
        receipt = {"load": load, "fee": LOAD_FEE, "new_balance": balance}
        status_code, body = HTTPStatus.CREATED, LoadSerializer(receipt).data
    store_response(record=load.idempotency_record, status_code=status_code, body=body)
