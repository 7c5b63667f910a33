import logging
from collections.abc import Callable
from functools import partial
from http import HTTPStatus
from typing import Any

from django.conf import settings
from rest_framework.request import Request
from rest_framework.response import Response
from standardwebhooks.webhooks import Webhook, WebhookVerificationError

from curlew.core.error_responses import handle_api_exception
from curlew.core.errors import ApiError
from curlew.core.views import PublicView

logger = logging.getLogger(__name__)


class InvalidSignatureError(ApiError):
    code = "invalid_signature"
    message = "webhook-signature does not match webhook-id, webhook-timestamp and the body."
    status_code = HTTPStatus.UNAUTHORIZED


class SignedWebhookView(PublicView):
    # An endpoint that a partner calls with a Standard Webhooks signature.

    # Each partner has its own secret, so that it cannot sign another partner's events.
    secret_setting_name: str
    # A replay would skip the signature check. Each event has its own id instead.
    skips_replay_middleware = True

    def get_exception_handler(self) -> Callable[..., Response | None]:
        """A partner's developer needs DRF's messages, which name the expected type or format."""
        return partial(handle_api_exception, keeps_framework_messages=True)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        secret = getattr(settings, self.secret_setting_name)
        if not secret:
            logger.error("Rejected a webhook: %s is not set", self.secret_setting_name)
            raise InvalidSignatureError
        try:
            Webhook(secret).verify(request.body, dict(request.headers), json_parse=False)
        except WebhookVerificationError as error:
            raise InvalidSignatureError from error
