from http import HTTPStatus
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.clickjacking import xframe_options_exempt
from django.views.decorators.csrf import csrf_exempt
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from curlew.loads.low_balance.processing import process_due_rule
from curlew.loads.models import Load
from dev.fakes.funding_processor import decide_challenge, get_charge_record
from dev.processor_events import build_processor_event, deliver_processor_webhook
from dev.views.base import DevView


@csrf_exempt
@xframe_options_exempt
def serve_bank_page(request: HttpRequest, charge_ref: str) -> HttpResponse:
    """The fake bank's 3-D Secure page. It sends no webhook, so the server must read the outcome."""
    if request.method == "POST":
        decide_challenge(charge_ref, is_approved=request.POST.get("decision") == "approve")
    return render(request, "bank/challenge.html", {"charge": get_charge_record(charge_ref).fields})


class LoadEventsView(DevView):
    def post(self, request: Request, user_id: UUID) -> Response:
        """Deliver the processor's event `{type, amount?}` for the user's latest charge."""
        load = Load.objects.filter(user_id=user_id).exclude(charge_ref="").latest("created_at")
        body = serializers.DictField().run_validation(request.data)
        amount = body.get("amount", load.amount)
        event = build_processor_event(body["type"], load.charge_ref, amount)
        response = deliver_processor_webhook(event)
        return Response(response.data, status=response.status_code)


class ProcessLowBalanceView(DevView):
    """Stands in for the periodic task in end-to-end tests."""

    def post(self, request: Request, user_id: UUID) -> Response:
        process_due_rule(user_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)
