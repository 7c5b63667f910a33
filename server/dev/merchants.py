"""Fictional merchants for the dev console and the seeds."""

from dataclasses import dataclass

from curlew.ledger.merchant_names import build_display_name
from curlew.purchases.models import PaymentChannel


@dataclass(frozen=True)
class Merchant:
    # As a card network sends it.
    name: str
    city: str
    country: str
    mcc: str
    currency: str
    payment_channel: str = PaymentChannel.IN_STORE

    @property
    def display_name(self) -> str:
        return build_display_name(self.name, self.city)


@dataclass(frozen=True)
class SamplePurchase:
    merchant: Merchant
    amount: str
    description: str


CHEZ_MARGOT = Merchant("SUMUP *CHEZ MARGOT", "Paris", "FR", "5812", "EUR")
HOTEL_DU_CANAL = Merchant("HÔTEL DU CANAL SARL", "Paris", "FR", "7011", "EUR")
PARIS_METRO = Merchant("PARIS MÉTRO 0417", "Paris", "FR", "4111", "EUR")
CONTINENTAL_RAIL = Merchant(
    "CONTINENTAL RAIL* K7QX2M9", "Lyon", "FR", "4112", "EUR", PaymentChannel.ONLINE
)
RAMEN_KOTORI = Merchant("SQ *RAMEN KOTORI", "Tokyo", "JP", "5812", "JPY")

SAMPLE_PURCHASES = [
    SamplePurchase(CHEZ_MARGOT, "40.00", "Restaurant"),
    SamplePurchase(HOTEL_DU_CANAL, "150.00", "Hotel"),
    SamplePurchase(PARIS_METRO, "16.90", "Transport"),
    SamplePurchase(CONTINENTAL_RAIL, "89.00", "Online"),
    SamplePurchase(RAMEN_KOTORI, "1480", "No decimals"),
    SamplePurchase(
        Merchant("TST* HUDSON TAP ROOM", "New York", "US", "5813", "USD"), "28.50", "Bar"
    ),
    SamplePurchase(
        Merchant("SIAM RIVER BANK S1B2407", "Bangkok", "TH", "6011", "THB", PaymentChannel.ATM),
        "2000.00",
        "ATM",
    ),
    SamplePurchase(
        Merchant("PT WARUNG PANTAI", "Seminyak", "ID", "5812", "AUD"), "34.80", "DCC terminal"
    ),
    SamplePurchase(
        Merchant("CITADEL CAFÉ AMMAN JO", "Amman", "JO", "5812", "JOD"), "12.375", "Three decimals"
    ),
    SamplePurchase(
        Merchant("RIAD ZITOUN SARL", "Marrakesh", "MA", "7011", "MAD"), "480.00", "No wallet"
    ),
    SamplePurchase(
        Merchant("ZETTLE_*CAMDEN VINYL", "London", "GB", "5735", "GBP"), "24.00", "No cash back"
    ),
    SamplePurchase(
        Merchant("BRUNSWICK BOOKS PTY LTD", "Melbourne", "AU", "5942", "AUD"), "32.99", "Domestic"
    ),
]
SAMPLE_MERCHANTS_BY_NAME = {
    sample.merchant.display_name: sample.merchant for sample in SAMPLE_PURCHASES
}
