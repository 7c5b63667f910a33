import pytest

from curlew.reconciliation.models import MismatchKind, SettlementMismatch
from dev.testing.purchases import PurchaseSimulator


@pytest.mark.parametrize(
    ("kind", "expected_kinds"), [("", []), *((kind, [kind]) for kind in MismatchKind.values)]
)
def test_console_finds_the_planted_mismatch(client, card, funded_aud_wallet, kind, expected_kinds):
    PurchaseSimulator(card).settle_amount("40")

    client.post("/dev/console/reconciliations", {"partner": "card_issuer", "kind": kind})

    assert list(SettlementMismatch.objects.values_list("kind", flat=True)) == expected_kinds
