from http import HTTPStatus
from typing import Any

from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from curlew.core.currencies import WALLET_CURRENCIES
from curlew.core.errors import InvalidFieldError
from curlew.core.serializer_fields import AmountField, MobileField, validate_wallet_precision
from curlew.core.serializers import CamelCaseSerializer, parse_input
from curlew.rates.models import ExchangeRate
from curlew.rates.rate_table import MAX_RATE_AGE
from curlew.rates.tasks import refresh_rates
from curlew.students.services import approve_student_id
from curlew.users.card_programs import add_years
from curlew.users.models import CardProgram, User
from curlew.users.selectors import is_email_taken, list_open_users
from curlew.users.tokens import issue_tokens
from dev.seeds.student import submit_sample_student_id
from dev.testing.factories import PASSWORD, create_login
from dev.users import create_dev_user
from dev.views.base import DevView

DEFAULT_YOUTH_AGE = 22


class CreateDevUserSerializer(CamelCaseSerializer):
    email = serializers.EmailField(required=False, max_length=254)
    mobile = MobileField(required=False)
    is_mobile_confirmed = serializers.BooleanField(default=True)
    legal_name = serializers.CharField(required=False, max_length=120)
    dob = serializers.DateField(required=False)
    card_program = serializers.ChoiceField(CardProgram.choices, required=False)
    balances = serializers.DictField(child=AmountField(), default=dict)

    def validate_email(self, email: str) -> str:
        if is_email_taken(email):
            raise serializers.ValidationError(f"A user with email {email} exists.")
        return email.lower()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        for currency, amount in attrs["balances"].items():
            if currency not in WALLET_CURRENCIES:
                raise InvalidFieldError("balances", f"{currency} is not a wallet currency.")
            validate_wallet_precision("balances", amount, currency)
        if "mobile" in attrs and attrs["is_mobile_confirmed"]:
            holders = User.objects.filter(mobile=attrs["mobile"], mobile_confirmed_at__isnull=False)
            if holders.exists():
                raise InvalidFieldError("mobile", f"A user has confirmed {attrs['mobile']}.")
        if attrs.get("card_program") == CardProgram.YOUTH:
            attrs.setdefault("dob", add_years(timezone.localdate(), -DEFAULT_YOUTH_AGE))
        return attrs


class CreateDevLoginSerializer(CamelCaseSerializer):
    email = serializers.EmailField()


def _refresh_aging_rates() -> None:
    """The end-to-end server runs no scheduler, so its rates would expire during a long run."""
    if ExchangeRate.objects.filter(published_at__lt=timezone.now() - MAX_RATE_AGE / 2).exists():
        refresh_rates()


def _sign_in_user(user: User) -> dict[str, str]:
    tokens = issue_tokens(create_login(user))
    return {"accessToken": tokens.access_token, "refreshToken": tokens.refresh_token}


class UsersView(DevView):
    def post(self, request: Request) -> Response:
        _refresh_aging_rates()
        dev_user = create_dev_user(**parse_input(CreateDevUserSerializer, request.data))
        if dev_user.user.card_program == CardProgram.STUDENT:
            approve_student_id(student_id=submit_sample_student_id(user=dev_user.user))
        body = {
            "id": dev_user.user.id,
            "email": dev_user.user.email,
            "password": PASSWORD,
            "mobile": dev_user.user.mobile,
            **_sign_in_user(dev_user.user),
            "cardId": dev_user.card.id,
            "cardRef": dev_user.card.issuer_ref,
            "fundingCardId": dev_user.funding_card.id,
        }
        return Response(body, status=HTTPStatus.CREATED)


class LoginsView(DevView):
    def post(self, request: Request) -> Response:
        """Sign in a seeded user. Parallel tests would replace each other's one-time codes."""
        _refresh_aging_rates()
        user = get_object_or_404(
            list_open_users(), **parse_input(CreateDevLoginSerializer, request.data)
        )
        return Response(_sign_in_user(user), status=HTTPStatus.CREATED)
