"""Stands in for the periodic payout tasks, which the end-to-end server does not schedule."""

from http import HTTPStatus
from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from curlew.account_closure.tasks import request_missing_bank_details
from curlew.sends.models import BankPayout
from curlew.sends.payouts import sync_payout
from dev.views.base import DevView


class SyncPayoutsView(DevView):
    def post(self, request: Request, user_id: UUID) -> Response:
        """Apply the partner's status to each of the user's payouts that it has acknowledged."""
        for payout in BankPayout.objects.filter(user_id=user_id, acknowledged_at__isnull=False):
            sync_payout(payout_id=payout.id)
        request_missing_bank_details()
        return Response(status=HTTPStatus.NO_CONTENT)
