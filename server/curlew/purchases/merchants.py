"""What a merchant category code (MCC) means for a purchase."""

import csv
from datetime import timedelta
from pathlib import Path

from django.db.models import Q

from curlew.core.search import normalize_search_text
from curlew.ledger.models import MerchantCategory

MAX_MERCHANT_KEY_LENGTH = 200
STANDARD_HOLD_LIFETIME = timedelta(days=10)
# For accommodation, cruises and vehicle rental, which charge at the end of a stay.
EXTENDED_HOLD_LIFETIME = timedelta(days=31)
CRUISE_MCC = "4411"
VEHICLE_RENTAL_MCCS = {str(mcc) for mcc in (*range(3351, 3501), 7512, 7513, 7519)}
AIRLINE_MCCS = {str(mcc) for mcc in (*range(3000, 3351), 4511)}
# Airlines, vehicle rental, stays, rail, coaches, cruises and travel agencies.
BOOKING_FILTER = Q(mcc__range=("3000", "3999")) | Q(
    mcc__in=["4112", "4131", "4411", "4511", "4722", "7011", "7033", "7512", "7519"]
)
# Streaming, digital goods, software, hosting, memberships and recurring direct marketing.
SUBSCRIPTION_MCCS = {
    "4816", "4899", "5734", "5815", "5816", "5817", "5818", "5968", "7372", "7997",
}  # fmt: skip


def _read_category_names() -> dict[str, str]:
    with (Path(__file__).parent / "data" / "mcc_categories.csv").open() as file:
        return {
            f"{mcc:04}": row["category"]
            for row in csv.DictReader(file)
            for mcc in range(int(row["first_mcc"]), int(row["last_mcc"]) + 1)
        }


CATEGORY_NAMES_BY_MCC = _read_category_names()


def get_merchant_category(mcc: str) -> MerchantCategory:
    category_name = CATEGORY_NAMES_BY_MCC.get(mcc, "")
    if category_name in MerchantCategory.values:
        return MerchantCategory(category_name)
    return MerchantCategory.OTHER


def build_merchant_key(merchant_name: str) -> str:
    # Normalization can expand one character into many.
    return normalize_search_text(merchant_name)[:MAX_MERCHANT_KEY_LENGTH]


def is_cash_mcc(mcc: str) -> bool:
    return CATEGORY_NAMES_BY_MCC.get(mcc) == "cash"


def is_deposit_mcc(mcc: str) -> bool:
    """Return whether the merchant holds a deposit, and charges at the end of a stay or a rental."""
    is_accommodation = get_merchant_category(mcc) == MerchantCategory.ACCOMMODATION
    return is_accommodation or mcc == CRUISE_MCC or mcc in VEHICLE_RENTAL_MCCS


def get_hold_lifetime(mcc: str) -> timedelta:
    """Return how long a hold lasts if the issuer neither captures nor expires it."""
    return EXTENDED_HOLD_LIFETIME if is_deposit_mcc(mcc) else STANDARD_HOLD_LIFETIME
