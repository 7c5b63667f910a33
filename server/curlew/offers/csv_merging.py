"""Completes rows with the stored values of the columns that their file lacks."""

from collections.abc import Collection
from typing import Any

from django.utils import timezone

from curlew.offers.catalogue import build_offer_id
from curlew.offers.csv_rows import COORDINATE_COLUMNS
from curlew.offers.models import Offer

# The arguments of `build_offer`.
RowFields = dict[str, Any]


def get_kept_fields(missing_columns: Collection[str]) -> set[str]:
    """Return the Offer fields that a file without `missing_columns` cannot change."""
    return {"position" if column in COORDINATE_COLUMNS else column for column in missing_columns}


def merge_stored_values(rows: list[RowFields], missing_columns: Collection[str]) -> None:
    """Add the stored values of `missing_columns` to each of `rows` whose offer exists."""
    if not missing_columns:
        return
    offer_ids = [build_offer_id(row["partner"], row["partner_offer_id"]) for row in rows]
    stored_rows = Offer.objects.filter(id__in=offer_ids).values(
        "id", *get_kept_fields(missing_columns)
    )
    stored_rows_by_id = {stored_row["id"]: stored_row for stored_row in stored_rows}
    for offer_id, row in zip(offer_ids, rows, strict=True):
        row.update(stored_rows_by_id.get(offer_id, {}))


def list_merged_row_errors(row: RowFields, missing_columns: Collection[str]) -> list[str]:
    errors = []
    if not row.get("code") and not row.get("url"):
        # With neither column the offer is not stored, and an expired row does not add it.
        lacks_both_columns = "code" in missing_columns and "url" in missing_columns
        if not lacks_both_columns or row["expires_at"] >= timezone.localdate():
            errors.append("code is required when the offer has no url.")
    if "latitude" in row and "longitude" not in row:
        errors.append("longitude is required when the offer has a latitude.")
    if "longitude" in row and "latitude" not in row:
        errors.append("latitude is required when the offer has a longitude.")
    return errors
