from http import HTTPStatus
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from curlew.core.serializers import CamelCaseSerializer, parse_input
from curlew.gateways.rate_feed import RateSnapshot, parse_rates
from curlew.rate_targets.selectors import list_active_targets
from curlew.rate_targets.tasks import check_rate_targets
from curlew.rates.ingestion import ingest_snapshot
from curlew.rates.rate_table import get_tradable_rates
from curlew.users.models import User
from dev.views.base import DevView


class RateSnapshotSerializer(CamelCaseSerializer):
    # Takes any value, so that invalid rates reach the ingestion code.
    units_per_aud = serializers.DictField()
    published_at = serializers.DateTimeField(default=timezone.now)
    is_market_closed = serializers.BooleanField(default=False)


class RatesView(DevView):
    def post(self, request: Request) -> Response:
        """Ingest the body as a response of the rate feed, then check the rate targets."""
        body = parse_input(RateSnapshotSerializer, request.data)
        snapshot = RateSnapshot(
            published_at=body["published_at"],
            units_per_aud=parse_rates(body["units_per_aud"]),
            is_market_closed=body["is_market_closed"],
        )
        stored_currencies = ingest_snapshot(snapshot=snapshot)
        check_rate_targets()
        return Response({"storedCurrencies": stored_currencies})


class ReachRateTargetsView(DevView):
    """Stands in for a rate movement in end-to-end tests."""

    def post(self, request: Request, user_id: UUID) -> Response:
        """Lower the targets to the current rates and check them. The rate table is unchanged."""
        for target in list_active_targets(user=get_object_or_404(User, id=user_id)):
            rates = get_tradable_rates([target.from_currency, target.to_currency])
            target.target_rate = rates.get_rate(target.from_currency, target.to_currency)
            target.save(update_fields=["target_rate"])
        check_rate_targets()
        return Response(status=HTTPStatus.NO_CONTENT)
