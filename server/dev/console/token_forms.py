"""The console's actions for phone wallets."""

from django import forms
from django.utils.crypto import get_random_string

from curlew.cards.models import (
    Card,
    CardToken,
    PhoneWallet,
    TokenDecision,
    TokenDeviceType,
    TokenState,
)
from curlew.cards.token_requests import TokenOrigin
from curlew.core.errors import ApiError
from dev.card_tokens import TokenSimulator
from dev.console.forms import ActionForm


class TokenRequestForm(ActionForm):
    """Types the card into a wallet, and then enters the code that its cardholder receives."""

    card = forms.ModelChoiceField(Card.objects.exclude(issuer_ref=""))
    wallet = forms.ChoiceField(choices=PhoneWallet.choices)
    device_name = forms.CharField(required=False)
    device_type = forms.ChoiceField(choices=TokenDeviceType.choices)
    is_code_entered = forms.BooleanField(required=False)

    def perform_action(self) -> str:
        fields = self.cleaned_data
        token = TokenSimulator(
            fields["card"].issuer_ref,
            fields["wallet"],
            fields["device_name"],
            fields["device_type"],
        )
        if token.send_request(TokenOrigin.MANUAL) == TokenDecision.DECLINE:
            raise ApiError("The token request was declined.")
        token.send_code(get_random_string(6, "0123456789"))
        if not fields["is_code_entered"]:
            return "Code sent."
        token.report_state(TokenState.ACTIVE)
        return "Code sent and entered. The token is active."


class TokenStateForm(ActionForm):
    token = forms.ModelChoiceField(CardToken.objects.all())
    state = forms.ChoiceField(choices=TokenState.choices)

    def perform_action(self) -> str:
        token, state = self.cleaned_data["token"], self.cleaned_data["state"]
        TokenSimulator(token.card.issuer_ref, token_ref=token.issuer_ref).report_state(state)
        return f"Token reported as {state}."
