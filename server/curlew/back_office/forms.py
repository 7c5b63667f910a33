from datetime import timedelta
from typing import Any

from django import forms
from django.contrib.admin.forms import AdminAuthenticationForm
from django.db.transaction import atomic
from django.http import HttpRequest
from django.views.decorators.debug import sensitive_variables

from curlew.back_office.models import Authenticator
from curlew.core.errors import ThrottledError
from curlew.core.rate_limits import RateLimit, get_client_ip_address

EMAIL_ATTEMPT_LIMIT = RateLimit("operator_sign_in_email", 5, timedelta(minutes=15))
IP_ADDRESS_ATTEMPT_LIMIT = RateLimit("operator_sign_in_ip_address", 50, timedelta(minutes=15))


@atomic
def _match_authenticator(operator: Any, code: str) -> Authenticator | None:
    # The lock keeps two concurrent sign-ins from using one code.
    devices = Authenticator.objects.select_for_update().filter(user=operator, confirmed=True)
    return next((device for device in devices if device.verify_token(code)), None)


class OperatorSignInForm(AdminAuthenticationForm):
    """Takes both factors at once, so that an error does not reveal a correct password."""

    request: HttpRequest
    error_messages = {
        **AdminAuthenticationForm.error_messages,
        "invalid_login": "That email, password or code isn't right.",
    }

    code = forms.CharField(
        label="Authenticator code",
        max_length=7,
        widget=forms.TextInput(attrs={"autocomplete": "one-time-code", "inputmode": "numeric"}),
    )

    def clean_code(self) -> str:
        return str(self.cleaned_data["code"]).replace(" ", "")

    @sensitive_variables()
    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        email = self.cleaned_data["username"].lower()
        self._record_attempt(email)

        super().clean()
        operator: Any = self.get_user()
        # django-otp stores `otp_device` in the session when the operator is signed in.
        operator.otp_device = _match_authenticator(operator, self.cleaned_data["code"])
        if operator.otp_device is None:
            raise self.get_invalid_login_error()

        EMAIL_ATTEMPT_LIMIT.reset_attempts(email)
        return self.cleaned_data

    def _record_attempt(self, email: str) -> None:
        try:
            IP_ADDRESS_ATTEMPT_LIMIT.record_attempt(get_client_ip_address(self.request))
            EMAIL_ATTEMPT_LIMIT.record_attempt(email)
        except ThrottledError as error:
            raise forms.ValidationError(error.message, code=error.code) from error
