import json
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse

from curlew.core.middleware import RequestHandler
from curlew.home.selectors import get_home
from curlew.home.serializers import HomeSerializer
from curlew.users.models import User

BALANCE_SECTIONS = ["wallets", "total_balance", "recent_transactions"]


def include_balances(get_response: RequestHandler) -> RequestHandler:
    """Add `home` to a money action's receipt if its request has `Prefer: include-balances`.

    The client then has the new balances and rows even if no later request succeeds.
    """

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if (
            request.headers.get("Prefer") == "include-balances"
            and response.status_code == HTTPStatus.CREATED
            and isinstance(request.user, User)
        ):
            home = HomeSerializer(get_home(user=request.user, sections=BALANCE_SECTIONS)).data
            response.content = json.dumps(json.loads(response.content) | {"home": home})
        return response

    return handle_request
