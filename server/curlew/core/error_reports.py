"""Logs the errors that the app reports. No field accepts free text, such as an error message."""

import logging
from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from curlew.core.rate_limits import RateLimit, get_client_ip_address
from curlew.core.serializers import CamelCaseSerializer, parse_input
from curlew.core.views import PublicView

logger = logging.getLogger(__name__)

# Separate from IpAddressThrottle, so that reports cannot use up an address's sign-in attempts.
ERROR_REPORT_LIMIT = RateLimit("error_report", 60, timedelta(hours=1))

IDENTIFIER_PATTERN = r"^[A-Za-z_]{1,60}$"


class ErrorReportSerializer(CamelCaseSerializer):
    platform = serializers.ChoiceField(["android", "ios"])
    app_version = serializers.RegexField(r"^[0-9]{1,4}(\.[0-9]{1,4}){1,2}(-[a-z0-9.]{1,20})?$")
    operation = serializers.RegexField(IDENTIFIER_PATTERN, help_text="What the app was doing.")
    error_name = serializers.RegexField(IDENTIFIER_PATTERN, required=False)
    error_code = serializers.RegexField(IDENTIFIER_PATTERN, required=False)
    stack = serializers.RegexField(
        r"^([A-Za-z0-9_]{1,60}@[0-9]{1,9}:[0-9]{1,9}( |$)){0,20}$",
        allow_blank=True,
        help_text="Up to 20 frames as `function@line:column`, separated by spaces.",
    )


class ErrorReportView(PublicView):
    skips_replay_middleware = True

    @extend_schema(
        operation_id="createErrorReport", request=ErrorReportSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        ERROR_REPORT_LIMIT.record_attempt(get_client_ip_address(request))
        report = parse_input(ErrorReportSerializer, request.data)
        logger.warning("The app reported an error", extra={"error_report": report})
        return Response(status=status.HTTP_204_NO_CONTENT)
