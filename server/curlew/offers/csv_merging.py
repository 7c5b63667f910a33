"""Completes rows with the stored values of the columns that their file lacks."""

from collections.abc import Collection
from typing import Any

from curlew.offers.catalogue import build_offer_id, compute_coordinates
from curlew.offers.models import Offer
from curlew.offers.proximity import Coordinates

# The arguments of `build_offer`.
RowFields = dict[str, Any]

COORDINATE_COLUMNS = frozenset(Coordinates._fields)


def list_kept_fields(missing_columns: Collection[str]) -> list[str]:
    """Return the Offer fields that a file without `missing_columns` cannot change."""
    field_names = [column for column in missing_columns if column not in COORDINATE_COLUMNS]
    lacks_position = COORDINATE_COLUMNS.issubset(missing_columns)
    return [*field_names, "position"] if lacks_position else field_names


def merge_stored_values(rows: list[RowFields], missing_columns: Collection[str]) -> None:
    """Add the stored values of `missing_columns` to each of `rows` whose offer exists."""
    if not missing_columns:
        return
    kept_fields = list_kept_fields(missing_columns)
    missing_coordinates = COORDINATE_COLUMNS.intersection(missing_columns)
    offer_ids = [build_offer_id(row["partner"], row["partner_offer_id"]) for row in rows]
    stored_offers = Offer.objects.filter(id__in=offer_ids).values("id", *{*kept_fields, "position"})
    stored_offers_by_id = {stored["id"]: stored for stored in stored_offers}
    for offer_id, row in zip(offer_ids, rows, strict=True):
        stored = stored_offers_by_id.get(offer_id)
        if stored is None:
            continue
        row.update((name, stored[name]) for name in kept_fields)
        if len(missing_coordinates) == 1 and stored["position"] is not None:
            (name,) = missing_coordinates
            row[name] = getattr(compute_coordinates(offer_id, stored["position"]), name)


def list_merged_row_errors(row: RowFields) -> list[str]:
    errors = []
    if not row.get("code") and not row.get("url"):
        errors.append("code is required when the offer has no url.")
    if "latitude" in row and "longitude" not in row:
        errors.append("longitude is required when the offer has a latitude.")
    if "longitude" in row and "latitude" not in row:
        errors.append("latitude is required when the offer has a longitude.")
    return errors
