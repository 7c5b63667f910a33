"""Writes offers in bulk: all of them or none, in constant memory."""

import uuid
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from operator import attrgetter
from typing import Any

from django.db import connection
from django.db.backends.utils import CursorWrapper
from django.db.transaction import atomic

from curlew.core.batches import split_into_batches
from curlew.core.search import normalize_search_text
from curlew.offers.errors import InvalidCatalogueError
from curlew.offers.geocoding import infer_country
from curlew.offers.models import Offer
from curlew.offers.proximity import Coordinates, convert_to_position
from curlew.offers.summaries import rebuild_summaries
from curlew.offers.words import build_city_key, build_search_text

OFFER_ID_NAMESPACE = uuid.UUID("6f1d5c0e-4b7a-4f43-9a55-0c2f8f6b7d21")
BATCH_SIZE = 1000
MAX_ERROR_COUNT = 100

COLUMNS = [field.name for field in Offer._meta.fields if not field.generated]
COLUMN_LIST = ", ".join(COLUMNS)

FIND_DUPLICATES_SQL = """
    SELECT max(line_number), min(partner_offer_id), min(line_number)
    FROM staged_offer GROUP BY id HAVING count(*) > 1 ORDER BY 1 LIMIT %s
"""
COUNT_STAGED_SQL = """
    SELECT count(*), count(*) FILTER (WHERE offers_offer.id IS NULL)
    FROM staged_offer LEFT JOIN offers_offer USING (id)
"""
# Rows are locked in id order, so concurrent imports cannot deadlock.
UPSERT_SQL = """
    INSERT INTO offers_offer ({all_columns})
    SELECT {all_columns} FROM staged_offer ORDER BY id
    ON CONFLICT (id) DO UPDATE SET ({updated_columns}) = ({new_values})
    WHERE ({old_values}) IS DISTINCT FROM ({new_values})
"""

# `(line_number, offer)`. Error messages cite the line number.
NumberedOffer = tuple[int, Offer]


@dataclass(frozen=True)
class UpsertResult:
    added_count: int
    updated_count: int
    unchanged_count: int


def set_derived_fields(offer: Offer) -> None:
    offer.search_text = build_search_text(
        f"{offer.title} {offer.partner} {offer.category} {offer.city}"
    )
    offer.city_key = build_city_key(offer.city)
    offer.inferred_country = infer_country(position=offer.position, city_key=offer.city_key)


def build_offer(
    *, latitude: float | None = None, longitude: float | None = None, **fields: Any
) -> Offer:
    """Return an unsaved Offer with `fields`, and the id and position that they imply."""
    offer = Offer(**fields)
    natural_key = f"{normalize_search_text(offer.partner)}\n{offer.partner_offer_id}"
    offer.id = uuid.uuid5(OFFER_ID_NAMESPACE, natural_key)
    if latitude is not None and longitude is not None:
        offer.position = convert_to_position(Coordinates(latitude, longitude))
        # An offset below one metre makes each distance unique, as cursor pagination requires.
        offer.position[0] += offer.id.int / 2**128
    return offer


@contextmanager
def _open_staging_table() -> Iterator[CursorWrapper]:
    with connection.cursor() as cursor:
        cursor.execute(
            "CREATE TEMPORARY TABLE staged_offer AS "
            f"SELECT 0 AS line_number, {COLUMN_LIST} FROM offers_offer WITH NO DATA"
        )
        try:
            yield cursor
        finally:
            cursor.execute("DROP TABLE staged_offer")


def _copy_stored_values(offers: list[Offer], field_names: Collection[str]) -> None:
    if not field_names:
        return
    stored_offers = Offer.objects.only(*field_names).in_bulk([offer.id for offer in offers])
    for offer in offers:
        if offer.id in stored_offers:
            for field_name in field_names:
                setattr(offer, field_name, getattr(stored_offers[offer.id], field_name))


def _stage_offers(
    cursor: CursorWrapper, offers: Iterator[NumberedOffer], kept_fields: Collection[str]
) -> None:
    get_column_values = attrgetter(*COLUMNS)
    # One COPY per batch, because iterating `offers` saves progress on the same connection.
    for batch in split_into_batches(offers, BATCH_SIZE):
        _copy_stored_values([offer for _, offer in batch], kept_fields)
        with cursor.copy(f"COPY staged_offer (line_number, {COLUMN_LIST}) FROM STDIN") as copy:
            for line_number, offer in batch:
                set_derived_fields(offer)
                copy.write_row([line_number, *get_column_values(offer)])


def _require_distinct_ids(cursor: CursorWrapper) -> None:
    cursor.execute(FIND_DUPLICATES_SQL, [MAX_ERROR_COUNT])
    errors = [
        f"Line {line_number}: offer_id {offer_id!r} is also on line {first_line_number}."
        for line_number, offer_id, first_line_number in cursor.fetchall()
    ]
    if errors:
        raise InvalidCatalogueError(*errors)


def _build_upsert_sql(kept_fields: Collection[str]) -> str:
    columns = [column for column in COLUMNS if column not in kept_fields]
    return UPSERT_SQL.format(
        all_columns=COLUMN_LIST,
        updated_columns=", ".join(columns),
        old_values=", ".join(f"offers_offer.{column}" for column in columns),
        new_values=", ".join(f"excluded.{column}" for column in columns),
    )


def upsert_offers(
    *, offers: Iterable[NumberedOffer], kept_fields: Collection[str] = ()
) -> UpsertResult:
    """Add or update `offers` in one statement. If iterating them raises, nothing changes.

    An offer that exists keeps its stored values of `kept_fields`.
    """
    with _open_staging_table() as cursor:
        _stage_offers(cursor, iter(offers), kept_fields)
        _require_distinct_ids(cursor)
        cursor.execute(COUNT_STAGED_SQL)
        staged_count, added_count = cursor.fetchone()
        with atomic():
            cursor.execute(_build_upsert_sql(kept_fields))
            written_count = cursor.rowcount
            rebuild_summaries()
        # Until autovacuum runs, queries would be planned for the table's former size.
        cursor.execute("ANALYZE offers_offer")
    return UpsertResult(
        added_count=added_count,
        updated_count=written_count - added_count,
        unchanged_count=staged_count - written_count,
    )
