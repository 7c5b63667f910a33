import pytest

from curlew.loads.serializer_fields import CardNumberField
from dev.fakes.card_issuer import derive_card_secrets


@pytest.mark.parametrize("issuer_ref", ["card_1", "card_2", "card_3", "card_4", "card_5"])
def test_derived_number_passes_the_luhn_check(issuer_ref):
    number = derive_card_secrets(issuer_ref).number

    assert CardNumberField().run_validation(number) == number
