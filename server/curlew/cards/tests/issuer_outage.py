from django.conf import settings
from django.test import override_settings

from curlew.gateways.http_client import PartnerUnavailableError


class UnavailableCardIssuer:
    def __getattr__(self, method_name):
        raise PartnerUnavailableError


def simulate_issuer_outage():
    """Return a context manager in which every issuer call raises PartnerUnavailableError."""
    backend = {"card_issuer": f"{__name__}.UnavailableCardIssuer"}
    return override_settings(PARTNER_BACKENDS=settings.PARTNER_BACKENDS | backend)
