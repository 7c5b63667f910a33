"""Fictional merchants for the dev console and the seeds."""

from dataclasses import dataclass

from curlew.purchases.models import PaymentChannel


@dataclass(frozen=True)
class Merchant:
    name: str
    city: str
    country: str
    mcc: str
    currency: str
    payment_channel: str = PaymentChannel.IN_STORE


@dataclass(frozen=True)
class SamplePurchase:
    merchant: Merchant
    amount: str
    description: str


CHEZ_MARGOT = Merchant("Chez Margot", "Paris", "FR", "5812", "EUR")
HOTEL_DU_CANAL = Merchant("Hôtel du Canal", "Paris", "FR", "7011", "EUR")
PARIS_METRO = Merchant("Paris Métro", "Paris", "FR", "4111", "EUR")
CONTINENTAL_RAIL = Merchant("Continental Rail", "Lyon", "FR", "4112", "EUR", PaymentChannel.ONLINE)
RAMEN_KOTORI = Merchant("Ramen Kotori", "Tokyo", "JP", "5812", "JPY")

SAMPLE_PURCHASES = [
    SamplePurchase(CHEZ_MARGOT, "40.00", "Restaurant"),
    SamplePurchase(HOTEL_DU_CANAL, "150.00", "Hotel"),
    SamplePurchase(PARIS_METRO, "16.90", "Transport"),
    SamplePurchase(CONTINENTAL_RAIL, "89.00", "Online"),
    SamplePurchase(RAMEN_KOTORI, "1480", "No decimals"),
    SamplePurchase(Merchant("Hudson Tap Room", "New York", "US", "5813", "USD"), "28.50", "Bar"),
    SamplePurchase(
        Merchant("Siam River Bank", "Bangkok", "TH", "6011", "THB", PaymentChannel.ATM),
        "2000.00",
        "ATM",
    ),
    SamplePurchase(
        Merchant("Warung Pantai", "Seminyak", "ID", "5812", "AUD"), "34.80", "DCC terminal"
    ),
    SamplePurchase(
        Merchant("Citadel Café", "Amman", "JO", "5812", "JOD"), "12.375", "Three decimals"
    ),
    SamplePurchase(
        Merchant("Riad Zitoun", "Marrakesh", "MA", "7011", "MAD"), "480.00", "No wallet"
    ),
    SamplePurchase(
        Merchant("Camden Vinyl", "London", "GB", "5735", "GBP"), "24.00", "No cash back"
    ),
    SamplePurchase(
        Merchant("Brunswick Books", "Melbourne", "AU", "5942", "AUD"), "32.99", "Domestic"
    ),
]
SAMPLE_MERCHANTS_BY_NAME = {sample.merchant.name: sample.merchant for sample in SAMPLE_PURCHASES}
