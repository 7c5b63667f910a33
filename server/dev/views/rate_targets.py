"""Stands in for a rate movement in end-to-end tests."""

from http import HTTPStatus
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from curlew.rate_targets.selectors import list_active_targets
from curlew.rate_targets.tasks import check_rate_targets
from curlew.rates.rate_table import get_tradable_rates
from curlew.users.models import User
from dev.views.base import DevView


class ReachRateTargetsView(DevView):
    def post(self, request: Request, user_id: UUID) -> Response:
        """Lower the targets to the current rates and check them. The rate table is unchanged."""
        for target in list_active_targets(user=get_object_or_404(User, id=user_id)):
            rates = get_tradable_rates([target.from_currency, target.to_currency])
            target.target_rate = rates.get_rate(target.from_currency, target.to_currency)
            target.save(update_fields=["target_rate"])
        check_rate_targets()
        return Response(status=HTTPStatus.NO_CONTENT)
